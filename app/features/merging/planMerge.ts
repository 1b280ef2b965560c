import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { LineRange } from '@/data/ranges/lineRange';
import type { RangeTable } from '@/data/repositories/rangeTables';
import { createRangeValidator } from '@/features/case-package/validateRanges';
import { matchRecordRange, type RecordMatch } from '@/features/transcript-replace/planReplacement';
import { getOutcome, type ResolutionsById } from '@/features/transcript-replace/resolutions';
import { createAuthorLookup, type AuthorLookup } from './authors';
import { loadCaseState, mergeHistories, type CaseHistory, type CaseState } from './caseState';
import type { IncomingCase } from './incomingCase';
import {
  listMergeableRecordings,
  matchExhibits,
  matchTranscripts,
  toNumbering,
  type TranscriptMatch,
} from './matchFiles';
import type { ChoicesById } from './mergeFields';
import { mergeRecords, type MergeResult } from './mergeRecords';
import { createEntries, type Entry } from './recordGroups';
import type { GetTarget, Values } from './recordType';
import { getRecordType, indexRecords } from './recordTypes';
import { getRevisionId, includesVersion, isEmptyValue, mergeVersions } from './versions';

/** An incoming range that is on another version of its transcript, with its match in this one. */
export interface MovedRange extends RecordMatch {
  transcriptMatch: Extract<TranscriptMatch, { kind: 'aligned' }>;
}

/** A file compared with a case. Making a plan changes nothing. */
export interface MergePlan {
  caseId: string;
  incoming: IncomingCase;
  local: CaseState;
  /** The origins and revisions of the merged case. */
  history: Omit<CaseHistory, 'versions'>;
  getAuthor: AuthorLookup;
  /** By incoming id. */
  transcriptMatches: Map<string, TranscriptMatch>;
  /** The incoming transcripts and exhibits that the merge adds. */
  addedFileIds: Set<string>;
  localEntries: Entry[];
  incomingEntries: Entry[];
  movedRanges: MovedRange[];
  /** New work on a transcript, exhibit or recording that this case does not have. */
  omittedEntries: Entry[];
}

export interface MergeDecisions {
  choices: ChoicesById;
  /** For `movedRanges`. A range that needs a decision and has none is omitted. */
  resolutions: ResolutionsById;
}

export const DEFAULT_DECISIONS: MergeDecisions = { choices: new Map(), resolutions: new Map() };

export function createTargetLookup(...maps: ReadonlyMap<string, Values>[]): GetTarget {
  return ((_list, id) => maps.map((map) => map.get(id)).find(Boolean)) as GetTarget;
}

/** Partitions `entries` by `omittedIds`, to which it first adds the ids of their dependents. */
function omitDependents(
  entries: readonly Entry[],
  omittedIds: Set<unknown>,
): Record<'kept' | 'omitted', Entry[]> {
  if (omittedIds.size === 0) return { kept: [...entries], omitted: [] };
  const dependsOnOmitted = ({ version, values }: Entry): boolean => {
    const { hasFile, references } = getRecordType(version.list);
    if (omittedIds.has(version.transcriptId)) return true;
    return !hasFile && references.some(([field]) => omittedIds.has(values?.[field]));
  };
  for (let count = -1; count < omittedIds.size;) {
    count = omittedIds.size;
    for (const entry of entries)
      if (dependsOnOmitted(entry)) omittedIds.add(entry.version.recordId);
  }

  /** An omitted reference counts as withheld, so it has no version. */
  function withholdReferences(entry: Entry): Entry {
    let { values, version } = entry;
    for (const [field] of getRecordType(version.list).references) {
      const value = values?.[field];
      if (![value].flat().some((id) => omittedIds.has(id))) continue;
      const keptValue = Array.isArray(value) ? value.filter((id) => !omittedIds.has(id)) : null;
      values = { ...values, [field]: keptValue };
      version = { ...version, fields: { ...version.fields, [field]: [] } };
    }
    return { ...entry, values, version };
  }
  const isOmitted = ({ version }: Entry): boolean => omittedIds.has(version.recordId);
  return {
    kept: entries.filter((entry) => !isOmitted(entry)).map(withholdReferences),
    omitted: entries.filter((entry) => isOmitted(entry) && entry.values),
  };
}

