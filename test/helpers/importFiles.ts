import { importExhibit } from '@/features/exhibits/exhibitActions';
import { writeTemporaryFile } from '../../dev/sample-case/writeTemporaryFile';
import { buildPages, buildTranscriptText } from './fixtures';

export const PDF_CONTENT = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n';

/** Writes a temporary file, as the system picker does. */
export function createPickedFile(data, name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return writeTemporaryFile(data, name, bytes);
}

/** Builds a deposition whose caption states the given deponent and date. */
export function buildDepositionText({
  deponent = 'JORDAN DOE',
  date = 'March 3, 2026',
  textByPosition = {},
  ...pageOptions
} = {}) {
  const captionLines = Object.fromEntries(
    Array.from({ length: 25 }, (_, index) => [`1:${index + 1}`, '']),
  );
  return buildTranscriptText(
    buildPages({
      ...pageOptions,
      textByPosition: {
        ...captionLines,
        '1:1': 'SUPERIOR COURT OF HARBOR COUNTY',
        '1:5': deponent ? `DEPOSITION OF ${deponent}` : '',
        '1:7': date ?? '',
        ...textByPosition,
      },
    }),
  );
}

export async function addExhibit(data, caseId, label, transcriptId = null, content = PDF_CONTENT) {
  const file = await createPickedFile(data, 'exhibit.pdf', content);
  return importExhibit(data, { caseId, transcriptId, label, file });
}

/** Builds a deposition whose pages 1 and 2 are followed by lines 14 to 25 of page 5, then page 9. */
export function buildUncitedText() {
  const [firstPart, secondPart] = [5, 9].map((firstPage) =>
    buildPages({ firstPage, pageCount: 1 }),
  );
  const resumedRows = buildTranscriptText(firstPart).split('\n').slice(14);
  return (
    buildDepositionText({ pageCount: 2 }) + resumedRows.join('\n') + buildTranscriptText(secondPart)
  );
}

/** Builds an excerpt in which each page number can belong to the page above it or below it. */
export function buildAmbiguousText() {
  const rows = buildTranscriptText(buildPages({ firstPage: 40, pageCount: 4 })).split('\n');
  return rows
    .slice(9, -12)
    .map((row) => row.replace(/^00(\d\d)$/, (_, page) => page.padStart(60)))
    .join('\n');
}
