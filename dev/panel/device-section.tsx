import type { DevServices } from '../dev-services';
import { RadioGroup, Section } from './controls';

export function DeviceSection({ fakes }: Pick<DevServices, 'fakes'>) {
  const permissionsByLabel = {
    'Camera permission': fakes.camera?.permission,
    'Microphone permission': fakes.speechRecognizer.permission,
    'Notification permission': fakes.notificationScheduler?.permission,
  };
  return (
    <Section title="Device">
      <RadioGroup label="Online" observable={fakes.networkMonitor.onlineState} options={[true, false]} />
      {Object.entries(permissionsByLabel).map(
        ([label, permission]) =>
          permission && (
            <RadioGroup
              key={label}
              label={label}
              observable={permission}
              options={['granted', 'undetermined', 'denied']}
            />
          ),
      )}
    </Section>
  );
}
