import { router } from 'expo-router';
import { lateConflictStrings } from '../../i18n/format-diet-result';
import { useServices } from '../../services/services-context';
import { listDietResults } from '../../storage/queries/diet-profiles';
import { getProduct } from '../../storage/queries/products';
import { showToast } from '../../ui/toast/show-toast';
import { useConnection } from '../data-access';
import { createDietMark } from './diet-mark';
import { useAlertedPeople } from './use-diet-results';

/** Returns a function that reports a product's warnings over any screen, for a record that arrives after the scan. */
export function useConflictAlert(): (productId: string) => void {
  const connection = useConnection();
  const { haptics } = useServices();
  const people = useAlertedPeople();

  return (productId) => {
    const mark = createDietMark(listDietResults(connection, { productId, people }));
    if (!mark) return;
    haptics.playFeedback('warning');
    showToast(lateConflictStrings.message(getProduct(connection, productId).name, mark.label), {
      label: lateConflictStrings.show,
      onPress: () => router.navigate({ pathname: '/product', params: { productId } }),
    });
  };
}
