import { isFoodCategory } from '../product/category';
import type { Product } from '../product/product';
import { convertQuantity, MILLI_PER_UNIT } from '../quantity/quantity';
import type { ConsumptionRequest } from './consumption';
import { type PackageStock, sumRemainingMilli } from './package-order';

const GLASS_MILLI = 200 * MILLI_PER_UNIT;

type PortionKind = 'usual' | 'piece' | 'glass' | 'half' | 'halfPackage';

export type PresetKind = PortionKind | 'package' | 'all';

export type ConsumptionPreset = { kind: PresetKind; amountMilli: number; request: ConsumptionRequest };

type PresetProduct = Pick<Product, 'unit' | 'gramsPerPiece' | 'category'>;

/** Returns the one-tap amounts, most likely first. `packages` are the active ones, in consumption order. */
export function listConsumptionPresets(
  product: PresetProduct,
  packages: PackageStock[],
  usualAmountMilli: number | null,
): ConsumptionPreset[] {
  const [firstPackage, secondPackage] = packages;
  if (!firstPackage) return [];
  const totalMilli = sumRemainingMilli(packages);

  const pieceMilli = convertQuantity(
    { amountMilli: MILLI_PER_UNIT, unit: 'pcs' },
    product.unit,
    product.gramsPerPiece,
  );
  const glassMilli = product.unit === 'ml' && isFoodCategory(product.category) ? GLASS_MILLI : null;
  const portions: [PortionKind, number | null][] = [
    ['piece', pieceMilli],
    ['glass', glassMilli],
    secondPackage
      ? ['halfPackage', Math.ceil(firstPackage.initialMilli / 2)]
      : ['half', Math.ceil(totalMilli / 2)],
  ];
  // The usual amount comes first, under the name of the portion that equals it when there is one.
  const usualPortion = portions.find(([, amountMilli]) => amountMilli === usualAmountMilli) ?? [
    'usual',
    usualAmountMilli,
  ];
  const presets: ConsumptionPreset[] = [];
  for (const [kind, amountMilli] of new Set([usualPortion, ...portions])) {
    if (amountMilli && amountMilli < totalMilli)
      presets.push({ kind, amountMilli, request: { amountMilli } });
  }

  if (secondPackage) {
    presets.push({
      kind: 'package',
      amountMilli: firstPackage.remainingMilli,
      request: { amountMilli: 'all', packageId: firstPackage.id },
    });
  }
  const allPreset: ConsumptionPreset = {
    kind: 'all',
    amountMilli: totalMilli,
    request: { amountMilli: 'all' },
  };
  // The last egg or the last glass is finished, not halved.
  const isLastPortion = totalMilli <= (usualAmountMilli ?? pieceMilli ?? glassMilli ?? 0);
  return isLastPortion ? [allPreset, ...presets] : [...presets, allPreset];
}
