import type { Erratum } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { collapseWhitespace } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange, formatCitation } from '@/data/ranges/lineRange';
import {
  insertErrata,
  updateErratum,
  type ErratumContent,
} from '@/data/repositories/erratumRepository';
import { changeRangeRows } from '@/data/repositories/rangeTables';
import { getLinesOfRanges } from '@/data/repositories/transcriptTextRepository';
import { t } from '@/i18n';
import { findWords } from './errata';
import { joinLines } from './quotations';

/** The limit for each of an erratum's three texts, which are printed below every quotation. */
export const MAX_ERRATUM_TEXT_LENGTH = 1000;

/** Returns the lines that have the typed original words, and the reporter's spelling of them. */
async function locateOriginalText(
  sql: SqlReader,
  transcriptId: string,
  { range, originalText }: ErratumContent,
): Promise<Pick<Erratum, 'range' | 'originalText'>> {
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [range]);
  const occurrences = findWords(lines, originalText);
  const [spans = []] = occurrences;
  const [first, last] = [spans[0], spans.at(-1)];
  if (occurrences.length !== 1 || !first || !last) {
    const citation = formatCitation(range);
    throw new UserFacingError(
      `Expected 1 occurrence of originalText in ${citation}, found ${occurrences.length}`,
      t(`testimony.erratum.errors.${first ? 'ambiguous' : 'notFound'}`, { citation }),
    );
  }
  const fragments = spans.map(({ page, line, startOffset, endOffset }) => {
    const text = lines.find((item) => item.page === page && item.line === line)?.text ?? '';
    return { text: text.slice(startOffset, endOffset) };
  });
  return { range: createLineRange(first, last), originalText: joinLines(fragments) };
}

async function validateContent(
  sql: SqlReader,
  transcriptId: string,
  content: ErratumContent,
  stored?: Erratum,
): Promise<ErratumContent> {
  // After Replace, the stored words may no longer occur, and the other fields stay editable.
  const { range, originalText } =
    stored?.originalText === content.originalText
      ? stored
      : await locateOriginalText(sql, transcriptId, content);
  const correctedText = collapseWhitespace(content.correctedText);
  if (correctedText === originalText) {
    throw new UserFacingError(
      `correctedText equals originalText in range ${formatCitation(range)}`,
      t('testimony.erratum.errors.unchanged'),
    );
  }
  const reason = collapseWhitespace(content.reason ?? '') || null;
  return { range, originalText, correctedText, reason };
}

/** Throws unless `content.originalText` occurs exactly once in `content.range`. */
export function createErratum(
  { database, generateId }: DataContext,
  transcriptId: string,
  content: ErratumContent,
): Promise<Erratum> {
  return database.write(async (transaction) => {
    const erratum: Erratum = {
      ...(await validateContent(transaction, transcriptId, content)),
      id: generateId(),
      transcriptId,
      createdAt: new Date().toISOString(),
    };
    await insertErrata(transaction, [erratum]);
    return erratum;
  });
}

export function editErratum(
  { database }: DataContext,
  erratum: Erratum,
  content: ErratumContent,
): Promise<void> {
  return database.write(async (transaction) => {
    const validContent = await validateContent(transaction, erratum.transcriptId, content, erratum);
    await updateErratum(transaction, erratum.id, validContent);
  });
}

export async function deleteErratum({ database }: DataContext, { id }: Erratum): Promise<void> {
  await database.write((transaction) =>
    changeRangeRows(transaction, 'errata', { moves: [], deletedIds: [id] }),
  );
}

export function restoreErratum({ database }: DataContext, erratum: Erratum): Promise<void> {
  return database.write((transaction) => insertErrata(transaction, [erratum]));
}
