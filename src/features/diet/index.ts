export { AllergenChips } from './allergen-chips';
export { DietBadge } from './diet-badge';
export { DietBanner } from './diet-banner';
export { useDietMark } from './diet-mark';
export { useConflictAlert } from './use-conflict-alert';
