import { memoize } from 'es-toolkit';
import { formatLinePosition } from '@/data/ranges/lineRange';
import type { YieldPoint } from '@/data/core/progress';
import type { Worksheet, WorksheetCell } from '@/data/core/report';
import { t } from '@/i18n';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { appendDateField } from '@/features/reports/reportDocument';
import { formatCitations, listEmphasisRemarks, listNoteRemarks } from './describeEntry';
import type { Listing, ListingEntry, ListingRemark } from './listing';
import { formatPlainExcerpt, formatPlainLine, listPlainHeaderFields } from './plainTestimony';

const COLUMNS = [
  ['deponent', 24],
  ['date', 14],
  ['start', 9],
  ['end', 9],
  ['issueCode', 20],
  ['note', 38],
  ['flagged', 11],
  ['text', 76],
] as const;

const formatRemark = ({ label, text }: ListingRemark): string => `${label}: ${text}`;

/** A note on the entry's own lines needs no label in the Note column. */
function formatNotes(entry: ListingEntry): string {
  return listNoteRemarks(entry)
    .map((remark, index) => (entry.notes[index]?.range ? formatRemark(remark) : remark.text))
    .join('\n');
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
  const { details, sections, testimonyStyle } = listing;
  const formatDeponent = memoize(formatDeponentAndVolume);
  const yesText = t('reports.sheet.yes');
  const noText = t('reports.sheet.no');

  function formatFlagged({ isFlagged, flagRanges }: ListingEntry): string {
    if (isFlagged) return yesText;
    return flagRanges.length > 0 ? `${yesText} (${formatCitations(flagRanges)})` : noText;
  }

  const rows: WorksheetCell[][] = [];
  for (const entry of sections.flatMap((section) => section.entries)) {
    rows.push([
      formatDeponent(entry.transcript),
      { date: entry.transcript.date },
      formatLinePosition(entry.range.start),
      formatLinePosition(entry.range.end),
      entry.issueCode?.name ?? '',
      formatNotes(entry),
      formatFlagged(entry),
      formatText(entry, testimonyStyle),
    ]);
    await yieldIfDue();
  }
  const columns = COLUMNS.map(([key, width]) => ({ header: t(`reports.sheet.${key}`), width }));
  return [
    { name: details.title, titleRows: [], columns, rows },
    {
      name: t('reports.sheet.about'),
      titleRows: [],
      columns: [
        { header: t('reports.sheet.about'), width: 16 },
        { header: details.title, width: 70 },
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
