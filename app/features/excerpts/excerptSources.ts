import { groupBy } from 'es-toolkit';
import type { Transcript } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { hasRange, type PageNumbering } from '@/data/ranges/pageNumbering';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import { listTouchedPages } from '@/features/reports/marked-transcript/markedTranscript';
import {
  cutSustainedLines,
  type OfferedRange,
} from '@/features/trial-designations/admittedTestimony';
import { t } from '@/i18n';
import { findCaption, findCertificate, listSheets, type PaperSheet } from './sheets';

export interface ExcerptCitation {
  transcriptId: string;
  range: LineRange;
  /** Present for a designation of a trial set. */
  offer?: Omit<OfferedRange, 'range'>;
}

/** What an excerpt of one transcript has besides its cited pages. */
export interface ExcerptParts {
  /** Such as `Exhibit B`. Empty for no slip sheet. */
  slipSheetText: string;
  captionSheetIds: string[];
  certificateSheetIds: string[];
}

export interface ExcerptSource {
  transcript: Transcript;
  numbering: PageNumbering[];
  citations: ExcerptCitation[];
  /** `citations` without the lines that have a sustained objection in any set, or null if none has. */
  admittedCitations: ExcerptCitation[] | null;
  /** The sheets from which the user chooses the caption, and the certificate. */
  firstSheets: PaperSheet[];
  lastSheets: PaperSheet[];
  proposedParts: ExcerptParts;
}

export interface ExcerptSources {
  /** One for each cited transcript, in report order. */
  sources: ExcerptSource[];
  /** The citations whose transcript or lines do not exist. */
  missingCount: number;
}

export interface WitnessCitations {
  id: string;
  name: string;
  citations: ExcerptCitation[];
}

// Appearances and an index follow the caption. Errata sheets and exhibit lists can follow the
// certificate.
const FIRST_PAGE_COUNT = 5;
const LAST_PAGE_COUNT = 15;

async function loadSource(
  sql: SqlReader,
  transcript: Transcript,
  citations: readonly ExcerptCitation[],
): Promise<ExcerptSource> {
  const numbering = await getNumbering(sql, transcript.id);
  async function loadSheets(pages: readonly PageNumbering[]): Promise<PaperSheet[]> {
    return (await getPages(sql, transcript.id, pages[0]?.page, pages.at(-1)?.page)).flatMap(
      listSheets,
    );
  }
  const firstSheets = await loadSheets(numbering.slice(0, FIRST_PAGE_COUNT));
  const lastSheets = await loadSheets(numbering.slice(-LAST_PAGE_COUNT));
  const validCitations = citations.filter(({ range }) => hasRange(numbering, range));
  const offeredRanges = validCitations.flatMap(({ range, offer }) =>
    offer ? { range, ...offer } : [],
  );
  const { ranges, sustainedCount } = await cutSustainedLines(sql, transcript.id, offeredRanges);
  const letter = transcript.briefExhibit;
  return {
    transcript,
    numbering,
    citations: validCitations,
    admittedCitations:
      sustainedCount > 0 ? ranges.map((range) => ({ transcriptId: transcript.id, range })) : null,
    firstSheets,
    lastSheets,
    proposedParts: {
      slipSheetText: letter ? t('excerpts.exhibit', { letter }) : '',
      captionSheetIds: findCaption(firstSheets).map(({ id }) => id),
      certificateSheetIds: findCertificate(lastSheets).map(({ id }) => id),
    },
  };
}

export async function loadExcerptSources(
  sql: SqlReader,
  caseId: string,
  citations: readonly ExcerptCitation[],
): Promise<ExcerptSources> {
  const yieldIfDue = createYieldPoint();
  const citationsByTranscriptId = groupBy(citations, ({ transcriptId }) => transcriptId);
  const sources: ExcerptSource[] = [];
  let missingCount = citations.length;
  for (const transcript of await listTranscripts(sql, caseId)) {
    const transcriptCitations = citationsByTranscriptId[transcript.id];
    const source = transcriptCitations && (await loadSource(sql, transcript, transcriptCitations));
    if (!source || source.citations.length === 0) continue;
    sources.push(source);
    missingCount -= source.citations.length;
    await yieldIfDue();
  }
  return { sources, missingCount };
}

/** In a day in court, lines outside any known witness's examination are grouped under the day's name. */
function findWitness(
  transcript: Transcript,
  range: LineRange,
): Omit<WitnessCitations, 'citations'> {
  const examination = transcript.examinations.find(
    (candidate) => candidate.witnessId !== null && hasOverlap(candidate.range, range),
  );
  return {
    id: transcript.witnessId ?? examination?.witnessId ?? transcript.id,
    name: examination?.witnessName ?? transcript.deponent,
  };
}

/** Returns the witnesses in name order. */
export function groupCitationsByWitness(
  sources: readonly Pick<ExcerptSource, 'transcript' | 'citations'>[],
): WitnessCitations[] {
  const witnessById = new Map<string, WitnessCitations>();
  for (const { transcript, citations } of sources) {
    for (const citation of citations) {
      const { id, name } = findWitness(transcript, citation.range);
      const witness = witnessById.get(id) ?? { id, name, citations: [] };
      witness.citations.push(citation);
      witnessById.set(id, witness);
    }
  }
  return [...witnessById.values()].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the cited pages with `contextPageCount` more on each side, where the transcript has them. */
export function listExcerptPages(
  numbering: readonly PageNumbering[],
  ranges: readonly LineRange[],
  contextPageCount: number,
): number[] {
  const citedPages = new Set(listTouchedPages(numbering, ranges));
  const pages = numbering.map(({ page }) => page);
  return pages.filter((_, index) =>
    pages
      .slice(Math.max(0, index - contextPageCount), index + contextPageCount + 1)
      .some((page) => citedPages.has(page)),
  );
}