/** Compares a file with the case `caseId`. `ownName` is the user's name in Settings. */
export async function planMerge(
  data: DataContext,
  caseId: string,
  incoming: IncomingCase,
  ownName: string | null,
  signal?: AbortSignal,
): Promise<MergePlan> {
  const validateRanges = createRangeValidator(incoming.records);
  incoming.records.transcripts.forEach((transcript, index) => {
    const text = incoming.texts[index];
    validateRanges(transcript, text ? toNumbering(text) : []);
  });

  const local = await loadCaseState(data, data.database, caseId, signal);
  const localEntries = createEntries(local.contents, local.history.versions, true);
  const entries = createEntries(incoming.records, incoming.history.versions, false);
  const localEntryByOrigin = new Map<string, Entry>();
  const fileOriginsById = new Map<string, readonly string[]>();
  for (const entry of [...localEntries, ...entries]) {
    const { list, recordId, origins } = entry.version;
    if (entry.isLocal) origins.forEach((origin) => localEntryByOrigin.set(origin, entry));
    if (list === 'transcripts' || list === 'exhibits') fileOriginsById.set(recordId, origins);
  }
  const getOrigins = (recordId: string): readonly string[] => fileOriginsById.get(recordId) ?? [];
  const findLocalEntry = (origins: readonly string[]): Entry | undefined =>
    origins.map((origin) => localEntryByOrigin.get(origin)).find(Boolean);

  const { transcripts, exhibits } = local.contents;
  const transcriptMatches = await matchTranscripts(
    data,
    incoming.texts,
    transcripts,
    getOrigins,
    signal,
  );
  const localIdByFileId = await matchExhibits(data, incoming, exhibits, getOrigins, signal);
  const omittedIds = new Set<unknown>();
  for (const [id, match] of transcriptMatches) {
    if (match.kind === 'otherVersion') omittedIds.add(id);
    else if (match.kind !== 'absent') localIdByFileId.set(id, match.transcript.id);
  }

  const addedFileIds = new Set<string>();
  /** Gives a transcript or exhibit the origins of its match, and none of another local record. */
  function mapFileEntry({ version, ...entry }: Entry): Entry {
    const { recordId } = version;
    const localId = localIdByFileId.get(recordId);
    if (localId === undefined && !omittedIds.has(recordId)) {
      (incoming.isReview ? omittedIds : addedFileIds).add(recordId);
    }
    const unknownOrigins = version.origins.filter((origin) => !localEntryByOrigin.has(origin));
    const origins = mergeVersions(getOrigins(localId ?? ''), unknownOrigins);
    return {
      ...entry,
      version: { ...version, origins: origins.length > 0 ? origins : [`/${recordId}`] },
    };
  }

  const movedRanges: MovedRange[] = [];
  const skippedIds = new Set<unknown>();
  const getTarget = createTargetLookup(indexRecords(incoming.records));
  /** Adds an entry on another version of its text to `movedRanges`, `skippedIds` or `omittedIds`. */
  function mapRangeEntry(entry: Entry, values: Values): Entry {
    const { list, recordId, origins, fields } = entry.version;
    const transcriptMatch = transcriptMatches.get(values.transcriptId as string);
    const localEntry = findLocalEntry(origins);
    const localTranscriptId = localEntry?.values?.transcriptId;
    // Merging with a `localEntry` of another transcript would put one transcript's range on the other.
    if (
      localTranscriptId &&
      localTranscriptId !== localIdByFileId.get(values.transcriptId as string)
    ) {
      omittedIds.add(recordId);
      return entry;
    }
    if (transcriptMatch?.kind !== 'aligned') return entry;

    const type = getRecordType(list);
    const isSeen = (field: string): boolean =>
      includesVersion(localEntry?.version.fields[field], fields[field]);
    if (localTranscriptId && isSeen('range'))
      return { ...entry, values: { ...values, range: localEntry?.values?.range } };
    if (
      type.isDerived?.(values) ||
      (localEntry && !localEntry.values && Object.keys(fields).every(isSeen))
    ) {
      skippedIds.add(recordId);
      return entry;
    }
    const record = {
      table: type.table as RangeTable,
      id: recordId,
      range: values.range as LineRange,
      name: type.getLabel(values, getTarget),
      note: type.getText?.(values) ?? null,
      color: null,
      isTrialDesignation: false,
      requiredText: type.getRequiredText?.(values),
    };
    const match = matchRecordRange(transcriptMatch.alignment, record, transcriptMatch.pages);
    movedRanges.push({ record, match, transcriptMatch });
    return entry;
  }

  const recordingIds = listMergeableRecordings(incoming, local.contents, transcriptMatches);
  const mappedEntries: Entry[] = [];
  await forEachInBatches(entries, ROW_BATCH_SIZE, createYieldPoint(signal), (entry) => {
    const { list, recordId, transcriptId } = entry.version;
    const { hasFile, fields, isPartOfRecording } = getRecordType(list);
    if (isPartOfRecording && !recordingIds.has(transcriptId)) omittedIds.add(recordId);
    let { values } = entry;
    if (values && 'caseId' in fields) values = { ...values, caseId };
    if (hasFile) mappedEntries.push(mapFileEntry({ ...entry, values }));
    else if (values && !isEmptyValue(values.range))
      mappedEntries.push(mapRangeEntry(entry, values));
    else mappedEntries.push({ ...entry, values });
  });
  const { kept, omitted } = omitDependents(mappedEntries, omittedIds);

  const localRevisionIds = new Set(
    local.history.revisions.filter(({ isLocal }) => isLocal).map(({ id }) => id),
  );
  function hasUnseenEdits({ version: { origins, fields } }: Entry): boolean {
    const localEntry = findLocalEntry(origins);
    return Object.entries(fields).some(([field, version = []]) =>
      version.some(
        (editId) =>
          !localRevisionIds.has(getRevisionId(editId)) &&
          !localEntry?.version.fields[field]?.includes(editId),
      ),
    );
  }

  const history = mergeHistories(local.history, incoming.history);
  return {
    caseId,
    incoming,
    local,
    history,
    getAuthor: createAuthorLookup(history.revisions, ownName),
    transcriptMatches,
    addedFileIds,
    localEntries,
    incomingEntries: omitDependents(kept, skippedIds).kept,
    movedRanges: movedRanges.filter(({ record }) => !omittedIds.has(record.id)),
    omittedEntries: omitted.filter(hasUnseenEdits),
  };
}

/** Returns the merged case for `decisions`, without storing it. */
export function computeMerge(
  plan: MergePlan,
  { choices, resolutions }: MergeDecisions = DEFAULT_DECISIONS,
  signal?: AbortSignal,
): Promise<MergeResult> {
  const omittedIds = new Set<unknown>();
  const rangeById = new Map<string, LineRange>();
  for (const movedRange of plan.movedRanges) {
    const outcome = getOutcome(movedRange, resolutions);
    if (outcome === null || outcome === 'delete') omittedIds.add(movedRange.record.id);
    else rangeById.set(movedRange.record.id, outcome);
  }
  const incomingEntries = omitDependents(plan.incomingEntries, omittedIds).kept.map((entry) => {
    const range = rangeById.get(entry.version.recordId);
    return range ? { ...entry, values: { ...entry.values, range } } : entry;
  });
  return mergeRecords({
    entries: [...plan.localEntries, ...incomingEntries],
    revisionId: plan.local.revisionId,
    choices,
    isSameAuthor: (editId, otherId) => plan.getAuthor(editId) === plan.getAuthor(otherId),
    yieldIfDue: createYieldPoint(signal),
  });
}
