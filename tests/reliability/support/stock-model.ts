// The expected stock of one home. It has no event log and shares no code with the app: each action changes amounts.

export type ModelPackage = {
  id: string;
  productId: string;
  initialMilli: number;
  remainingMilli: number;
  date: string | undefined;
  isMarkedOpened: boolean;
};

/** Oldest first. */
export type StockModel = ModelPackage[];

const LAST_DATE = '9999-12-31';

export function getPackage(model: StockModel, packageId: string): ModelPackage {
  return model.find(({ id }) => id === packageId)!;
}

export function removePackage(model: StockModel, packageId: string): void {
  model.splice(model.indexOf(getPackage(model, packageId)), 1);
}

/** Takes from `packageId` first, then by date, opened before unopened, and older before newer. */
export function takeAmount(
  model: StockModel,
  {
    productId,
    packageId,
    amountMilli,
  }: { productId: string; packageId?: string; amountMilli: number | 'all' },
): void {
  if (amountMilli === 'all' && packageId) {
    getPackage(model, packageId).remainingMilli = 0;
    return;
  }
  const isOpened = (stock: ModelPackage) => stock.isMarkedOpened || stock.remainingMilli < stock.initialMilli;
  const orderedPackages = model
    .filter((stock) => stock.productId === productId)
    .sort(
      (left, right) =>
        Number(right.id === packageId) - Number(left.id === packageId) ||
        (left.date ?? LAST_DATE).localeCompare(right.date ?? LAST_DATE) ||
        Number(isOpened(right)) - Number(isOpened(left)),
    );
  let missingMilli = amountMilli === 'all' ? Infinity : amountMilli;
  for (const stock of orderedPackages) {
    const takenMilli = Math.min(missingMilli, stock.remainingMilli);
    stock.remainingMilli -= takenMilli;
    missingMilli -= takenMilli;
  }
}
