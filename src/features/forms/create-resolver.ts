import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { ZodType } from 'zod';

/**
 * Returns a react-hook-form resolver that reports the first issue of each field.
 * Metro resolves `@hookform/resolvers/zod` to CommonJS, which would bundle a second build of react-hook-form.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (input, _context, options) => {
    const result = await schema.safeParseAsync(input);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues)
      errorsByPath[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
