import DoorOpen from 'lucide-react-native/icons/door-open';
import { sharingStrings } from '../../i18n/sharing';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ReceiveFlow } from './receive-flow';
import { SharingGuard } from './sharing-guard';
import { SharingScreen } from './sharing-screen';

export function JoinHomeScreen() {
  return (
    <SharingGuard>
      <ReceiveFlow>
        {({ startScanning, receiveFile }) => (
          <SharingScreen
            footer={
              <>
                <Button label={sharingStrings.scan} onPress={startScanning} />
                <Button variant="secondary" label={sharingStrings.receiveFile} onPress={receiveFile} />
              </>
            }
          >
            <EmptyState icon={DoorOpen} {...sharingStrings.join} />
          </SharingScreen>
        )}
      </ReceiveFlow>
    </SharingGuard>
  );
}
