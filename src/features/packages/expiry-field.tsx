import ScanText from 'lucide-react-native/icons/scan-text';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DATE_KINDS } from '../../domain/calendar/date-kind';
import { parseExpiryDate } from '../../domain/calendar/parse-date';
import { parsePrintedDate } from '../../domain/label/parse-printed-date';
import { dateKindNames } from '../../i18n/format-expiry';
import { packageStrings } from '../../i18n/packages';
import { Chip, ChipRow } from '../../ui/chip';
import { ChoiceChips } from '../../ui/choice-chips';
import { Box, Text } from '../../ui/primitives';
import { useToday } from '../data-access';
import { DateField } from '../forms';
import { openTextCapture } from '../text-capture';
import { createExpiryInput } from './expiry-schema';
import type { PackageInput } from './package-schema';

export function ExpiryField() {
  const { control, setValue } = useFormContext<PackageInput>();
  const {
    field: { value: chosenKind, onChange },
  } = useController({ control, name: 'expiry.kind' });
  const dateText = useWatch({ control, name: 'expiry.dateText' });
  const today = useToday();
  const typedKind = parseExpiryDate(dateText, today)?.kind;

  function readPrintedDate(): void {
    openTextCapture({
      instruction: packageStrings.dateInstruction,
      aspectRatio: 2,
      parsePhotos: ([lines = []]) => parsePrintedDate(lines, today),
      onCaptured: ({ date, kind }) =>
        setValue('expiry', createExpiryInput({ date, kind: kind ?? 'useBy' }), {
          shouldDirty: true,
          shouldValidate: true,
        }),
    });
  }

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
      <ChipRow>
        <Chip icon={ScanText} label={packageStrings.readDate} onPress={readPrintedDate} />
      </ChipRow>
    </Box>
  );
}
