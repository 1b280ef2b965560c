import type { Migration } from '@/data/migrations/migration';
import { ADD_LINE_TAGS } from './addLineTags';
import { ADD_PAGE_LEGENDS } from './addPageLegends';
import { LABEL_REPORTS } from './labelReports';
import { OUTLINE_SCHEMA } from './outlines';
import { RECORDING_SCHEMA } from './recordings';
import { RECORD_VERSION_SCHEMA } from './recordVersions';
import { REPLACED_VERSION_SCHEMA } from './replacedVersions';
import { RESTRICTIONS_AND_ERRATA_SCHEMA } from './restrictionsAndErrata';
import { SEARCH_SCHEMA } from './searchSchema';
import { TEXT_VERSION_SCHEMA } from './textVersion';
import { makeDesignationsUnique } from './uniqueDesignations';
import { addWitnesses } from './witnesses';
import { ALLOW_WORD_REPORTS } from './wordReports';

export const VERSION_2_MIGRATION: Migration = [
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
