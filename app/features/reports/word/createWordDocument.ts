import {
  BorderStyle,
  Document,
  Footer,
  Header,
  HeadingLevel,
  LevelFormat,
  PageNumber,
  PageOrientation,
  Paragraph,
  Table,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
} from 'docx';
import { compact, sum, sumBy } from 'es-toolkit';
import type { ReportDetails } from '@/data/core/report';
import type { WordContent, WordParagraph, WordRow, WordSection } from '@/data/core/wordContent';
import { listOutputLegends } from '@/features/outputs/outputNames';
import { INCH, STYLE_IDS, STYLES } from './wordStyles';

// Lengths are in twips (1/20 point).
const PAGE_SIZE = { width: 8.5 * INCH, height: 11 * INCH };
const PROSE_NUMBER_INDENT = INCH / 2;
const TABLE_NUMBER_INDENT = INCH / 3;
const CELL_MARGIN = 100;
// A row with more text than this can exceed half a page, so it may break across pages.
const MAX_UNBROKEN_ROW_LENGTH = 900;

// Packing this many takes about 50 ms without a JIT. Each batch also packs the styles, so fewer is slower.
const PARAGRAPHS_PER_BATCH = 175;

const RULE = { style: BorderStyle.SINGLE, size: 4, color: '999999' };
const NO_RULE = { style: BorderStyle.NIL };

