import { deburr } from 'es-toolkit';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange } from '@/data/ranges/lineRange';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { loadTestimonyStatus, type TestimonyStatus } from './TestimonyStatus';

/** Three consecutive words identify a passage even if each of them is common. */
const PHRASE_LENGTH = 3;
/** A shorter word in lower case, such as "the", discloses nothing by itself. */
const MIN_WORD_LENGTH = 4;

function splitIntoWords(text: string): string[] {
  return deburr(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the distinctive words among `words`, and the phrases that end on them, in lower case. */
function listTerms(words: readonly string[], precedingWords: readonly string[] = []): string[] {
  const allWords = [...precedingWords, ...words].map((word) => word.toLowerCase());
  return words.flatMap((word, index) => {
    const endIndex = precedingWords.length + index + 1;
    const isDistinctive = word.length >= MIN_WORD_LENGTH || /\d|\p{Lu}./u.test(word);
    return [
      ...(isDistinctive ? [word.toLowerCase()] : []),
      ...(endIndex >= PHRASE_LENGTH
        ? [allWords.slice(endIndex - PHRASE_LENGTH, endIndex).join(' ')]
        : []),
    ];
  });
}

/** Detects text outside the testimony, such as a note, that repeats restricted words. */
export class TextRedactor {
  private readonly restrictedTerms = new Set<string>();
  private readonly publicTerms = new Set<string>();
  private readonly transcriptIds = new Set<string>();

  /** Reads the transcripts of the case that have restricted testimony. */
  static async load(sql: SqlReader, caseId: string, signal?: AbortSignal): Promise<TextRedactor> {
    const redactor = new TextRedactor(createYieldPoint(signal));
    for (const { id, deponent } of await listTranscripts(sql, caseId)) {
      redactor.addText(deponent, false);
      const status = await loadTestimonyStatus(sql, id);
      if (status.legend) await redactor.addTranscript(sql, id, status);
    }
    return redactor;
  }

  private constructor(private readonly yieldIfDue: YieldPoint) {}

  /** A word or phrase that is also on an unrestricted line of an added transcript is public. */
  async addTranscript(
    sql: SqlReader,
    transcriptId: string,
    status: TestimonyStatus,
  ): Promise<void> {
    if (this.transcriptIds.has(transcriptId)) return;
    this.transcriptIds.add(transcriptId);
    let precedingWords: string[] = [];
    let wasRestricted = false;
    for (const { page, lines } of await getPages(sql, transcriptId)) {
      for (const { line, text } of lines) {
        const isRestricted = status.getLegend(createLineRange({ page, line })) !== null;
        if (isRestricted !== wasRestricted) precedingWords = [];
        precedingWords = this.addText(text, isRestricted, precedingWords);
        wasRestricted = isRestricted;
      }
      await this.yieldIfDue();
    }
    for (const { range, correctedText } of status.errata) {
      if (status.getLegend(range)) this.addText(correctedText, true);
    }
  }

  hasRestrictedWords(text: string): boolean {
    const words = splitIntoWords(text);
    return [...words.map((word) => word.toLowerCase()), ...listTerms(words)].some(
      (term) => this.restrictedTerms.has(term) && !this.publicTerms.has(term),
    );
  }

  /** Returns the last words, with which a phrase on the next line can begin. */
  private addText(text: string, isRestricted: boolean, precedingWords: string[] = []): string[] {
    const words = splitIntoWords(text);
    const terms = isRestricted ? this.restrictedTerms : this.publicTerms;
    for (const term of listTerms(words, precedingWords)) terms.add(term);
    if (!isRestricted) for (const word of words) terms.add(word.toLowerCase());
    return [...precedingWords, ...words].slice(1 - PHRASE_LENGTH);
  }
}
