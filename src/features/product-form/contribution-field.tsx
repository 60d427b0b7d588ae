import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useController } from 'react-hook-form';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import { productFormStrings } from '../../i18n/product-form';
import { useServices } from '../../services/services-context';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { ProductFormInput } from './product-schema';

/** The opt-in checkbox. It is absent when the product cannot be contributed. */
export function ContributionField({ barcode }: { barcode: string | null }) {
  const { isContributionAvailable } = useServices().productDatabase;
  const {
    field: { value: isChecked, onChange },
  } = useController<ProductFormInput, 'product.isContributed'>({ name: 'product.isContributed' });
  if (!isContributionAvailable || barcode === null || isShopAssigned(barcode)) return null;

  return (
    <RowCard>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={<Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'primary' : 'muted'} />}
        title={productFormStrings.contribute}
        subtitle={productFormStrings.contributeHint}
        onPress={() => onChange(!isChecked)}
      />
    </RowCard>
  );
}
