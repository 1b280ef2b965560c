import {
  discloseDesignations,
  discloseExhibits,
  discloseFolders,
  discloseIssueCodes,
  discloseMarkups,
  discloseTranscripts,
  type Audience,
} from '@/features/outputs/audiences';
import type { CaseContents } from './caseContents';

export type PackageAudience = Extract<Audience, 'team' | 'expert'>;

export interface PackageSelection {
  audience: PackageAudience;
  /** Null for the whole case. */
  transcriptId: string | null;
  /** Case-wide exhibits to add to a package of one transcript. */
  addedExhibitIds?: readonly string[];
  excludedExhibitIds?: ReadonlySet<string>;
  /** These codes are left out together with their designations. */
  excludedIssueCodeIds?: ReadonlySet<string>;
}

/** Folders and other case-wide exhibits are left out, since they can identify other witnesses. */
function narrowToTranscript(
  contents: CaseContents,
  transcriptId: string,
  addedExhibitIds: readonly string[],
): CaseContents {
  const isOwn = (record: { transcriptId: string | null }): boolean =>
    record.transcriptId === transcriptId;
  const designations = contents.designations.filter(isOwn);
  const designationIds = new Set(designations.map(({ id }) => id));
  const issueCodeIds = new Set(designations.map(({ issueCodeId }) => issueCodeId));
  return {
    caseName: contents.caseName,
    transcripts: contents.transcripts.filter(({ id }) => id === transcriptId),
    folders: [],
    folderItems: [],
    issueCodes: contents.issueCodes.filter(({ id }) => issueCodeIds.has(id)),
    designations: designations.map((designation) =>
      designation.answeredIds.every((id) => designationIds.has(id))
        ? designation
        : {
            ...designation,
            answeredIds: designation.answeredIds.filter((id) => designationIds.has(id)),
          },
    ),
    markups: contents.markups.filter(isOwn),
    exhibits: contents.exhibits.filter(
      (exhibit) =>
        isOwn(exhibit) || (exhibit.transcriptId === null && addedExhibitIds.includes(exhibit.id)),
    ),
  };
}

/** Returns what a package holds. It names each list, so that an unclassified one is a type error. */
export function selectContents(
  allContents: CaseContents,
  selection: PackageSelection,
): CaseContents {
  const { audience, transcriptId, addedExhibitIds = [] } = selection;
  const contents =
    transcriptId === null
      ? allContents
      : narrowToTranscript(allContents, transcriptId, addedExhibitIds);
  const issueCodes = discloseIssueCodes(contents.issueCodes, audience).filter(
    ({ id }) => !selection.excludedIssueCodeIds?.has(id),
  );
  const folders = discloseFolders(contents.folders, audience);
  const folderIds = new Set(folders.map(({ id }) => id));
  return {
    caseName: contents.caseName,
    transcripts: discloseTranscripts(contents.transcripts, audience),
    folders,
    folderItems: contents.folderItems.filter(({ folderId }) => folderIds.has(folderId)),
    issueCodes,
    designations: discloseDesignations(contents.designations, issueCodes, audience),
    markups: discloseMarkups(contents.markups, audience),
    exhibits: discloseExhibits(contents.exhibits, audience).filter(
      ({ id }) => !selection.excludedExhibitIds?.has(id),
    ),
  };
}
