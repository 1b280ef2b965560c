import { compact, isEqual } from 'es-toolkit';
import type { Ruling, TrialSet } from '@/data/core/entities';
import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import type { RestrictionLevel } from '@/data/core/transcriptText';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import type { ListName } from '@/features/case-package/manifestSchema';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { formatRuling } from '@/features/trial-designations/trialRecord';
import { t } from '@/i18n';
import type { Author } from './authors';
import type { Conflict } from './mergeFields';
import type { MergeResult } from './mergeRecords';
import { createTargetLookup, type MergePlan } from './planMerge';
import type { GetTarget, Values } from './recordType';
import { getRecordType, indexRecords } from './recordTypes';
import { EXISTENCE, isEmptyValue } from './versions';

const SECTION_ORDER = [
  'annotations',
  'changed',
  'deleted',
  'issueCodes',
  'files',
  'other',
  'omitted',
] as const;
export type SectionKind = (typeof SECTION_ORDER)[number];

export interface RecordChange {
  list: ListName;
  values: Values;
  /** For a changed record: its stored values, and the fields that differ. */
  before?: Values;
  fields?: string[];
  author: Author;
}

export interface ChangeSection {
  kind: SectionKind;
  /** Deletions have a section for each author. */
  author: Author | null;
  changes: RecordChange[];
}

export interface MergeSummary {
  sections: ChangeSection[];
  /** The records that the merge adds, changes, deletes or asks about. */
  changeCount: number;
  getTarget: GetTarget;
}

const SECTION_BY_ADDED_LIST: Partial<Record<ListName, SectionKind>> = {
  designations: 'annotations',
  markups: 'annotations',
  issueCodes: 'issueCodes',
  transcripts: 'files',
  exhibits: 'files',
};

/** Sorts what `result` does to the case into the sections of the preview. */
export async function summarizeMerge(plan: MergePlan, result: MergeResult): Promise<MergeSummary> {
  const sectionByKey = new Map<string, ChangeSection>();
  function addChange(kind: SectionKind, change: RecordChange): void {
    const author = kind === 'deleted' ? change.author : null;
    const key = `${kind} ${author?.key}`;
    const section = sectionByKey.get(key) ?? { kind, author, changes: [] };
    section.changes.push(change);
    sectionByKey.set(key, section);
  }

  const conflictIds = new Set(result.conflicts.map(({ id }) => id.split(' ')[0]));
  const lastValuesById = new Map<string, Values>();
  let changeCount = result.conflicts.length;
  await forEachInBatches(result.groups, ROW_BATCH_SIZE, createYieldPoint(), (group) => {
    const { id, type, entries, live, origins, deletedFields, lastValues } = group;
    const { list } = type;
    if (lastValues) lastValuesById.set(id, live?.values ?? lastValues);
    const [first] = entries;
    const before = first?.isLocal ? first.values : null;
    // A second record from "Keep both" has no entries, and is shown as its conflict.
    if (!first || group.isRedundant || before === (live?.values ?? null)) return;

    if (before && live) {
      const fields = type.mergedFields
        .map(([field]) => field)
        .filter((field) => !isEqual(before[field], live.values[field]))
        .filter(
          (field) =>
            !conflictIds.has(id) ||
            !result.conflicts.some((item) => item.id.startsWith(`${id} ${field} `)),
        );
      if (fields.length === 0) return;
      const author = plan.getAuthor(live.fields[fields[0] ?? '']?.[0]);
      addChange('changed', { list, values: live.values, before, fields, author });
    } else if (conflictIds.has(id) && deletedFields) {
      return;
    } else if (live) {
      if (type.existsOnlyIfUsed || type.isDerived?.(live.values)) return;
      addChange(SECTION_BY_ADDED_LIST[list] ?? 'other', {
        list,
        values: live.values,
        author: plan.getAuthor(origins[0]),
      });
    } else if (before) {
      addChange('deleted', {
        list,
        values: before,
        author: plan.getAuthor(deletedFields?.[EXISTENCE]?.[0]),
      });
    }
    changeCount += 1;
  });

  for (const { values, version } of plan.omittedEntries) {
    const { hasFile, isDerived } = getRecordType(version.list);
    if (!values || version.list === 'transcripts' || (!hasFile && isDerived?.(values))) continue;
    addChange('omitted', {
      list: version.list,
      values,
      author: plan.getAuthor(version.origins[0]),
    });
  }
  const sections = SECTION_ORDER.flatMap((kind) =>
    [...sectionByKey.values()].filter((item) => item.kind === kind),
  );
  const getTarget = createTargetLookup(
    lastValuesById,
    indexRecords(plan.local.contents),
    indexRecords(plan.incoming.records),
  );
  return { sections, changeCount, getTarget };
}

