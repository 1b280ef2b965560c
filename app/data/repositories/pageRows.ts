import type { RestrictionLevel } from '@/data/core/transcriptText';
import type { TaggedPage } from '@/data/exchanges/tagLines';
import { createPageNumbering, getLineNumbers } from '@/data/ranges/pageNumbering';
import type { SqlValue } from '@/platform/sqlDatabase';

/** A page with what was derived from the whole transcript, so that it can be read on its own. */
export type StoredPage = TaggedPage;

export interface PageRow extends Record<string, SqlValue> {
  page: number;
  line_mask: number;
  line_tags: string;
  line_texts: string;
  line_timestamps: string | null;
  text_before: string | null;
  text_after: string | null;
  legend_text: string | null;
  legend_level: RestrictionLevel | null;
}

const LINE_SEPARATOR = '\f';

export function toPageRow(storedPage: StoredPage): PageRow {
  const { page, lines } = storedPage;
  const texts = lines.map(({ text }) => text);
  const numbering = createPageNumbering(storedPage);
  const lineNumbers = getLineNumbers(numbering);
  // `lineMask` can represent only ascending line numbers. Storing others would shift citations.
  if (lines.some(({ line }, index) => line !== lineNumbers[index])) {
    throw new Error(
      `Invalid page ${page}: cannot store line numbers ${lines.map(({ line }) => line).join()}`,
    );
  }
  const hasTimestamps = lines.some(({ timestamp }) => timestamp !== null);
  const safeTexts = texts.join('').includes(LINE_SEPARATOR)
    ? texts.map((text) => text.replaceAll(LINE_SEPARATOR, ' '))
    : texts;
  return {
    page,
    line_mask: numbering.lineMask,
    line_tags: storedPage.lineTags,
    line_texts: safeTexts.join(LINE_SEPARATOR),
    line_timestamps: hasTimestamps
      ? lines.map(({ timestamp }) => timestamp ?? '').join(LINE_SEPARATOR)
      : null,
    text_before: storedPage.textBefore,
    text_after: storedPage.textAfter,
    legend_text: storedPage.legend?.text ?? null,
    legend_level: storedPage.legend?.level ?? null,
  };
}

export function toStoredPage(row: PageRow): StoredPage {
  const texts = row.line_texts.split(LINE_SEPARATOR);
  const timestamps = row.line_timestamps?.split(LINE_SEPARATOR);
  return {
    page: row.page,
    lines: getLineNumbers({ page: row.page, lineMask: row.line_mask }).map((line, index) => ({
      line,
      text: texts[index] ?? '',
      timestamp: timestamps?.[index] || null,
    })),
    textBefore: row.text_before,
    textAfter: row.text_after,
    ...(row.legend_level && { legend: { text: row.legend_text ?? '', level: row.legend_level } }),
    lineTags: row.line_tags,
  };
}
