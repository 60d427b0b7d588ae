import { formatTotal } from '../../i18n/format-intake';
import { healthStrings } from '../../i18n/health';
import { joinDetails } from '../../i18n/join-text';
import { formatNovaGroup } from '../../i18n/scores';
import { formatNutriScore, nutrientNames } from '../../i18n/vocabulary';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAppTheme } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { getNutrientColor } from './nutrient-color';
import type { ReportComparison } from './report-averages';
import { ShareSection } from './share-section';

const strings = healthStrings.report;

/** Where the month's energy came from. */
export function ReportShares({ report, previousReport }: ReportComparison) {
  const theme = useAppTheme();
  const { colors } = theme;
  return (
    <>
      <ShareSection
        title={strings.macroShares}
        shares={report.macroShares}
        previousShares={previousReport?.macroShares}
        getLabel={(macro) => nutrientNames[macro]}
        getColor={(macro) => getNutrientColor(theme, macro)}
      />
      {report.topFoods.length > 0 && (
        <Section title={strings.topFoods}>
          <RowCard>
            {report.topFoods.map((food) => (
              <ListRow
                key={food.foodKey}
                title={food.name}
                subtitle={joinDetails([formatTotal('kcal', food), strings.entryCount(food.entryCount)])}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <ShareSection
        title={strings.nutriScoreShares}
        shares={report.nutriScoreShares}
        previousShares={previousReport?.nutriScoreShares}
        getLabel={(grade) => (grade ? formatNutriScore(grade) : strings.unknown)}
        getColor={(grade) => (grade ? colors[`score${grade}`] : colors.outline)}
      />
      <ShareSection
        title={strings.novaShares}
        shares={report.novaShares}
        previousShares={previousReport?.novaShares}
        getLabel={(group) => (group ? formatNovaGroup(group) : strings.unknown)}
        getColor={(group) => (group ? colors.primary : colors.outline)}
      />
    </>
  );
}
