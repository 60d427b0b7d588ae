import { ListRow } from './list-row';
import { Box } from './primitives';

type SwitchRowProps = { title: string; subtitle?: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, because the platform's own switch is smaller than the touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <Box
          width={50}
          padding="xs"
          borderRadius="full"
          backgroundColor={isOn ? 'primary' : 'outline'}
          alignItems={isOn ? 'flex-end' : 'flex-start'}
        >
          <Box width={22} height={22} borderRadius="full" backgroundColor="card" />
        </Box>
      }
    />
  );
}
