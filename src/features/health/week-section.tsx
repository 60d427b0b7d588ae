import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import type { TrackedNutrient } from '../../domain/health/nutrient-totals';
import type { ReferenceIntakes } from '../../domain/health/reference-intakes';
import { formatShortDate } from '../../i18n/format-date';
import { formatTotal } from '../../i18n/format-intake';
import { formatInsight, healthStrings, trackedNutrientNames } from '../../i18n/health';
import { nutritionWeekQuery } from '../../storage/queries/nutrition-summaries';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/choice-chips';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { Disclosure } from '../../ui/disclosure';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Box, Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { useStorageQuery, useToday } from '../data-access';
import { DailyChart } from './daily-chart';

// Sugar is the subject of the insights, so its chip is in view without scrolling.
const CHART_NUTRIENTS: TrackedNutrient[] = ['kcal', 'sugar', 'protein', 'carbs', 'fat'];

function InsightLine({ text }: { text: string }) {
  return (
    <Box flexDirection="row" gap="s">
      <Icon icon={Lightbulb} color="primary" size={18} />
      <Text variant="caption" color="text" flex={1}>
        {text}
      </Text>
    </Box>
  );
}

export function WeekSection({ endDate, references }: { endDate: LocalDate; references: ReferenceIntakes }) {
  const today = useToday();
  const { showMessage } = useDialogs();
  const { days, averages, insights } = useStorageQuery(nutritionWeekQuery, { endDate, today });
  const [nutrient, setNutrient] = useState<TrackedNutrient>('kcal');
  const average = averages[nutrient];
  const [firstInsight, ...otherInsights] = insights.map(formatInsight);
  const rangeTitle = [addDays(endDate, 1 - days.length), endDate]
    .map((date) => formatShortDate(date, today))
    .join(' – ');

  return (
    <Section
      title={endDate === today ? healthStrings.lastSevenDays : rangeTitle}
      action={{ label: healthStrings.report.title, onPress: () => router.navigate('/nutrition-report') }}
    >
      <Card paddingTop="s" paddingBottom="xs" overflow="hidden">
        <ChoiceChips
          label={healthStrings.chartNutrient}
          options={CHART_NUTRIENTS}
          getOptionLabel={(option) => trackedNutrientNames[option]}
          value={nutrient}
          onChange={setNutrient}
          isFilter
        />
        <DailyChart period="week" days={days} nutrient={nutrient} reference={references[nutrient]} />
        <Box flexDirection="row" alignItems="center">
          <Text variant="caption" flex={1}>
            {average.dayCount === 0
              ? healthStrings.noAverage
              : healthStrings.weekAverage(formatTotal(nutrient, average), average.dayCount)}
          </Text>
          <IconButton
            variant="plain"
            icon={Info}
            label={healthStrings.explainFigures}
            onPress={() =>
              showMessage({ title: healthStrings.explainFigures, message: healthStrings.figuresExplanation })
            }
          />
        </Box>
        {firstInsight ? (
          <Box paddingBottom={otherInsights.length > 0 ? 'none' : 'm'}>
            <InsightLine text={firstInsight} />
          </Box>
        ) : null}
        {otherInsights.length > 0 && (
          <Disclosure title={healthStrings.moreInsights}>
            <Box gap="m" paddingBottom="m">
              {otherInsights.map((text) => (
                <InsightLine key={text} text={text} />
              ))}
            </Box>
          </Disclosure>
        )}
      </Card>
    </Section>
  );
}
