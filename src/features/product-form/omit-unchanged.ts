import { z } from 'zod';

/** Outputs `undefined` while the field still has `initialText`, so that it does not become a correction. */
export function omitUnchanged<Value>(schema: z.ZodType<Value, string>, initialText: string) {
  return z
    .string()
    .transform((text) => (text.trim() === initialText.trim() ? undefined : text))
    .pipe(schema.optional());
}
