import { z } from "zod";

/** Below this `valueCount`, as in a single save, compiling costs more than it saves. */
const MINIMUM_VALUE_COUNT = 10;

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/**
 * Returns the schema with which to parse `valueCount` values. A compiled schema gives the same
 * results about four times faster. It is compiled on first use, so that launch does not pay for it.
 */
export function compileForBatch<Schema extends z.ZodType>(
  schema: Schema,
  valueCount: number,
): Schema {
  if (valueCount < MINIMUM_VALUE_COUNT) return schema;
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}