/** Translates a key that is built from a list or field name. recordTypes.test.ts checks the fields. */
function translateKey(key: string): string {
  return t(`merging.${key}` as 'merging.title', { defaultValue: '' });
}

export function formatFieldName(field: string): string {
  return translateKey(`fields.${field}`);
}

export function formatFieldValue(
  list: ListName,
  field: string,
  value: unknown,
  getTarget: GetTarget,
): string {
  if (typeof value === 'boolean') return t(value ? 'merging.values.yes' : 'merging.values.no');
  if (isEmptyValue(value)) return t('merging.values.none');
  const rule = getRecordType(list).fields[field];
  const target = rule === 'fixed' ? undefined : rule?.target;
  if (target) {
    const formatTarget = (id: unknown): string => {
      const values = getTarget(target, id as string) as unknown as Values;
      const label = getRecordType(target).getLabel(values, getTarget);
      return values.range ? `${label} ${formatCitation(values.range as LineRange)}` : label;
    };
    return [value].flat().map(formatTarget).join('; ');
  }
  if (field === 'range') return formatCitation(value as LineRange);
  if (field === 'times') return String((value as unknown[]).length);
  if (field === 'ruling') return formatRuling(value as Ruling);
  if (field === 'level') return t(`testimony.levels.${value as RestrictionLevel}`);
  if (field === 'trialSet') return (value as TrialSet).partyName;
  return [value].flat().join('; ');
}

export interface RecordDescription {
  title: string;
  /** Such as `J. Doe 22:1–22:8`, or the kind of record. */
  location: string;
  color: string | null;
}

export function describeRecord(
  list: ListName,
  values: Values,
  getTarget: GetTarget,
): RecordDescription {
  const { transcriptId, issueCodeId, range, color } = values as Partial<
    Record<'transcriptId' | 'issueCodeId' | 'color', string | null> & { range: LineRange | null }
  >;
  const deponent = transcriptId && getTarget('transcripts', transcriptId).deponent;
  const citation = compact([deponent, range && formatCitation(range)]).join(' ');
  return {
    title: getRecordType(list).getLabel(values, getTarget),
    location: compact([translateKey(`lists.${list}`), citation]).join(' · '),
    color: issueCodeId ? getTarget('issueCodes', issueCodeId).color : (color ?? null),
  };
}

/** Returns a line for each changed field, or else the record's text. */
export function describeChange(
  { list, values, before, fields }: RecordChange,
  getTarget: GetTarget,
): string[] {
  if (!before || !fields) return compact([getRecordType(list).getText?.(values)]);
  return fields.map((field) =>
    field === 'sortKey'
      ? t('merging.values.moved')
      : t('merging.values.change', {
          field: formatFieldName(field),
          before: formatFieldValue(list, field, before[field], getTarget),
          after: formatFieldValue(list, field, values[field], getTarget),
        }),
  );
}

export function getConflictText({ list, record }: Conflict): string | null {
  return getRecordType(list).getText?.(record) ?? null;
}

/** Returns a message for each incoming transcript whose records are omitted, with the reason. */
export function listOmissionReasons({
  incoming,
  transcriptMatches,
  addedFileIds,
}: MergePlan): string[] {
  return incoming.records.transcripts.flatMap((transcript) => {
    const kind = transcriptMatches.get(transcript.id)?.kind;
    if (addedFileIds.has(transcript.id) || (kind !== 'absent' && kind !== 'otherVersion'))
      return [];
    return [t(`merging.omitted.${kind}`, { name: formatTranscriptLabel(transcript) })];
  });
}
