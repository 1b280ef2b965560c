import JSZip from 'jszip';
import { parseBriefText } from '@/features/cite-check/brief';
import { checkCitations, findTestimonyCitations } from '@/features/cite-check/checkBrief';
import { getVerdict } from '@/features/cite-check/describeFinding';
import { readBriefFile } from '@/features/cite-check/readBriefFile';
import { generateBrief } from '../../../bench/corpus/generateBrief';
import { createRandom } from '../../../bench/corpus/random';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const DOCUMENT_XML =
  '<w:document><w:body><w:p><w:r><w:t>He said “three of the ten &amp; more.” Doe Dep. 22:3–6.</w:t></w:r></w:p></w:body></w:document>';

const IRREGULAR_BRIEF = [
  'He said “three of the ten [seals] . . . failed. Doe Dep. (ECF No. 45) at 22:3–6 (on seals), 23:1.',
  'So held. Lee Report at 4. Id. at 5:1. He left at 5. He said at page 22, lines 1-2 so.',
  'He said “The morning\n\n“it came in.” SUF ¶ 4 (citing Doe deposition, p. 22, l. 2).',
  '7 He said “three of\n8 the ten had fail-\n9 ed.” Doe Dep. 22:3–6. He said “the ﬁrst morn\u0002ing.” Id.',
  'He testified:\n\nThe morning it left. Doe Dep. 22:2.',
  'It is clear. Q. When did you read it? A. Later. Doe Dep. 22:1–2.',
  'He was blunt.\n\nThe morning it left.\n\nDoe Dep. 22:2.',
  'He admitted it: The morning it left. Doe Dep. 22:2.',
].join('\n\n');

export async function runScenario({ data, compare }: ScenarioContext) {
  const { caseId, transcripts } = await addSampleCase(data);
  const { text } = await generateBrief(
    data.database,
    transcripts.filter(({ proceeding }) => proceeding === 'deposition'),
    { citationCount: 60, errorCount: 12, getRandom: createRandom(2).getFraction },
  );
  const findings = await checkCitations(
    data,
    caseId,
    await findTestimonyCitations(parseBriefText(`${text}\n\n${IRREGULAR_BRIEF}`)),
    {},
  );
  compare('findings', findings);
  compare('verdicts', findings.map(getVerdict));

  const zip = new JSZip().file('word/document.xml', DOCUMENT_XML, {
    date: new Date(2026, 0, 2),
    createFolders: false,
  });
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  const uri = data.files.getUri('brief.docx');
  await data.files.fileSystem.writeBytes(uri, bytes);
  compare(
    'Word file',
    await readBriefFile(data, { uri, name: 'brief.docx', size: bytes.length }, async () => false),
  );
}
