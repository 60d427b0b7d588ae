import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import type { KeyValueStore } from '../../services/key-value-store';
import { useServices } from '../../services/services-context';
import { queryKeys } from './query-keys';

/** A value in the key-value store, which may be lost. Anything that must not be lost is a database row. */
export type Preference<Value> = { key: string; schema: ZodType<Value>; defaultValue: Value };

export function definePreference<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Preference<Value> {
  return { key, schema, defaultValue };
}

/** A missing or corrupt value reads as the default. */
export function readPreference<Value>(
  store: KeyValueStore,
  { key, schema, defaultValue }: Preference<Value>,
): Value {
  const json = store.getString(key);
  try {
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export function writePreference<Value>(store: KeyValueStore, { key }: Preference<Value>, value: Value): void {
  store.setString(key, JSON.stringify(value));
}

export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.preference(preference.key);
  const readValue = () => readPreference(keyValueStore, preference);
  const { data } = useQuery({ queryKey, queryFn: readValue, initialData: readValue });

  function setValue(value: Value): void {
    writePreference(keyValueStore, preference, value);
    queryClient.setQueryData(queryKey, value);
  }

  return [data as Value, setValue];
}
