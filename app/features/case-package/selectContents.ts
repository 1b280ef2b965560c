import type { Designation } from '@/data/core/entities';
import type { CaseContents } from './caseContents';

export type Disclosure = 'everything' | 'withoutNotes';

/** Reuses a designation that has nothing to remove, as most of a large case's do. */
function redactDesignation(designation: Designation): Designation {
  const { note, flagged, objections, response, ruling, counterToId } = designation;
  const isPlain = !flagged && objections.length === 0;
  if (isPlain && (note ?? response ?? ruling ?? counterToId) === null) return designation;
  return {
    ...designation,
    note: null,
    flagged: false,
    // A code that was once a trial set leaves these on ordinary designations.
    objections: [],
    response: null,
    ruling: null,
    counterToId: null,
  };
}

/**
 * Removes notes, flags, code descriptions and reading positions. A trial set goes with all of its
 * designations, because the ranges alone show what a party means to offer at trial.
 */
function removeWorkProduct(contents: CaseContents): CaseContents {
  const issueCodes = contents.issueCodes.filter(({ trialSet }) => trialSet === null);
  const issueCodeIds = new Set(issueCodes.map(({ id }) => id));
  return {
    ...contents,
    transcripts: contents.transcripts.map((transcript) => ({
      ...transcript,
      lastPosition: null,
      lastReadAt: null,
    })),
    issueCodes: issueCodes.map((issueCode) => ({ ...issueCode, description: null })),
    designations: contents.designations
      .filter(({ issueCodeId }) => issueCodeIds.has(issueCodeId))
      .map(redactDesignation),
    markups: contents.markups
      .filter(({ kind }) => kind === 'highlight' || kind === 'underline')
      .map((markup) => ({ ...markup, text: null })),
  };
}

/** Folders and case-wide exhibits are left out, since they can tell of other witnesses. */
function narrowToTranscript(contents: CaseContents, transcriptId: string): CaseContents {
  const isOwn = (record: { transcriptId: string | null }): boolean =>
    record.transcriptId === transcriptId;
  const designations = contents.designations.filter(isOwn);
  const designationIds = new Set<string | null>(designations.map(({ id }) => id));
  const issueCodeIds = new Set(designations.map(({ issueCodeId }) => issueCodeId));
  return {
    caseName: contents.caseName,
    transcripts: contents.transcripts.filter(({ id }) => id === transcriptId),
    folders: [],
    folderItems: [],
    issueCodes: contents.issueCodes.filter(({ id }) => issueCodeIds.has(id)),
    designations: designations.map((designation) =>
      designation.counterToId === null || designationIds.has(designation.counterToId)
        ? designation
        : { ...designation, counterToId: null },
    ),
    markups: contents.markups.filter(isOwn),
    exhibits: contents.exhibits.filter(isOwn),
  };
}

/** Returns what a package may hold. A null `transcriptId` selects the whole case. */
export function selectContents(
  contents: CaseContents,
  transcriptId: string | null,
  disclosure: Disclosure,
): CaseContents {
  const scopedContents =
    transcriptId === null ? contents : narrowToTranscript(contents, transcriptId);
  return disclosure === 'everything' ? scopedContents : removeWorkProduct(scopedContents);
}
