import type { Product } from '../domain/product/product';
import { CATEGORY_ICONS } from './category-icons';
import { IconTile } from './icon-tile';
import { Box } from './primitives';
import { ScoreRing } from './score-ring';

type ProductAvatarProps = {
  product: Pick<Product, 'nutriScore' | 'category'> & Partial<Pick<Product, 'isNutriScoreCalculated'>>;
  isLarge?: boolean;
};

/**
 * The product's score ring, or its category's icon when it has no grade. Screen readers skip it, because
 * TalkBack would stop at it inside a row: put the grade in the row's label.
 */
export function ProductAvatar({ product, isLarge }: ProductAvatarProps) {
  if (product.nutriScore)
    return (
      <Box aria-hidden>
        <ScoreRing
          grade={product.nutriScore}
          isCalculated={product.isNutriScoreCalculated}
          isLarge={isLarge}
        />
      </Box>
    );
  return <IconTile icon={CATEGORY_ICONS[product.category]} isLarge={isLarge} />;
}
