/** EAN-8, UPC-A, EAN-13 and GTIN-14. */
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;

/** Checks the length and the check digit. */
export function isValidGtin(digits: string): boolean {
  if (!GTIN_PATTERN.test(digits)) return false;
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** The last of the six payload digits says where the zeros were removed. */
function expandUpcEPayload(payload: string): string {
  const lastDigit = Number(payload[5]);
  if (lastDigit <= 2) return `${payload.slice(0, 2)}${lastDigit}0000${payload.slice(2, 5)}`;
  if (lastDigit <= 4) return `${payload.slice(0, lastDigit)}00000${payload.slice(lastDigit, 5)}`;
  return `${payload.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the UPC-A form of an 8-digit UPC-E code, or `null` when `digits` is not a valid one. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const upcADigits = digits.slice(0, 1) + expandUpcEPayload(digits.slice(1, 7)) + digits.slice(7);
  return isValidGtin(upcADigits) ? upcADigits : null;
}
