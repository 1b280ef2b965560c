import type { SqlTransaction } from '@/data/database/Database';
import { CASE_SCHEMA } from './001-initial/caseSchema';
import { REPORT_SCHEMA } from './001-initial/reportSchema';
import { STORAGE_SCHEMA } from './001-initial/storageSchema';
import { TRANSCRIPT_TEXT_SCHEMA } from './001-initial/transcriptTextSchema';
import { OUTLINE_SCHEMA } from './002/outlines';
import { RECORDING_SCHEMA } from './002/recordings';
import { RECORD_VERSION_SCHEMA } from './002/recordVersions';
import { REPLACED_VERSION_SCHEMA } from './002/replacedVersions';
import { ALLOW_WORD_REPORTS, LABEL_REPORTS } from './002/reports';
import { RESTRICTIONS_AND_ERRATA_SCHEMA } from './002/restrictionsAndErrata';
import { SEARCH_SCHEMA } from './002/searchSchema';
import { ADD_LINE_TAGS, ADD_PAGE_LEGENDS, TEXT_VERSION_SCHEMA } from './002/transcriptText';
import { makeDesignationsUnique } from './002/uniqueDesignations';
import { addWitnesses } from './002/witnesses';

/** SQL statements without parameters, or a function for a change that SQL alone cannot make. */
type MigrationStep = string | ((transaction: SqlTransaction) => Promise<void>);

/** The steps of one schema version. They run in order, in one transaction. */
type Migration = readonly MigrationStep[];

const VERSION_2_MIGRATION: Migration = [
  ADD_PAGE_LEGENDS,
  TEXT_VERSION_SCHEMA,
  ADD_LINE_TAGS,
  LABEL_REPORTS,
  makeDesignationsUnique,
  REPLACED_VERSION_SCHEMA,
  RESTRICTIONS_AND_ERRATA_SCHEMA,
  addWitnesses,
  RECORDING_SCHEMA,
  SEARCH_SCHEMA,
  RECORD_VERSION_SCHEMA,
  OUTLINE_SCHEMA,
  ALLOW_WORD_REPORTS,
];

/** Entry `n` takes `user_version` from `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [CASE_SCHEMA, TRANSCRIPT_TEXT_SCHEMA, REPORT_SCHEMA, STORAGE_SCHEMA],
  VERSION_2_MIGRATION,
];
