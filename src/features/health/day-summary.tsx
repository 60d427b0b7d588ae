import type { FoodLogEntry } from '../../domain/health/food-log-entry';
import {
  GRAM_NUTRIENTS,
  sumNutrient,
  TRACKED_NUTRIENTS,
  type TrackedNutrient,
} from '../../domain/health/nutrient-totals';
import type { ReferenceIntakes } from '../../domain/health/reference-intakes';
import { formatCompactTotal, formatTotal } from '../../i18n/format-intake';
import { formatReference, healthStrings, trackedNutrientNames } from '../../i18n/health';
import { joinSpokenParts } from '../../i18n/join-text';
import { formatNutrient } from '../../i18n/vocabulary';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { CalorieRing } from './calorie-ring';
import { getNutrientColor } from './nutrient-color';

type DayProps = { entries: FoodLogEntry[]; references: ReferenceIntakes };

function formatDayTotal(entries: FoodLogEntry[], nutrient: TrackedNutrient): string {
  return entries.length === 0
    ? healthStrings.noEntries
    : formatTotal(nutrient, sumNutrient(entries, nutrient));
}

function describeNutrient({ entries, references }: DayProps, nutrient: TrackedNutrient): string {
  return joinSpokenParts([
    trackedNutrientNames[nutrient],
    formatDayTotal(entries, nutrient),
    formatReference(nutrient, references[nutrient]),
  ]);
}

function NutrientBar({ nutrient, ...day }: DayProps & { nutrient: (typeof GRAM_NUTRIENTS)[number] }) {
  const total = sumNutrient(day.entries, nutrient);
  const referenceGrams = day.references[nutrient];
  return (
    <Box accessible role="group" aria-label={describeNutrient(day, nutrient)} gap="xxs">
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="xs">
        <Text variant="badge" color="text">
          {trackedNutrientNames[nutrient]}
        </Text>
        <Text variant="badge" color="text">
          {formatCompactTotal(total)}
          <Text variant="badge"> / {formatNutrient(nutrient, referenceGrams)}</Text>
        </Text>
      </Box>
      <ProgressBar
        fraction={total.value === null ? 0 : total.value / referenceGrams}
        color={getNutrientColor(useAppTheme(), nutrient)}
      />
    </Box>
  );
}

/** The day's energy and nutrients against their references. */
export function DayDashboard(day: DayProps) {
  const { entries, references } = day;
  const incompleteEntryCount = entries.filter(({ nutrients }) =>
    TRACKED_NUTRIENTS.some((nutrient) => nutrients[nutrient] === null),
  ).length;
  return (
    <Box gap="s">
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="center" gap="l">
        <CalorieRing
          energy={sumNutrient(entries, 'kcal')}
          targetKcal={references.kcal}
          textAlternative={describeNutrient(day, 'kcal')}
        />
        <Box flexGrow={1} flexBasis={140} gap="s">
          {GRAM_NUTRIENTS.map((nutrient) => (
            <NutrientBar key={nutrient} nutrient={nutrient} {...day} />
          ))}
        </Box>
      </Box>
      {incompleteEntryCount > 0 && (
        <Text variant="caption">{healthStrings.unknownEntries(incompleteEntryCount)}</Text>
      )}
    </Box>
  );
}

/** The day's energy alone, which is free. */
export function DayEnergy(day: DayProps) {
  return (
    <Box accessible role="group" aria-label={describeNutrient(day, 'kcal')} alignItems="center">
      <Text variant="heading">{formatDayTotal(day.entries, 'kcal')}</Text>
      {day.references.kcal !== null && (
        <Text variant="caption">{formatReference('kcal', day.references.kcal)}</Text>
      )}
    </Box>
  );
}
