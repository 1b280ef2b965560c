import type { IssueCode, Transcript } from '@/data/core/entities';
import type { LineRange } from '@/data/ranges/lineRange';
import type {
  DesignationList,
  ListSection,
} from '@/features/trial-designations/list-parser/designationList';

/** What the user has decided about a parsed list. */
export interface ImportChoices {
  /** Null leaves the section out. A section without a key has not been assigned yet. */
  transcriptIdBySection: Record<number, string | null>;
  columnKeys: string[];
  /** The ranges that replace an entry. An empty array leaves the entry out. */
  rangesByEntry: Record<number, LineRange[]>;
}

function getDefaultColumnKeys({ columns }: DesignationList, issueCode: IssueCode): string[] {
  const hasCounterColumn = columns.some((column) => column.kind === 'counter');
  const kind = issueCode.trialSet?.kind === 'counter' && hasCounterColumn ? 'counter' : 'primary';
  return columns.filter((column) => column.kind === kind).map((column) => column.key);
}

/** Assigns only what the list makes certain. `transcripts` are those that accept `issueCode`. */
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
    return isOnlyChoice && !section.namesWitness ? transcripts[0]?.id : undefined;
  };
  const transcriptIdBySection: ImportChoices['transcriptIdBySection'] = {};
  for (const section of list.sections) {
    const transcriptId = getTranscriptId(section);
    if (transcriptId) transcriptIdBySection[section.id] = transcriptId;
  }
  return {
    transcriptIdBySection,
    columnKeys: getDefaultColumnKeys(list, issueCode),
    rangesByEntry: {},
  };
}
