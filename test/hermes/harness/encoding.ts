import { fromByteArray, toByteArray } from 'base64-js';

export type HostFunction = (...args: unknown[]) => unknown;
export type CallOutcome = { result: unknown } | { error: unknown };
export type SendCall = (name: string, encodedArgs: unknown) => Promise<CallOutcome>;

/** What a scenario did in Node. Values are encoded by `encodeValue`. */
export interface Recording {
  encodedServices: unknown;
  calls: { name: string; argsJson: string; outcome: CallOutcome }[];
}

/**
 * Converts `value` to plain JSON, tagging the types that JSON would drop.
 * `registerFunction` receives each function with its property path, and returns its name.
 */
export function encodeValue(
  value: unknown,
  registerFunction?: (hostFunction: HostFunction, path: string) => string,
  path = '',
): unknown {
  const encodeEntries = (source: object) =>
    Object.fromEntries(
      Object.entries(source).map(([key, item]) => [
        key,
        encodeValue(item, registerFunction, path ? `${path}.${key}` : key),
      ]),
    );

  if (value === undefined) return { $type: 'undefined' };
  if (typeof value === 'function') {
    return { $type: 'function', name: registerFunction?.(value as HostFunction, path) };
  }
  if (typeof value === 'bigint' || (typeof value === 'number' && !Number.isFinite(value))) {
    return { $type: typeof value, text: String(value) };
  }
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Promise) throw new Error(`Cannot encode the promise at "${path}": await it`);
  if (Array.isArray(value)) return value.map((item) => encodeValue(item, registerFunction, path));
  if (value instanceof Uint8Array) return { $type: 'bytes', base64: fromByteArray(value) };
  if (value instanceof Date) return { $type: 'date', time: value.getTime() };
  if (value instanceof Error) {
    return { $type: 'error', message: value.message, fields: encodeEntries(value) };
  }
  if (Symbol.iterator in value) {
    return { $type: 'iterable', items: encodeValue([...(value as Iterable<unknown>)]) };
  }
  return encodeEntries(value);
}

/** Restores a service's arguments or result. A function becomes a stub that uses `sendCall`. */
export function decodeValue(encoded: unknown, sendCall: SendCall): unknown {
  if (typeof encoded !== 'object' || encoded === null) return encoded;
  if (Array.isArray(encoded)) return encoded.map((item) => decodeValue(item, sendCall));
  const fields = encoded as Record<string, string>;
  switch (fields.$type) {
    case undefined:
      return Object.fromEntries(
        Object.entries(fields).map(([key, item]) => [key, decodeValue(item, sendCall)]),
      );
    case 'undefined':
      return undefined;
    case 'number':
      return Number(fields.text);
    case 'bytes':
      return toByteArray(String(fields.base64));
    case 'error':
      return Object.assign(new Error(fields.message), decodeValue(fields.fields, sendCall));
    case 'function':
      return async (...args: unknown[]) => {
        const outcome = await sendCall(String(fields.name), encodeValue(args));
        if ('error' in outcome) throw decodeValue(outcome.error, sendCall);
        return decodeValue(outcome.result, sendCall);
      };
    default:
      throw new Error(`A service cannot receive or return a value of type ${fields.$type}`);
  }
}
