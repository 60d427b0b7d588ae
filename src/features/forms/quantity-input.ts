import { z } from 'zod';
import { BASE_UNIT_LABELS, UNIT_LABELS, type UnitLabel } from '../../domain/quantity/display-amount';
import { parseQuantity, parseQuantityInput } from '../../domain/quantity/parse-quantity';
import { MILLI_PER_UNIT, type Unit } from '../../domain/quantity/quantity';
import { formatQuantityParts } from '../../i18n/format-quantity';

/** A sack of 25 kg is the largest package that a household buys. */
const MAX_PACKAGE_MILLI = 25_000 * MILLI_PER_UNIT;

export const quantityInputSchema = z.object({
  text: z.string(),
  /** Applies when `text` has no unit of its own. */
  unitLabel: z.enum(UNIT_LABELS),
  /** The unit of the initial text, until the user chooses one. */
  prefilledUnitLabel: z.enum(UNIT_LABELS).optional(),
  pieceSizeText: z.string(),
});

export type QuantityInput = z.infer<typeof quantityInputSchema>;

export function createQuantityInput({
  amountMilli,
  unit,
}: {
  amountMilli: number | null;
  unit: Unit;
}): QuantityInput {
  const emptyInput = { text: '', unitLabel: BASE_UNIT_LABELS[unit], pieceSizeText: '' };
  if (amountMilli === null) return emptyInput;
  const { amountText, unitLabel } = formatQuantityParts({ amountMilli, unit });
  return { ...emptyInput, text: `${amountText} ${unitLabel}`, prefilledUnitLabel: unitLabel };
}

/** Typed over `1 L`, the number `2` means litres and `750` means millilitres. */
function getImpliedUnitLabel({ text, unitLabel, prefilledUnitLabel = unitLabel }: QuantityInput): UnitLabel {
  const result = parseQuantityInput(`${text} ${prefilledUnitLabel}`, null);
  const isTooLarge = result.isValid
    ? result.value.amountMilli > MAX_PACKAGE_MILLI
    : result.cause === 'tooLarge';
  return isTooLarge ? unitLabel : prefilledUnitLabel;
}

export function readQuantityInput(input: QuantityInput) {
  const result = parseQuantityInput(input.text, null);
  return !result.isValid && result.cause === 'missingUnit'
    ? parseQuantityInput(`${input.text} ${getImpliedUnitLabel(input)}`, null)
    : result;
}

/** Returns the number and the unit as typed: `1500 g` stays in grams. Text such as `6x200 ml` gives its total. */
export function splitQuantityInput(input: QuantityInput): { amountText: string; unitLabel: UnitLabel } {
  const quantity = parseQuantity(input.text);
  if (!quantity) return { amountText: input.text, unitLabel: getImpliedUnitLabel(input) };

  const amountText = /^[\d\s.,/]*/.exec(input.text)?.[0].trim() ?? '';
  const unitLabel = UNIT_LABELS.find((label) => {
    const candidate = parseQuantity(`${amountText} ${label}`);
    return candidate?.unit === quantity.unit && candidate.amountMilli === quantity.amountMilli;
  });
  return unitLabel ? { amountText, unitLabel } : formatQuantityParts(quantity);
}

/** Keeps the number of `input` and replaces its unit. */
export function replaceUnitLabel(input: QuantityInput, unitLabel: UnitLabel): QuantityInput {
  return { text: splitQuantityInput(input).amountText, unitLabel, pieceSizeText: input.pieceSizeText };
}
