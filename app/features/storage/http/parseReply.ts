import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { StorageError } from '@/features/storage/StorageError';
import type { HttpResponse } from './httpTypes';

/** Returns undefined if the body is not JSON that matches `schema`. */
export function tryParseReply<Reply>(
  response: HttpResponse,
  schema: z.ZodType<Reply>,
): Reply | undefined {
  const [, json] = attempt((): unknown => JSON.parse(response.text));
  return schema.safeParse(json).data;
}

export function parseReply<Reply>(response: HttpResponse, schema: z.ZodType<Reply>): Reply {
  const reply = tryParseReply(response, schema);
  if (reply !== undefined) return reply;
  throw new StorageError('serverError', `unexpected body with status ${response.status}`);
}

/** Converts an ISO 8601 or RFC 1123 date to `RemoteEntry.modifiedTime`. */
export function parseModifiedTime(date: string | undefined): number | null {
  return (date && Date.parse(date)) || null;
}
