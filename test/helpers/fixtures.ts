import { chunk } from 'es-toolkit';
import { insertIssueCodes } from '@/data/repositories/issueCodeRepository';
import { insertMarkups } from '@/data/repositories/markupRepository';
import { createDesignations } from '@/features/annotations/designationActions';
import { createErratum } from '@/features/testimony/erratumActions';
import { restrictTestimony } from '@/features/testimony/restrictionActions';
import { saveTranscript } from '@/features/transcripts/saveTranscript';

/** Parses `5:3` or `5:3-6:2`. */
export function parseRange(citation) {
  const [start, end = start] = citation.split(/[-–]/).map((position) => {
    const [page, line] = position.split(':').map(Number);
    return { page, line };
  });
  return { start, end };
}

/** Distributes line texts over pages of 25 lines. */
export function buildPagesFromTexts(texts, firstPage = 1) {
  return chunk(texts, 25).map((pageTexts, pageIndex) => ({
    page: firstPage + pageIndex,
    lines: pageTexts.map((text, lineIndex) => ({ line: lineIndex + 1, text, timestamp: null })),
    textBefore: null,
    textAfter: null,
  }));
}

/** Builds pages of alternating questions and answers; `textByPosition` overrides lines: `{ '5:3': '…' }`. */
export function buildPages({ pageCount = 3, firstPage = 1, textByPosition = {} } = {}) {
  const texts = Array.from({ length: pageCount * 25 }, (_, index) => {
    const page = firstPage + Math.floor(index / 25);
    const line = (index % 25) + 1;
    const defaultText =
      index % 2 === 0
        ? `Q.  What happened on day ${page}, hour ${line}?`
        : `A.  Nothing on day ${page}, hour ${line}.`;
    return textByPosition[`${page}:${line}`] ?? defaultText;
  });
  return buildPagesFromTexts(texts, firstPage);
}

/** Renders pages in the most common layout: a zero-padded page number above line 1. */
export function buildTranscriptText(pages) {
  const rows = pages.flatMap(({ page, lines }) => [
    String(page).padStart(4, '0'),
    ...lines.map(({ line, text }) => `${String(line).padStart(2)}   ${text}`.trimEnd()),
  ]);
  return `${rows.join('\n')}\n`;
}

export function addTranscript(
  data,
  caseId,
  { pages = buildPages(), sourceFileName = 'doe.txt', ...details } = {},
) {
  return saveTranscript(data, {
    caseId,
    details: {
      deponent: 'J. Doe',
      date: '2026-03-03',
      volume: null,
      proceeding: 'deposition',
      ...details,
    },
    sourceFileName,
    sourceBytes: new TextEncoder().encode(buildTranscriptText(pages)),
    pages,
  });
}

export async function addIssueCode(data, caseId, fields = {}) {
  const issueCode = {
    id: data.generateId(),
    caseId,
    transcriptId: null,
    name: 'Damages',
    color: '#E5484D',
    description: null,
    trialSet: null,
    ...fields,
  };
  await data.database.write((transaction) => insertIssueCodes(transaction, [issueCode]));
  return issueCode;
}

export async function addDesignation(data, transcriptId, issueCodeId, citation, fields = {}) {
  const draft = { transcriptId, issueCodeId, range: parseRange(citation), ...fields };
  const [designation] = await createDesignations(data, [draft]);
  return designation;
}

/** Restricts `citation`, or the whole transcript if it is null. */
export async function addRestriction(data, transcriptId, citation, level = 'confidential') {
  const ranges = citation && [parseRange(citation)];
  return (await restrictTestimony(data, transcriptId, level, ranges))[0];
}

export function addErratum(
  data,
  transcriptId,
  citation,
  originalText,
  correctedText,
  reason = null,
) {
  const range = parseRange(citation);
  return createErratum(data, transcriptId, { range, originalText, correctedText, reason });
}

export async function addMarkup(data, transcriptId, kind, citation, text = null) {
  const markup = {
    id: data.generateId(),
    transcriptId,
    kind,
    range: parseRange(citation),
    text,
    createdAt: new Date().toISOString(),
  };
  await data.database.write((transaction) => insertMarkups(transaction, [markup]));
  return markup;
}
