import { explainCalorieTarget } from '../../domain/health/calorie-target';
import type { Profile } from '../../domain/health/profile';
import { formatNumber } from '../../i18n/format-number';
import { profileStrings } from '../../i18n/profile';
import { formatNutrient } from '../../i18n/vocabulary';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { ValueRow } from '../../ui/value-row';

export function TargetExplanation({ profile }: { profile: Profile }) {
  const { restingKcal, activityFactor, adjustmentKcal, deficitRestriction, isRaisedToMinimum, targetKcal } =
    explainCalorieTarget(profile);
  return (
    <>
      {deficitRestriction && (
        <Banner
          title={profileStrings.noDeficit}
          message={profileStrings.deficitRestrictions[deficitRestriction]}
        />
      )}
      {isRaisedToMinimum && (
        <Banner title={profileStrings.raisedToMinimum(formatNutrient('kcal', targetKcal))} />
      )}
      <Section title={profileStrings.explanation}>
        <Card gap="s">
          <ValueRow label={profileStrings.restingEnergy} value={formatNutrient('kcal', restingKcal)} />
          <ValueRow label={profileStrings.activityFactor} value={`× ${formatNumber(activityFactor, 2)}`} />
          {adjustmentKcal !== 0 && (
            <ValueRow
              label={profileStrings.goalAdjustment}
              value={`${adjustmentKcal > 0 ? '+' : '−'} ${formatNutrient('kcal', Math.abs(adjustmentKcal))}`}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
