import { getTableColumns, type Column } from 'drizzle-orm';
import { z } from 'zod/v3';

import type { RecordTable } from './records';

type ColumnRules<Table extends RecordTable> = {
  [Key in keyof Table['$inferSelect']]?: z.ZodTypeAny;
};

function createColumnSchema(column: Column): z.ZodTypeAny {
  if (column.enumValues) return z.enum(column.enumValues as [string, ...string[]]);
  switch (column.dataType) {
    case 'string':
      return z.string();
    case 'boolean':
      return z.boolean();
    case 'number':
      return column.getSQLType() === 'integer' ? z.number().int().safe() : z.number().finite();
    default:
      throw new Error(`column ${column.name} of type ${column.dataType} needs a rule`);
  }
}

/**
 * Validates a row from a backup or a change file. Every column of `table` is covered: by its entry
 * in `rules`, otherwise by its type. An omitted nullable column is read as null.
 */
export function createRecordSchema<Table extends RecordTable>(
  table: Table,
  rules: ColumnRules<Table>,
) {
  const shape = Object.entries(getTableColumns(table)).map(([key, column]) => {
    const schema = rules[key as keyof ColumnRules<Table>] ?? createColumnSchema(column);
    return [key, column.notNull ? schema : schema.nullable().default(null)];
  });
  return z.object(Object.fromEntries(shape)) as unknown as z.ZodType<
    Table['$inferSelect'],
    z.ZodTypeDef,
    unknown
  >;
}
