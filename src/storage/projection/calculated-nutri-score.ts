import { estimateNutriScore } from '../../domain/nutri-score/estimate-nutri-score';
import { findCorrection, getProduct } from '../queries/products';
import { products } from '../schema/products';
import { findRow, updateRow, type WriteContext } from '../write-rows';

/**
 * Stores the grade that the product's current values give, so that lists need not calculate it.
 * Call it after any write to a product or its correction, a merge and a restore included.
 */
export function updateCalculatedNutriScore(context: WriteContext, productId: string): void {
  const { transaction } = context;
  // The record's grade rests on the record's nutrients, so it gives way when the user corrects them.
  const isRecordGradeValid =
    findRow(transaction, products, productId)?.nutriScore && !findCorrection(transaction, productId)?.per100;
  const estimate = isRecordGradeValid ? null : estimateNutriScore(getProduct(transaction, productId));
  updateRow(context, products, productId, {
    calculatedNutriScore: estimate?.status === 'calculated' ? estimate.grade : null,
  });
}
