import { estimateNutriScore } from '../../domain/nutri-score/estimate-nutri-score';
import { isFoodCategory } from '../../domain/product/category';
import type { Product } from '../../domain/product/product';
import { formatGrade, formatNovaGroup, scoreStrings } from '../../i18n/scores';
import { Badge, BadgeRow } from '../../ui/badge';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { Box, Text } from '../../ui/primitives';
import { ProductAvatar } from '../../ui/product-avatar';
import { Touchable } from '../../ui/touchable';

function explainNutriScore(product: Product) {
  return product.nutriScore
    ? scoreStrings.explainGrade(product.nutriScore, product.isNutriScoreCalculated)
    : scoreStrings.explainMissingGrade(estimateNutriScore(product));
}

function ScoreBadge({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable
      accessibilityRole="button"
      label={scoreStrings.explain(label)}
      onPress={onPress}
      justifyContent="center"
    >
      <Badge label={label} />
    </Touchable>
  );
}

export function ProductHeading({ product }: { product: Product }) {
  const { showMessage } = useDialogs();
  const showNutriScoreMessage = () => showMessage(explainNutriScore(product));

  return (
    <Box>
      <Box flexDirection="row" alignItems="center" gap="m">
        <Touchable
          accessibilityRole="button"
          label={scoreStrings.aboutNutriScore}
          onPress={showNutriScoreMessage}
        >
          <ProductAvatar product={product} isLarge />
        </Touchable>
        <Box flex={1} gap="xxs">
          {product.brand ? <Text variant="caption">{product.brand}</Text> : null}
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            {product.name}
          </Text>
        </Box>
      </Box>
      {isFoodCategory(product.category) && (
        <BadgeRow>
          <ScoreBadge
            label={formatGrade(product.nutriScore, product.isNutriScoreCalculated)}
            onPress={showNutriScoreMessage}
          />
          <ScoreBadge
            label={formatNovaGroup(product.novaGroup)}
            onPress={() => showMessage(scoreStrings.explainNovaGroup(product.novaGroup))}
          />
        </BadgeRow>
      )}
    </Box>
  );
}
