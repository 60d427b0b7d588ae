import Check from 'lucide-react-native/icons/check';
import { type Allergen, ALLERGENS } from '../domain/product/allergen';
import { allergenNames } from '../i18n/vocabulary';
import { Chip, ChipRow } from './chip';

type AllergenPickerProps = {
  selectedAllergens: readonly Allergen[];
  onToggle: (allergen: Allergen) => void;
  /** Tells the chips of two pickers on one screen apart. */
  getScreenReaderLabel?: (allergen: Allergen) => string;
};

export function AllergenPicker({ selectedAllergens, onToggle, getScreenReaderLabel }: AllergenPickerProps) {
  return (
    <ChipRow>
      {ALLERGENS.map((allergen) => {
        const isSelected = selectedAllergens.includes(allergen);
        return (
          <Chip
            key={allergen}
            role="checkbox"
            label={allergenNames[allergen]}
            screenReaderLabel={getScreenReaderLabel?.(allergen)}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onToggle(allergen)}
          />
        );
      })}
    </ChipRow>
  );
}