// XML 1.0 forbids control characters and unpaired surrogates, and Word refuses a file with one.
const INVALID_XML_CHARACTERS = /[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function sanitizeText(text: string): string {
  return text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n').replace(INVALID_XML_CHARACTERS, '');
}

function createRuns(text: string): TextRun[] {
  return sanitizeText(text)
    .split('\n')
    .map((line, index) => new TextRun({ text: line, break: index === 0 ? undefined : 1 }));
}

function createParagraph(
  paragraph: WordParagraph,
  context: 'prose' | 'table',
  keepNext?: true,
): Paragraph {
  const { style, text, mark, number } = paragraph;
  const markRuns = mark ? [new TextRun({ text: `${sanitizeText(mark)} `, style: 'Speaker' })] : [];
  return new Paragraph({
    style: STYLE_IDS[style][context],
    keepNext,
    numbering: number === undefined ? undefined : { reference: 'items', level: 0 },
    children: [...markRuns, ...createRuns(text)],
  });
}

/** Sets `keepNext` on a paragraph before a citation, so that both are on one page. */
function createProse(paragraphs: readonly WordParagraph[]): Paragraph[] {
  return paragraphs.map((paragraph, index) =>
    createParagraph(paragraph, 'prose', paragraphs[index + 1]?.style === 'citation' || undefined),
  );
}

function createTableRow(cells: Paragraph[][], widths: number[], options: RowOptions): TableRow {
  return new TableRow({
    ...options,
    children: cells.map(
      (paragraphs, index) =>
        new TableCell({
          width: { size: widths[index] ?? 0, type: WidthType.DXA },
          // Word requires a paragraph in every cell.
          children: paragraphs.length > 0 ? paragraphs : [new Paragraph({ style: 'TableText' })],
        }),
    ),
  });
}

interface RowOptions {
  tableHeader?: true;
  cantSplit: boolean;
}

function createBodyRow(row: WordRow, widths: number[]): TableRow {
  const cells = row.map((cell) => cell.map((paragraph) => createParagraph(paragraph, 'table')));
  const cantSplit = sumBy(row.flat(), ({ text }) => text.length) <= MAX_UNBROKEN_ROW_LENGTH;
  return createTableRow(cells, widths, { cantSplit });
}

function createHeading(text: string): Paragraph {
  return new Paragraph({ heading: HeadingLevel.HEADING_1, children: createRuns(text) });
}

function createHeadingRow(text: string, columnSpan: number): TableRow {
  const borders = { top: NO_RULE, left: NO_RULE, right: NO_RULE };
  const cell = new TableCell({ columnSpan, borders, children: [createHeading(text)] });
  return new TableRow({ tableHeader: true, cantSplit: true, children: [cell] });
}

function createTable(rows: TableRow[], widths: number[]): Table {
  return new Table({
    layout: TableLayoutType.FIXED,
    width: { size: sum(widths), type: WidthType.DXA },
    columnWidths: widths,
    margins: { top: CELL_MARGIN, bottom: CELL_MARGIN / 2, left: CELL_MARGIN, right: CELL_MARGIN },
    borders: {
      top: RULE,
      bottom: RULE,
      left: RULE,
      right: RULE,
      insideHorizontal: RULE,
      insideVertical: RULE,
    },
    rows,
  });
}

/** Consecutive rows of one section. */
interface SectionPart extends WordSection {
  startsSection: boolean;
  endsSection: boolean;
}

/** Splits `sections` between rows into batches of about PARAGRAPHS_PER_BATCH paragraphs. */
export function splitIntoBatches(sections: readonly WordSection[]): SectionPart[][] {
  const batches: SectionPart[][] = [[]];
  let paragraphCount = 0;
  for (const { heading, rows } of sections) {
    let part: SectionPart = { heading, rows: [], startsSection: true, endsSection: false };
    for (const row of rows) {
      if (paragraphCount >= PARAGRAPHS_PER_BATCH) {
        if (part.rows.length > 0) {
          batches.at(-1)?.push(part);
          part = { ...part, rows: [], startsSection: false };
        }
        batches.push([]);
        paragraphCount = 0;
      }
      part.rows.push(row);
      // A cell takes about as long to write as a paragraph.
      paragraphCount += sumBy(row, (cell) => cell.length + 1);
    }
    batches.at(-1)?.push({ ...part, endsSection: true });
  }
  return batches;
}

function createSectionPart(
  { isLandscape, columns, repeatsHeadings }: WordContent,
  { heading, rows, startsSection, endsSection }: SectionPart,
): (Paragraph | Table)[] {
  const hasHeading = startsSection && heading !== null;
  const headings = hasHeading && !repeatsHeadings ? [createHeading(heading)] : [];
  if (!columns || rows.length === 0) {
    return [...headings, ...rows.flatMap((row) => createProse(row.flat()))];
  }
  const contentWidth = (isLandscape ? PAGE_SIZE.height : PAGE_SIZE.width) - 2 * INCH;
  const totalWidth = sumBy(columns, ({ width }) => width);
  const widths = columns.map(({ width }) => Math.floor((contentWidth * width) / totalWidth));
  const headerCells = columns.map(({ header }) => [
    new Paragraph({ text: header, style: 'TableHeading' }),
  ]);
  const tableRows = compact([
    hasHeading && repeatsHeadings && createHeadingRow(heading, widths.length),
    startsSection && createTableRow(headerCells, widths, { tableHeader: true, cantSplit: true }),
    ...rows.map((row) => createBodyRow(row, widths)),
  ]);
  // Word joins two tables that have no paragraph between them.
  const separators = endsSection && repeatsHeadings ? [new Paragraph({ style: 'TableText' })] : [];
  return [...headings, createTable(tableRows, widths), ...separators];
}

/** Returns a document with one batch, and the legends of `details` in the header of every page. */
export function createWordDocument(
  details: ReportDetails,
  content: WordContent,
  batch: readonly SectionPart[],
  hasTitle: boolean,
): Document {
  const titles = [
    new Paragraph({ heading: HeadingLevel.TITLE, children: createRuns(content.title) }),
    new Paragraph({ style: 'Subtitle', children: createRuns(content.subtitles.join('\n')) }),
  ];
  const body = batch.flatMap((part) => createSectionPart(content, part));
  const legends = listOutputLegends(details);
  const indent = content.columns ? TABLE_NUMBER_INDENT : PROSE_NUMBER_INDENT;
  const numberLevel = {
    level: 0,
    format: LevelFormat.DECIMAL,
    text: '%1.',
    style: { paragraph: { indent: { left: indent, hanging: indent } } },
  };
  const orientation = content.isLandscape ? PageOrientation.LANDSCAPE : PageOrientation.PORTRAIT;
  const margin = { top: INCH, right: INCH, bottom: INCH, left: INCH };
  // One paragraph each, so that deleting the work product legend keeps the restriction legend.
  const headers = (legends.length > 0 ? legends : ['']).map(
    (legend) => new Paragraph({ style: 'Header', children: createRuns(legend) }),
  );
  const footer = new Paragraph({
    style: 'Footer',
    children: [new TextRun({ children: [PageNumber.CURRENT] })],
  });
  return new Document({
    title: sanitizeText(content.title),
    creator: 'Pageline',
    lastModifiedBy: 'Pageline',
    styles: STYLES,
    numbering: { config: [{ reference: 'items', levels: [numberLevel] }] },
    sections: [
      {
        properties: { page: { size: { ...PAGE_SIZE, orientation }, margin } },
        headers: { default: new Header({ children: headers }) },
        footers: { default: new Footer({ children: [footer] }) },
        children: hasTitle ? [...titles, ...body] : body,
      },
    ],
  });
}
