import { maxBy } from 'es-toolkit';
import type { Case, Folder, FolderItem, Transcript, Witness } from '@/data/core/entities';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import type { SqlReader } from '@/data/database/Database';
import { countCaseFiles, getCase } from '@/data/repositories/caseRepository';
import { countDesignations } from '@/data/repositories/designationRepository';
import { listFolderItems, listFolders } from '@/data/repositories/folderRepository';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { listLabeledIssueCodes } from '@/features/issue-codes/issueCodeScopes';
import { listOutlines } from '@/data/repositories/outlineRepository';
import { listReplacedTranscriptIds } from '@/data/repositories/replacedVersionRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { countExaminedDesignations, listWitnesses } from '@/data/repositories/witnessRepository';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';

export interface ReadingProgress {
  transcript: Transcript;
  position: LinePosition;
  excerpt: string;
}

export interface IssueShare {
  color: string;
  designationCount: number;
}

export interface CaseOverview {
  case: Case;
  transcripts: Transcript[];
  witnesses: Witness[];
  /** The transcripts that have an earlier version. */
  replacedTranscriptIds: string[];
  folders: Folder[];
  folderItems: FolderItem[];
  /** The most used first. */
  issueCodes: IssueCodeWithUsage[];
  /** The designations by issue, in the order of `issueCodes`. The keys come from getShareKey. */
  issueSharesByKey: ReadonlyMap<string, IssueShare[]>;
  exhibitCount: number;
  outlineCount: number;
  reportCount: number;
  readingProgress: ReadingProgress | null;
}

async function loadReadingProgress(
  sql: SqlReader,
  transcripts: readonly Transcript[],
): Promise<ReadingProgress | null> {
  const transcript = maxBy(transcripts, ({ lastReadAt }) =>
    lastReadAt ? Date.parse(lastReadAt) : 0,
  );
  const position = transcript?.lastPosition;
  if (!transcript || !position) return null;
  const excerpt = await loadExcerpt(sql, transcript.id, createLineRange(position));
  return { transcript, position, excerpt };
}

/** Identifies a transcript or, with `witnessId`, that witness's part of a day in court. */
export function getShareKey(transcriptId: string, witnessId?: string): string {
  return witnessId === undefined ? transcriptId : `${transcriptId}/${witnessId}`;
}

async function loadIssueShares(
  sql: SqlReader,
  caseId: string,
  issueCodes: readonly IssueCodeWithUsage[],
): Promise<Map<string, IssueShare[]>> {
  const indexById = new Map(issueCodes.map(({ id }, index) => [id, index]));
  const counts = [
    ...(await countDesignations(sql, caseId)).map((count) => ({ ...count, witnessId: undefined })),
    ...(await countExaminedDesignations(sql, caseId)),
  ]
    .map((count) => ({ ...count, codeIndex: indexById.get(count.issueCodeId) ?? -1 }))
    .sort((first, second) => first.codeIndex - second.codeIndex);
  const sharesByKey = new Map<string, IssueShare[]>();
  for (const { transcriptId, witnessId, codeIndex, designationCount } of counts) {
    const key = getShareKey(transcriptId, witnessId);
    const issueCode = issueCodes[codeIndex];
    const shares = sharesByKey.get(key) ?? [];
    if (issueCode) shares.push({ color: issueCode.color, designationCount });
    sharesByKey.set(key, shares);
  }
  return sharesByKey;
}

export async function loadCaseOverview(sql: SqlReader, caseId: string): Promise<CaseOverview> {
  const transcripts = await listTranscripts(sql, caseId);
  const issueCodes = (await listLabeledIssueCodes(sql, caseId)).sort(
    (first, second) => second.usageCount - first.usageCount,
  );
  return {
    case: await getCase(sql, caseId),
    transcripts,
    witnesses: await listWitnesses(sql, caseId),
    replacedTranscriptIds: await listReplacedTranscriptIds(sql, caseId),
    folders: await listFolders(sql, caseId),
    folderItems: await listFolderItems(sql, caseId),
    issueCodes,
    issueSharesByKey: await loadIssueShares(sql, caseId, issueCodes),
    outlineCount: (await listOutlines(sql, caseId)).length,
    ...(await countCaseFiles(sql, caseId)),
    readingProgress: await loadReadingProgress(sql, transcripts),
  };
}
