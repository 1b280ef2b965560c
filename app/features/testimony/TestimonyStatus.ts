import { maxBy, sumBy } from 'es-toolkit';
import type { Erratum, Restriction } from '@/data/core/entities';
import {
  MAX_LINE_NUMBER,
  RESTRICTION_LEVELS,
  type PageLegend,
  type RestrictionLevel,
} from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { createRangeIndex } from '@/data/ranges/rangeAlgebra';
import { listErrata } from '@/data/repositories/erratumRepository';
import { listPageLegends, listRestrictions } from '@/data/repositories/restrictionRepository';
import { t } from '@/i18n';

/** A legend, and the lines that it covers. */
export interface LegendRange extends PageLegend {
  range: LineRange;
  /** True for the reporter's legend, which covers whole pages. */
  isPrinted: boolean;
}

/** Returns the first of `items` with the highest level. */
export function findStrictest<Item extends { level: RestrictionLevel }>(
  items: readonly Item[],
): Item | null {
  return maxBy(items, ({ level }) => RESTRICTION_LEVELS.indexOf(level)) ?? null;
}

function createLegend(level: RestrictionLevel): PageLegend {
  return { level, text: t(`testimony.legends.${level}`) };
}

export function createPageRange(page: number): LineRange {
  return { start: { page, line: 1 }, end: { page, line: MAX_LINE_NUMBER } };
}

/** The legends and errata of one transcript, by range. */
export class TestimonyStatus {
  /** The strictest legend on any line. */
  readonly legend: PageLegend | null;
  /** The strictest restriction of the whole transcript. */
  private readonly transcriptLegend: PageLegend | null;
  readonly findErrata: (range: LineRange) => Erratum[];
  private readonly findLegendRanges: (range: LineRange) => LegendRange[];

  /** `printedLegends` are the reporter's. Their wording is used where a restriction has the same level. */
  constructor(
    readonly printedLegends: readonly LegendRange[],
    readonly restrictions: readonly Restriction[],
    readonly errata: readonly Erratum[],
  ) {
    const legendRanges = [
      ...printedLegends,
      ...restrictions.flatMap(({ level, range }) =>
        range ? { ...createLegend(level), range, isPrinted: false } : [],
      ),
    ];
    const transcriptRestriction = findStrictest(restrictions.filter(({ range }) => !range));
    this.transcriptLegend = transcriptRestriction && createLegend(transcriptRestriction.level);
    this.legend = this.chooseLegend(legendRanges);
    this.findLegendRanges = createRangeIndex(legendRanges);
    this.findErrata = createRangeIndex(errata);
  }

  /** Returns the strictest legend on any line of `range`. */
  getLegend(range: LineRange): PageLegend | null {
    return this.legend && this.chooseLegend(this.findLegendRanges(range));
  }

  /** True if the user restricted a range that contains `position`. */
  hasRangeRestriction(position: LinePosition): boolean {
    return this.findLegendRanges(createLineRange(position)).some(({ isPrinted }) => !isPrinted);
  }

  /** True if `legend` covers all `pageCount` pages of the transcript. */
  isWhollyRestricted(pageCount: number): boolean {
    const level = this.legend?.level;
    const printedPageCount = sumBy(
      this.printedLegends.filter((legend) => legend.level === level),
      ({ range }) => range.end.page - range.start.page + 1,
    );
    return (
      printedPageCount === pageCount ||
      (level !== undefined && this.transcriptLegend?.level === level)
    );
  }

  private chooseLegend(legends: readonly PageLegend[]): PageLegend | null {
    const legend = findStrictest(
      this.transcriptLegend ? [...legends, this.transcriptLegend] : legends,
    );
    return legend && { level: legend.level, text: legend.text };
  }
}

/** Joins consecutive pages that have the same legend into one range. */
async function loadPrintedLegends(sql: SqlReader, transcriptId: string): Promise<LegendRange[]> {
  const legends: LegendRange[] = [];
  for (const { page, level, text } of await listPageLegends(sql, transcriptId)) {
    const range = createPageRange(page);
    const previous = legends.at(-1);
    if (previous?.text === text && previous.range.end.page === page - 1) {
      previous.range.end = range.end;
    } else {
      legends.push({ level, text, range, isPrinted: true });
    }
  }
  return legends;
}

export async function loadTestimonyStatus(
  sql: SqlReader,
  transcriptId: string,
): Promise<TestimonyStatus> {
  return new TestimonyStatus(
    await loadPrintedLegends(sql, transcriptId),
    await listRestrictions(sql, transcriptId),
    await listErrata(sql, transcriptId),
  );
}
