/** Defers `createValue` to the first call and caches its result, so that no index is built at app start. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
