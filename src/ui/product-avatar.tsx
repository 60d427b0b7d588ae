import type { Product } from '../domain/product/product';
import { CATEGORY_ICONS } from './category-icons';
import { IconTile } from './icon-tile';
import { ScoreRing } from './score-ring';

type ProductAvatarProps = {
  product: Pick<Product, 'nutriScore' | 'category'> & Partial<Pick<Product, 'isNutriScoreCalculated'>>;
  isLarge?: boolean;
};

/** The product's score ring, or its category's icon when it has no grade. */
export function ProductAvatar({ product, isLarge }: ProductAvatarProps) {
  if (product.nutriScore)
    return (
      <ScoreRing grade={product.nutriScore} isCalculated={product.isNutriScoreCalculated} isLarge={isLarge} />
    );
  return <IconTile icon={CATEGORY_ICONS[product.category]} isLarge={isLarge} />;
}
