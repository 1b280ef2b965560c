import { CASE_SCHEMA } from './001-initial/caseSchema';
import { REPORT_SCHEMA } from './001-initial/reportSchema';
import { STORAGE_SCHEMA } from './001-initial/storageSchema';
import { TRANSCRIPT_TEXT_SCHEMA } from './001-initial/transcriptTextSchema';

/** Entry `n` takes `user_version` from `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  [CASE_SCHEMA, TRANSCRIPT_TEXT_SCHEMA, REPORT_SCHEMA, STORAGE_SCHEMA].join('\n'),
];
