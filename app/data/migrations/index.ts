import { CASE_SCHEMA } from './001-initial/caseSchema';
import { REPORT_SCHEMA } from './001-initial/reportSchema';
import { STORAGE_SCHEMA } from './001-initial/storageSchema';
import { TRANSCRIPT_TEXT_SCHEMA } from './001-initial/transcriptTextSchema';
import { VERSION_2_MIGRATION } from './002';
import type { Migration } from './migration';

/** Entry `n` takes `user_version` from `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [CASE_SCHEMA, TRANSCRIPT_TEXT_SCHEMA, REPORT_SCHEMA, STORAGE_SCHEMA],
  VERSION_2_MIGRATION,
];
