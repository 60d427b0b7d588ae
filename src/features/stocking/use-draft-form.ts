import { useState } from 'react';
import { z } from 'zod';
import { correctProduct } from '../../commands/correct-product';
import { getSinglePackageSize } from '../../domain/stocking/propose-packages';
import type { DraftProductReference } from '../../domain/stocking/stocking-draft';
import { createsPackage, hasConvertibleSize, isIncluded } from '../../domain/stocking/stocking-proposal';
import { capitalizeText } from '../../domain/text/capitalize-text';
import { createProductLoader } from '../../storage/queries/stocking-products';
import { areValuesEqual } from '../../storage/write-rows';
import { useConnection, useExecuteCommand, useToday } from '../data-access';
import {
  allowBlank,
  createQuantityInput,
  createQuantitySchema,
  nameSchema,
  type TargetUnit,
  useSheetForm,
} from '../forms';
import { createExpiryInput, createExpirySchema, usePastExpiryCheck } from '../packages';
import type { EditRequest } from './edit-request';

export function useDraftForm({ proposal, changeDraft }: EditRequest) {
  const connection = useConnection();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const checkExpiry = usePastExpiryCheck();
  const [{ draft, product }, setChoice] = useState({ draft: proposal.draft, product: proposal.product });
  // A size that will not be stored must not block the other fields. The review checks it again before saving.
  const acceptsAnyUnit = isIncluded(proposal) && !createsPackage(proposal) && !hasConvertibleSize(proposal);
  const target: TargetUnit =
    product.stockedUnit === null || acceptsAnyUnit
      ? null
      : {
          unit: product.stockedUnit,
          gramsPerPiece: draft.gramsPerPiece ?? product.gramsPerPiece,
        };

  const form = useSheetForm({
    schema: z.object({
      name: allowBlank(nameSchema.transform(capitalizeText)),
      size: createQuantitySchema(target),
      packageCount: z.number(),
      expiry: createExpirySchema(today),
      usesEstimate: z.boolean(),
      isSeparatePurchase: z.boolean(),
    }),
    defaultValues: {
      name: '',
      size: createQuantityInput(proposal.size),
      packageCount: Math.max(draft.packageCount, 1),
      expiry: createExpiryInput(draft.expiry),
      usesEstimate: draft.usesEstimate,
      isSeparatePurchase: draft.isSeparatePurchase,
    },
    async saveValues({ name, size, ...values }) {
      if (!(await checkExpiry(values.expiry))) return false;
      if (name && !executeCommand(correctProduct, { productId: product.id, correction: { name } }).isSaved)
        return false;

      // A size that was left as proposed still follows a lookup that has not finished.
      const isSizeUnchanged =
        product.id === proposal.product.id && areValuesEqual(size.quantity, proposal.size);
      changeDraft({
        ...draft,
        ...values,
        size: isSizeUnchanged ? draft.size : size.quantity,
        gramsPerPiece: size.gramsPerPiece ?? draft.gramsPerPiece,
      });
      return true;
    },
  });

  function chooseProduct(reference: DraftProductReference): void {
    const chosenProduct = createProductLoader(connection)(reference);
    setChoice({ draft: { ...draft, product: reference, gramsPerPiece: null }, product: chosenProduct });
    // `1 adet` only stood in for the size of an unknown product.
    const isSizeUnknown =
      product.packageSize === null && areValuesEqual(proposal.size, getSinglePackageSize(product));
    if (isSizeUnknown && !form.getFieldState('size').isDirty) {
      form.setValue('size', createQuantityInput(getSinglePackageSize(chosenProduct)));
    }
  }

  return { form, product, target, chooseProduct };
}
