/** `useBy` (SKT, STT) concerns safety, `bestBefore` (TETT) concerns quality, `estimated` is not printed. */
export const DATE_KINDS = ['useBy', 'bestBefore', 'estimated'] as const;

export type DateKind = (typeof DATE_KINDS)[number];
