export { ChoiceField } from './choice-field';
export { DateField } from './date-field';
export {
  allowBlank,
  createParsedSchema,
  createPastDateSchema,
  moneySchema,
  nameSchema,
} from './field-schemas';
export { FormTextField } from './form-text-field';
export { QuantityField } from './quantity-field';
export { createQuantityInput } from './quantity-input';
export { createQuantitySchema, type TargetUnit } from './quantity-schema';
export { useAppForm } from './use-app-form';
export { useSheetForm } from './use-sheet-form';
