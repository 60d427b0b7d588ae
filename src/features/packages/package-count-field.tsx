import { useController } from 'react-hook-form';
import { MAX_PACKAGE_COUNT } from '../../domain/limits';
import { packageStrings } from '../../i18n/packages';
import { Box, Text } from '../../ui/primitives';
import { Stepper } from '../../ui/stepper';

export function PackageCountField() {
  const {
    field: { value, onChange },
  } = useController<{ packageCount: number }>({ name: 'packageCount' });
  return (
    <Box flexDirection="row" alignItems="center" justifyContent="space-between" gap="m">
      <Text variant="label" flexShrink={1}>
        {packageStrings.packageCount}
      </Text>
      <Stepper
        label={packageStrings.packageCount}
        value={value}
        minimum={1}
        maximum={MAX_PACKAGE_COUNT}
        onChange={onChange}
      />
    </Box>
  );
}
