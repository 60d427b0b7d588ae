import { formatTotal } from '../../i18n/format-intake';
import { healthStrings } from '../../i18n/health';
import { formatNutriScore, nutrientNames } from '../../i18n/vocabulary';
import { Card } from '../../ui/card';
import { useAppTheme } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { ValueRow } from '../../ui/value-row';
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
          <Card gap="m">
            {report.topFoods.map((food) => (
              <ValueRow
                key={food.foodKey}
                label={food.name}
                value={formatTotal('kcal', food)}
                note={strings.entryCount(food.entryCount)}
              />
            ))}
          </Card>
        </Section>
      )}
      <ShareSection
        title={strings.nutriScoreShares}
        shares={report.nutriScoreShares}
        previousShares={previousReport?.nutriScoreShares}
        getLabel={(grade) => (grade ? formatNutriScore(grade) : strings.unknownScore)}
        getColor={(grade) => (grade ? colors[`score${grade}`] : colors.outline)}
      />
      <ShareSection
        title={strings.novaShares}
        shares={report.novaShares}
        previousShares={previousReport?.novaShares}
        getLabel={(group) => (group ? `NOVA ${group}` : strings.unknownScore)}
        getColor={(group) => (group ? colors.primary : colors.outline)}
      />
    </>
  );
}
