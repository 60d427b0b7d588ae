export { AllergenChips } from './allergen-chips';
export { DietBanner } from './diet-banner';
export { useDietMark, useDietStatusMark } from './diet-mark';
export { useConflictAlert } from './use-conflict-alert';
