// `localeCompare` creates a native collator on every call in Hermes, so one instance is shared.
const turkishCollator = new Intl.Collator('tr');

export function compareTurkishText(left: string, right: string): number {
  return turkishCollator.compare(left, right);
}

/** Orders by code unit, which is the order of dates, timestamps and ids. */
export function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
