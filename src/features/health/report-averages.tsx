import { type MonthReport, TARGET_TOLERANCE } from '../../domain/health/create-month-report';
import { TRACKED_NUTRIENTS } from '../../domain/health/nutrient-totals';
import { formatTotal } from '../../i18n/format-intake';
import { formatPercent } from '../../i18n/format-rounded';
import { healthStrings, trackedNutrientNames } from '../../i18n/health';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Box, Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { StatCard } from '../../ui/stat-card';

export type ReportComparison = { report: MonthReport; previousReport: MonthReport | null };

const strings = healthStrings.report;

function formatTargetDays(report: MonthReport | null): string | null {
  if (!report?.targetDays) return null;
  if (report.targetDays.assessedDayCount === 0) return strings.unknown;
  return `${report.targetDays.onTargetDayCount} / ${strings.dayCount(report.targetDays.assessedDayCount)}`;
}

export function ReportAverages({ report, previousReport }: ReportComparison) {
  const targetDays = formatTargetDays(report);
  const previousTargetDays = formatTargetDays(previousReport);
  return (
    <>
      {targetDays ? (
        <Box gap="xs">
          <Box flexDirection="row">
            <StatCard
              label={strings.targetDays(formatPercent(TARGET_TOLERANCE))}
              value={targetDays}
              caption={previousTargetDays ? strings.previousValue(previousTargetDays) : undefined}
            />
          </Box>
          <Text variant="caption">{strings.targetDaysNote}</Text>
        </Box>
      ) : null}
      <Section title={strings.averages}>
        <RowCard>
          {TRACKED_NUTRIENTS.map((nutrient) => {
            const title = trackedNutrientNames[nutrient];
            const value = formatTotal(nutrient, report.averages[nutrient]);
            const coverage = strings.dayCount(report.averages[nutrient].dayCount);
            const previousAverage = previousReport?.averages[nutrient];
            const comparison =
              previousAverage &&
              strings.previousValue(
                joinDetails([
                  formatTotal(nutrient, previousAverage),
                  strings.dayCount(previousAverage.dayCount),
                ]),
              );
            return (
              <ListRow
                key={nutrient}
                title={title}
                subtitle={comparison}
                screenReaderLabel={joinSpokenParts([title, value, coverage, comparison])}
                trailing={
                  <Box alignItems="flex-end">
                    <Text variant="strong">{value}</Text>
                    <Text variant="caption">{coverage}</Text>
                  </Box>
                }
              />
            );
          })}
        </RowCard>
      </Section>
    </>
  );
}
