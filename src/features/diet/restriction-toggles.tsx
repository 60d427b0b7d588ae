import { toggleRestriction } from '../../commands/diet-profiles';
import { DIETS } from '../../domain/diet/diet';
import type { Restriction } from '../../domain/diet/evaluate-for-people';
import { dietStrings } from '../../i18n/diet';
import type { DietProfile } from '../../storage/queries/diet-profiles';
import { AllergenPicker } from '../../ui/allergen-picker';
import { RowCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { useExecuteCommand } from '../data-access';

/** Each tap is saved at once. */
export function RestrictionToggles({ profile }: { profile: DietProfile }) {
  const executeCommand = useExecuteCommand();
  const saveToggle = (restriction: Restriction) =>
    executeCommand(toggleRestriction, { profileId: profile.id, restriction });

  return (
    <>
      <Section title={dietStrings.allergySection}>
        <AllergenPicker
          selectedAllergens={profile.allergens}
          onToggle={(allergen) => saveToggle({ kind: 'allergy', allergen })}
        />
      </Section>
      <Section title={dietStrings.dietSection}>
        <RowCard>
          {DIETS.map((diet) => (
            <SwitchRow
              key={diet}
              {...dietStrings.diets[diet]}
              isOn={profile.diets.includes(diet)}
              onChange={() => saveToggle({ kind: 'diet', diet })}
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}
