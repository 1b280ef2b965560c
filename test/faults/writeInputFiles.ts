import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { addCompleteCase, exportPackageBytes } from '../helpers/casePackages';
import { buildPages, buildPagesFromTexts, buildTranscriptText } from '../helpers/fixtures';
import { PDF_CONTENT } from '../helpers/importFiles';
import { createTemporaryDirectory, createTestData } from '../helpers/testData';

/** Writes the files that USER_ACTIONS picks, and returns their directory. */
export async function writeInputFiles() {
  const roughPages = buildPages({ pageCount: 12 });
  const roughTexts = roughPages.flatMap(({ lines }) => lines.map(({ text }) => text));
  const sender = await createTestData();
  const contentByName = {
    'rough.txt': buildTranscriptText(roughPages),
    'final.txt': buildTranscriptText(buildPagesFromTexts(['PROCEEDINGS', '', '', ...roughTexts])),
    'exhibit.pdf': PDF_CONTENT,
    'package.zip': await exportPackageBytes(sender, (await addCompleteCase(sender)).caseId),
  };
  const inputDirectory = createTemporaryDirectory();
  for (const [name, content] of Object.entries(contentByName))
    writeFileSync(path.join(inputDirectory, name), content);
  return inputDirectory;
}
