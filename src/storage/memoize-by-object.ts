/** Returns a function that calls `createValue` once for each key. A value is released together with its key. */
export function memoizeByObject<Key extends object, Value>(createValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    if (!values.has(key)) values.set(key, createValue(key));
    return values.get(key) as Value;
  };
}
