import { memoize } from 'es-toolkit';
import { formatLinePosition } from '@/data/ranges/lineRange';
import type { YieldPoint } from '@/data/core/progress';
import type { Worksheet, WorksheetCell } from '@/data/core/report';
import { t } from '@/i18n';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { appendDateField } from '@/features/reports/reportDocument';
import { formatWitnessesOfRange } from '@/features/witnesses/witnessLabels';
import { formatCitations, listEmphasisRemarks, listNoteRemarks } from './describeEntry';
import type { Listing, ListingEntry, ListingRemark } from './listing';
import { formatPlainExcerpt, formatPlainLine, listPlainHeaderFields } from './plainTestimony';

interface ListingColumn {
  key:
    | 'deponent'
    | 'date'
    | 'start'
    | 'end'
    | 'issueCode'
    | 'note'
    | 'flagged'
    | 'text'
    | 'legend'
    | 'author';
  /** In characters. */
  width: number;
  getCell: (entry: ListingEntry) => WorksheetCell;
}

const formatRemark = ({ label, text }: ListingRemark): string => `${label}: ${text}`;

/** A note on the entry's own lines needs no label in the Note column. */
function formatNotes(entry: ListingEntry): string {
  const notes = listNoteRemarks(entry).map((remark, index) =>
    entry.notes[index]?.range ? formatRemark(remark) : remark.text,
  );
  return [...(entry.remarks ?? []).map(formatRemark), ...notes].join('\n');
}

function formatText(entry: ListingEntry, testimonyStyle: Listing['testimonyStyle']): string {
  const rows =
    testimonyStyle === 'excerpt'
      ? [formatPlainExcerpt(entry), ...listEmphasisRemarks(entry).map(formatRemark)]
      : entry.lines.flatMap((line) => formatPlainLine(line, 0));
  return rows.join('\n');
}

/** The first worksheet holds only the header row and the entries, so that it sorts and filters. */
export async function renderListingWorksheets(
  listing: Listing,
  yieldIfDue: YieldPoint,
): Promise<Worksheet[]> {
  const { details, sections, testimonyStyle, omittedColumns } = listing;
  const formatDeponent = memoize(formatDeponentAndVolume);
  const yesText = t('reports.sheet.yes');
  const noText = t('reports.sheet.no');

  function formatFlagged({ isFlagged, flagRanges }: ListingEntry): string {
    if (isFlagged) return yesText;
    return flagRanges.length > 0 ? `${yesText} (${formatCitations(flagRanges)})` : noText;
  }

  function formatSource({ transcript, range }: ListingEntry): string {
    const witnesses = formatWitnessesOfRange(transcript, range);
    return witnesses ? `${witnesses} (${formatDeponent(transcript)})` : formatDeponent(transcript);
  }

  const allColumns: ListingColumn[] = [
    { key: 'deponent', width: 24, getCell: formatSource },
    { key: 'date', width: 14, getCell: (entry) => ({ date: entry.transcript.date }) },
    { key: 'start', width: 9, getCell: (entry) => formatLinePosition(entry.range.start) },
    { key: 'end', width: 9, getCell: (entry) => formatLinePosition(entry.range.end) },
    { key: 'issueCode', width: 20, getCell: (entry) => entry.issueCode?.name ?? '' },
    { key: 'note', width: 38, getCell: formatNotes },
    { key: 'flagged', width: 11, getCell: formatFlagged },
    { key: 'text', width: 76, getCell: (entry) => formatText(entry, testimonyStyle) },
  ];
  const columns = allColumns.filter(
    ({ key }) => !omittedColumns.some((omitted) => omitted === key),
  );
  const entries = sections.flatMap((section) => section.entries);
  if (entries.some(({ authorName }) => authorName)) {
    columns.push({ key: 'author', width: 20, getCell: ({ authorName }) => authorName ?? '' });
  }
  if (entries.some(({ legend }) => legend)) {
    columns.push({ key: 'legend', width: 26, getCell: ({ legend }) => legend?.text ?? '' });
  }
  const rows: WorksheetCell[][] = [];
  for (const entry of entries) {
    rows.push(columns.map(({ getCell }) => getCell(entry)));
    await yieldIfDue();
  }
  return [
    {
      // The work product legend is the tab's name, which is visible at any scroll position.
      name: details.hasWorkProduct ? t('reports.workProduct.legend') : details.title,
      titleRows: [],
      columns: columns.map(({ key, width }) => ({ header: t(`reports.sheet.${key}`), width })),
      rows,
    },
    {
      name: t('reports.sheet.about'),
      titleRows: [],
      columns: [
        { header: t('reports.sheet.about'), width: 16 },
        { header: formatOutputTitle(details), width: 70 },
      ],
      rows: [
        [t('reports.facts.case'), details.caseName],
        ...appendDateField(details, listPlainHeaderFields(listing)).map(({ label, value }) => [
          label,
          value,
        ]),
      ],
    },
  ];
}
