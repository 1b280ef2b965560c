import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { listDesignations } from '@/data/repositories/designationRepository';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { addCompleteCase, exportPackageBytes } from '../helpers/casePackages';
import {
  addMarkup,
  buildPages,
  buildPagesFromTexts,
  buildTranscriptText,
} from '../helpers/fixtures';
import { PDF_CONTENT } from '../helpers/importFiles';
import { createTemporaryDirectory, createTestData } from '../helpers/testData';
import { buildMediaBytes } from '../helpers/testMedia';
import { createSyncInput } from '../helpers/videoFixtures';

/** Writes the files that USER_ACTIONS picks, and returns their directory. */
export async function writeInputFiles() {
  const roughPages = buildPages({ pageCount: 12 });
  const roughTexts = roughPages.flatMap(({ lines }) => lines.map(({ text }) => text));
  const sender = await createTestData();
  const { caseId, doe } = await addCompleteCase(sender);
  const packageBytes = await exportPackageBytes(sender, caseId);
  const [edited, deleted] = await listDesignations(sender.database, doe.id);
  await editDesignation(sender, edited.id, { note: 'Edited by the sender' });
  await deleteDesignations(sender, [deleted.id]);
  await addMarkup(sender, doe.id, 'note', '3:3', 'Added by the sender');
  const contentByName = {
    'rough.txt': buildTranscriptText(roughPages),
    'final.txt': buildTranscriptText(buildPagesFromTexts(['PROCEEDINGS', '', '', ...roughTexts])),
    'doe.mp4': buildMediaBytes(600_000),
    'doe.dvt': createSyncInput(roughPages, [{ name: 'doe.mp4', durationMs: 600_000 }]).content,
    'exhibit.pdf': PDF_CONTENT,
    'package.zip': packageBytes,
    'review.zip': await exportPackageBytes(sender, caseId, { type: 'reviewFile' }),
  };
  const inputDirectory = createTemporaryDirectory();
  for (const [name, content] of Object.entries(contentByName))
    writeFileSync(path.join(inputDirectory, name), content);
  return inputDirectory;
}
