import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { createLazyGetter } from '../../domain/create-lazy-getter';
import type { Row } from '../../domain/sync/merge-rows';
import type { MergeableTable } from '../schema/mergeable-columns';
import { localDateSchema, timestampSchema } from './value-schemas';

/**
 * Every scope is backed up. A shared home carries:
 * - `home`: its own rows
 * - `product`: the rows of the products that it uses
 * - `financial`: its own rows, only by file and when the user selects them
 * - `personal`: nothing
 */
type TableScope = 'home' | 'product' | 'financial' | 'personal';

type TableOptions<TableRow> = {
  /** Required for JSON columns. For others it narrows the schema that follows from the type and the name. */
  fieldSchemas?: { [Field in keyof TableRow]?: z.ZodType<NonNullable<TableRow[Field]>> };
  isValidRow?: (row: TableRow) => boolean;
  /** Fields of a shared table that have the `financial` scope. */
  financialFields?: (keyof TableRow & string)[];
  /** Fields of a shared table that are backed up and never shared. */
  localFields?: (keyof TableRow & string)[];
};

export type TableDefinition = {
  table: MergeableTable;
  name: string;
  columns: Record<string, SQLiteColumn>;
  scope: TableScope;
  financialFields: string[];
  localFields: string[];
  /** Throws when a JSON column has no schema. */
  getRowSchema: () => z.ZodType<Row>;
};

const MAX_DATE_MS = 8.64e15;

const SCHEMAS_BY_FIELD_NAME: [RegExp, z.ZodType][] = [
  [/^id$/, z.string().min(1)],
  [/^fieldTimestamps$/, z.record(z.string(), timestampSchema)],
  [/Timestamp$/, timestampSchema],
  [/^date$|Date$|edOn$/, localDateSchema],
  [/Milli$/, z.int().nonnegative()],
  [/AtMs$/, z.int().min(0).max(MAX_DATE_MS)],
];

function getDefaultSchema(field: string, column: SQLiteColumn): z.ZodType {
  const namedSchema = SCHEMAS_BY_FIELD_NAME.find(([pattern]) => pattern.test(field))?.[1];
  if (namedSchema) return namedSchema;
  if (column.enumValues) return z.enum(column.enumValues);
  if (column.dataType === 'string') return z.string();
  if (column.dataType === 'boolean') return z.boolean();
  if (column.dataType === 'number') return column.getSQLType() === 'real' ? z.number() : z.int();
  throw new Error(`The ${column.dataType} column "${column.name}" needs an entry in fieldSchemas`);
}

export function defineTable<Table extends MergeableTable>(
  table: Table,
  scope: TableScope,
  options: TableOptions<Table['$inferSelect']> = {},
): TableDefinition {
  const { isValidRow = () => true, financialFields = [], localFields = [] } = options;
  const fieldSchemas: Record<string, z.ZodType | undefined> = options.fieldSchemas ?? {};
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);

  const getRowSchema = createLazyGetter(() => {
    const entries = Object.entries(columns).map(([field, column]) => {
      const schema = fieldSchemas[field] ?? getDefaultSchema(field, column);
      return [field, column.notNull ? schema : schema.nullable()];
    });
    const rowSchema: z.ZodType = z.object(Object.fromEntries(entries));
    return (rowSchema as z.ZodType<Row>).refine(isValidRow);
  });
  return { table, name: getTableName(table), columns, scope, financialFields, localFields, getRowSchema };
}
