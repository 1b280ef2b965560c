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
