/** From the warmest to the coldest. */
export const STORAGE_LOCATIONS = ['pantry', 'fridge', 'freezer'] as const;

export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];
