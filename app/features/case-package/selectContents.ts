import {
  discloseDesignations,
  discloseErrata,
  discloseExaminations,
  discloseExhibits,
  discloseFolders,
  discloseIssueCodes,
  discloseLineTimes,
  discloseMarkups,
  discloseMediaFiles,
  discloseOutlineRecords,
  discloseRestrictions,
  discloseTranscripts,
  discloseWitnesses,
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
  /** These transcripts are left out together with everything that belongs to them. */
  excludedTranscriptIds?: ReadonlySet<string>;
  excludedExhibitIds?: ReadonlySet<string>;
  /** These codes are left out together with their designations. */
  excludedIssueCodeIds?: ReadonlySet<string>;
}

/** Keeps the records of `transcriptIds`, and those that belong to the whole case. */
function narrowToTranscripts(
  contents: CaseContents,
  transcriptIds: ReadonlySet<string>,
): CaseContents {
  const isKept = ({ transcriptId }: { transcriptId: string | null }): boolean =>
    transcriptId === null || transcriptIds.has(transcriptId);
  const designations = contents.designations.filter(isKept);
  const designationIds = new Set(designations.map(({ id }) => id));
  // An item's text can repeat the testimony that it cites, so it is left out with the transcript.
  const omittedItemIds = new Set(
    contents.outlineCitations.filter((citation) => !isKept(citation)).map(({ itemId }) => itemId),
  );
  return {
    caseName: contents.caseName,
    caseNumber: contents.caseNumber,
    witnesses: contents.witnesses,
    examinations: contents.examinations.filter(isKept),
    transcripts: contents.transcripts.filter(({ id }) => transcriptIds.has(id)),
    folders: contents.folders,
    folderItems: contents.folderItems.filter(isKept),
    issueCodes: contents.issueCodes.filter(isKept),
    designations: designations.map((designation) =>
      designation.answeredIds.every((id) => designationIds.has(id))
        ? designation
        : {
            ...designation,
            answeredIds: designation.answeredIds.filter((id) => designationIds.has(id)),
          },
    ),
    markups: contents.markups.filter(isKept),
    restrictions: contents.restrictions.filter(isKept),
    errata: contents.errata.filter(isKept),
    mediaFiles: contents.mediaFiles.filter(isKept),
    lineTimes: contents.lineTimes.filter(isKept),
    exhibits: contents.exhibits.filter(isKept),
    outlines: contents.outlines,
    outlineItems: contents.outlineItems.filter(({ id }) => !omittedItemIds.has(id)),
    outlineCitations: contents.outlineCitations.filter(({ itemId }) => !omittedItemIds.has(itemId)),
  };
}

/** Folders, outlines and case-wide exhibits are left out, since they can identify other witnesses. */
function omitCaseWideRecords(
  contents: CaseContents,
  addedExhibitIds: readonly string[],
): CaseContents {
  const issueCodeIds = new Set(contents.designations.map(({ issueCodeId }) => issueCodeId));
  return {
    ...contents,
    folders: [],
    folderItems: [],
    outlines: [],
    outlineItems: [],
    outlineCitations: [],
    issueCodes: contents.issueCodes.filter(({ id }) => issueCodeIds.has(id)),
    exhibits: contents.exhibits.filter(
      ({ id, transcriptId }) => transcriptId !== null || addedExhibitIds.includes(id),
    ),
  };
}

/** Keeps the witnesses who testify in `contents`, and removes the others from `distinctIds`. */
function selectWitnesses({
  witnesses,
  transcripts,
  examinations,
}: CaseContents): CaseContents['witnesses'] {
  const ids = new Set([...transcripts, ...examinations].map(({ witnessId }) => witnessId));
  return witnesses
    .filter(({ id }) => ids.has(id))
    .map((witness) => ({
      ...witness,
      distinctIds: witness.distinctIds.filter((id) => ids.has(id)),
    }));
}

/** Returns what a package holds. It names each list, so that an unclassified one is a type error. */
export function selectContents(
  allContents: CaseContents,
  selection: PackageSelection,
): CaseContents {
  const { audience, transcriptId, addedExhibitIds = [] } = selection;
  const transcriptIds = allContents.transcripts
    .map(({ id }) => id)
    .filter((id) => id === (transcriptId ?? id) && !selection.excludedTranscriptIds?.has(id));
  const narrowedContents = narrowToTranscripts(allContents, new Set(transcriptIds));
  const contents =
    transcriptId === null
      ? narrowedContents
      : omitCaseWideRecords(narrowedContents, addedExhibitIds);
  const issueCodes = discloseIssueCodes(contents.issueCodes, audience).filter(
    ({ id }) => !selection.excludedIssueCodeIds?.has(id),
  );
  const folders = discloseFolders(contents.folders, audience);
  const exhibits = discloseExhibits(contents.exhibits, audience).filter(
    ({ id }) => !selection.excludedExhibitIds?.has(id),
  );
  const exhibitIds = new Set(exhibits.map(({ id }) => id));
  const folderIds = new Set(folders.map(({ id }) => id));
  return {
    caseName: contents.caseName,
    caseNumber: contents.caseNumber,
    witnesses: discloseWitnesses(selectWitnesses(contents), audience),
    examinations: discloseExaminations(contents.examinations, audience),
    transcripts: discloseTranscripts(contents.transcripts, audience),
    folders,
    folderItems: contents.folderItems.filter(({ folderId }) => folderIds.has(folderId)),
    issueCodes,
    designations: discloseDesignations(contents.designations, issueCodes, audience),
    markups: discloseMarkups(contents.markups, audience),
    restrictions: discloseRestrictions(contents.restrictions, audience),
    errata: discloseErrata(contents.errata, audience),
    mediaFiles: discloseMediaFiles(contents.mediaFiles, audience),
    lineTimes: discloseLineTimes(contents.lineTimes, audience),
    exhibits,
    outlines: discloseOutlineRecords(contents.outlines, audience),
    outlineItems: discloseOutlineRecords(contents.outlineItems, audience),
    outlineCitations: discloseOutlineRecords(contents.outlineCitations, audience).filter(
      ({ exhibitId }) => exhibitId === null || exhibitIds.has(exhibitId),
    ),
  };
}
