import { z } from 'zod';
import { createYieldPoint } from '@/data/core/progress';
import { PackageError } from './PackageError';

/** `location` names the value for the user, such as `case.json › designations › 4`. */
export function parseJson(text: string, location: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new PackageError('invalidData', `Invalid JSON in ${location}`, { location, cause });
  }
}

/** Returns `value` with only the fields that `schema` declares. */
export function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  location: string,
): Value {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const path = [location, ...(error.issues[0]?.path ?? [])].join(' › ');
  throw new PackageError('invalidData', `Invalid value at ${path}`, {
    location: path,
    cause: error,
  });
}

/** Parses one record at a time, since one call for 20,000 designations would block for a second. */
export async function parseList<Item>(
  schema: z.ZodType<Item>,
  value: unknown,
  location: string,
  signal?: AbortSignal,
): Promise<Item[]> {
  const yieldIfDue = createYieldPoint(signal);
  const records: Item[] = [];
  for (const record of parseValue(z.custom<unknown[]>(Array.isArray), value, location)) {
    records.push(parseValue(schema, record, `${location} › ${records.length}`));
    await yieldIfDue();
  }
  return records;
}
