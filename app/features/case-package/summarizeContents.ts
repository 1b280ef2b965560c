import { sumBy } from 'es-toolkit';
import { combineDesignations } from '@/data/core/combineDesignations';
import type { CaseContents } from './caseContents';
import type { Manifest } from './manifestSchema';

export interface ContentsSummary {
  transcriptCount: number;
  pageCount: number;
  exhibitCount: number;
  folderCount: number;
  issueCodeCount: number;
  designationCount: number;
  highlightCount: number;
  noteCount: number;
  flagCount: number;
  descriptionCount: number;
  trialSetCount: number;
  objectionCount: number;
  outlineCount: number;
}

/** `highlightCount` includes underlines. Notes and flags include those on designations. */
export function summarizeContents(contents: CaseContents | Manifest): ContentsSummary {
  const { transcripts, issueCodes, markups } = contents;
  // A package can hold identical designations, which its import combines.
  const designations = combineDesignations<Manifest['designations'][number]>(contents.designations);
  const summary: ContentsSummary = {
    transcriptCount: transcripts.length,
    pageCount: sumBy<{ pageCount: number }>(transcripts, ({ pageCount }) => pageCount),
    exhibitCount: contents.exhibits.length,
    folderCount: contents.folders.length,
    issueCodeCount: issueCodes.length,
    designationCount: designations.length,
    highlightCount: 0,
    noteCount: 0,
    flagCount: 0,
    descriptionCount: issueCodes.filter(({ description }) => description).length,
    trialSetCount: issueCodes.filter(({ trialSet }) => trialSet).length,
    objectionCount: 0,
    outlineCount: contents.outlines.length,
  };
  for (const { note, flagged, objections, response, ruling } of designations) {
    if (note) summary.noteCount += 1;
    if (flagged) summary.flagCount += 1;
    // A response or a ruling counts as one objection, even if the objection itself was deleted.
    summary.objectionCount += objections.length || Number(Boolean(response ?? ruling));
  }
  for (const { kind, text } of markups) {
    if (kind === 'note' || text) summary.noteCount += 1;
    if (kind === 'flag') summary.flagCount += 1;
    if (kind === 'highlight' || kind === 'underline') summary.highlightCount += 1;
  }
  return summary;
}
