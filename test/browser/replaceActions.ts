import { expect } from '@playwright/test';
import doe from '../../dev/sample-case/depositions/doe.json';
import { typesetTranscript } from '../../dev/sample-case/typesetTranscript';
import { pickFiles, tapControl } from './previewActions';

const OPENING_STATEMENT =
  'THE VIDEOGRAPHER: We are on the record. This is the first recording in the deposition of Jordan Doe, taken in the matter of Smith against Acme. Counsel will be noted on the written record.';

/** The sample case's Doe deposition, some lines later. `editParagraphs` changes its testimony. */
export function buildFinalVersion(editParagraphs = (paragraphs) => paragraphs) {
  return typesetTranscript(
    { ...doe, paragraphs: [OPENING_STATEMENT, ...editParagraphs(doe.paragraphs)] },
    'zeroPadded',
  );
}

/** Corrects one word, rewrites the start of two designations, and cuts the exchange of a third. */
export function editTestimony(paragraphs) {
  const cutIndex = paragraphs.findIndex((paragraph) =>
    paragraph.includes('Nothing went out in April'),
  );
  return paragraphs
    .filter((_, index) => index < cutIndex - 2 || index > cutIndex + 5)
    .map((paragraph) =>
      paragraph
        .replace('What did the replacement program cost', 'What did the replacement project cost')
        .replace(
          'When did you first read that report',
          'Let me put it this way. On what day did that document reach you',
        )
        .replace(
          'Who else received the March report',
          'Tell me everybody besides yourself who got a copy',
        ),
    );
}

export async function pickNewVersion(page, text, name = 'Doe final.txt') {
  await tapControl(page, /^Actions for Deposition of Jordan Doe/);
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
  await pickFiles(page, () => tapControl(page, 'Replace with a new version'), file);
  await expect(page.getByRole('button', { name: 'Replace', exact: true })).toBeVisible();
}
