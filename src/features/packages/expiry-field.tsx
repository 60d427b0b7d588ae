import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DATE_KINDS } from '../../domain/calendar/date-kind';
import { parseExpiryDate } from '../../domain/calendar/parse-date';
import { dateKindNames } from '../../i18n/format-expiry';
import { packageStrings } from '../../i18n/packages';
import { ChoiceChips } from '../../ui/choice-chips';
import { Box, Text } from '../../ui/primitives';
import { useToday } from '../data-access';
import { DateField } from '../forms';
import type { PackageInput } from './package-schema';

export function ExpiryField() {
  const { control } = useFormContext<PackageInput>();
  const {
    field: { value: chosenKind, onChange },
  } = useController({ control, name: 'expiry.kind' });
  const dateText = useWatch({ control, name: 'expiry.dateText' });
  const typedKind = parseExpiryDate(dateText, useToday())?.kind;

  return (
    <Box gap="xs">
      <DateField
        control={control}
        name="expiry.dateText"
        direction="future"
        label={packageStrings.expiryDate}
        placeholder={packageStrings.expiryPlaceholder}
      />
      {dateText !== '' && (
        <Box>
          {!typedKind && (
            <ChoiceChips
              label={packageStrings.dateKind}
              options={DATE_KINDS}
              getOptionLabel={(kind) => dateKindNames[kind]}
              value={chosenKind}
              onChange={onChange}
            />
          )}
          <Text variant="caption">{packageStrings.dateKindHints[typedKind ?? chosenKind]}</Text>
        </Box>
      )}
    </Box>
  );
}
