import type { IssueCode, Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import type {
  DesignationList,
  ListEntry,
  ListSection,
} from '@/features/trial-designations/list-parser/designationList';

/** What the user has decided about a parsed list. */
export interface ImportChoices {
  /** Null leaves the section out. A section without a key has not been assigned yet. */
  transcriptIdBySection: Record<number, string | null>;
  /** Replaces the transcript of the entry's section. */
  transcriptIdByEntry: Record<number, string>;
  /** The range columns and the objection columns to import. */
  columnKeys: string[];
  /** The parties whose entries to import. It applies only if the list has several. */
  parties: string[];
  /** The ranges that replace an entry. An empty array leaves the entry out. */
  rangesByEntry: Record<number, LineRange[]>;
}

export interface ListParty {
  /** Empty for the entries that name no party. */
  name: string;
  entryCount: number;
}

export function isInColumns({ columnKey }: ListEntry, columnKeys: readonly string[]): boolean {
  return columnKey === null || columnKeys.includes(columnKey);
}

/** Lists the parties of the entries in `columnKeys`, or none if there are fewer than two. */
export function listParties(list: DesignationList, columnKeys: readonly string[]): ListParty[] {
  const countByName = new Map<string, number>();
  for (const entry of list.sections.flatMap(({ entries }) => entries)) {
    if (entry.party === null || !isInColumns(entry, columnKeys)) continue;
    countByName.set(entry.party, (countByName.get(entry.party) ?? 0) + 1);
  }
  const parties = [...countByName].map(([name, entryCount]) => ({ name, entryCount }));
  return parties.length > 1 ? parties : [];
}

/** Lists the range columns, and the objection columns that object to an entry in `columnKeys`. */
export function listSelectableColumns(
  list: DesignationList,
  columnKeys: readonly string[],
): DesignationList['columns'] {
  const selectedEntries = list.sections
    .flatMap(({ entries }) => entries)
    .filter((entry) => isInColumns(entry, columnKeys));
  return list.columns.filter(
    ({ key, kind }) =>
      (kind !== 'objection' && kind !== 'unclearObjection') ||
      selectedEntries.some(({ objectionsByColumn }) => objectionsByColumn[key]?.length),
  );
}

function getDefaultColumnKeys({ columns }: DesignationList, { trialSet }: IssueCode): string[] {
  const hasCounterColumn = columns.some((column) => column.kind === 'counter');
  const rangeKind = trialSet?.kind === 'counter' && hasCounterColumn ? 'counter' : 'primary';
  // Only the designations of a trial set show objections.
  return columns
    .filter(({ kind }) => kind === rangeKind || (kind === 'objection' && trialSet !== null))
    .map(({ key }) => key);
}

/** Assigns only unambiguous transcripts and parties. `transcripts` are those that accept `issueCode`. */
export function createDefaultChoices(
  list: DesignationList,
  issueCode: IssueCode,
  transcripts: readonly Transcript[],
): ImportChoices {
  const getTranscriptId = (section: ListSection): string | undefined => {
    if (section.matchedTranscriptId) {
      return transcripts.find(({ id }) => id === section.matchedTranscriptId)?.id;
    }
    const isOnlyChoice = list.sections.length === 1 && transcripts.length === 1;
    return isOnlyChoice && !section.mayNameTranscript ? transcripts[0]?.id : undefined;
  };
  const transcriptIdBySection: ImportChoices['transcriptIdBySection'] = {};
  for (const section of list.sections) {
    const transcriptId = getTranscriptId(section);
    if (transcriptId) transcriptIdBySection[section.id] = transcriptId;
  }
  const columnKeys = getDefaultColumnKeys(list, issueCode);
  const ownPartyName = issueCode.trialSet?.partyName.toLowerCase();
  const parties = listParties(list, columnKeys)
    .map(({ name }) => name)
    .filter((name) => name.toLowerCase() === ownPartyName);
  return { transcriptIdBySection, transcriptIdByEntry: {}, columnKeys, parties, rangesByEntry: {} };
}
