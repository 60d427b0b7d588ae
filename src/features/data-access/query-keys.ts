export const queryKeys = {
  database: ['database'],
  allStorageQueries: ['storage'],
  storageQuery: (name: string, parameters: unknown) => ['storage', name, parameters],
  preference: (key: string) => ['preference', key],
  allProductLookups: ['productLookup'],
  productLookup: (barcode: string) => ['productLookup', barcode],
  /** The mutation key of an export or import, during which no other command can run. */
  longCommand: ['longCommand'],
  /** State that a service reports, such as a permission. */
  serviceState: (name: string) => ['serviceState', name],
};
