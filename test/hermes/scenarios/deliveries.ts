import { createCase } from '@/features/cases/caseActions';
import { unpackDelivery } from '@/features/deliveries/unpackDelivery';
import { findExhibitOwner } from '@/features/deliveries/findExhibitOwner';
import { findExhibitMentions } from '@/features/exhibits/findExhibitMentions';
import {
  checkTranscriptFile,
  importTranscript,
} from '@/features/transcript-import/importTranscript';
import { addChoices } from '@/features/transcript-import/readTranscriptFile';
import { buildZip } from '../../helpers/buildZip';
import type { ScenarioContext } from '../harness/scenario';

function buildWindowsText(): Uint8Array {
  const lines = Array.from({ length: 25 }, (_, index) => `${index + 1}   Q.  At the caf\xe9?`);
  const text = ['0001', ...lines, '0002', ...lines, ''].join('\r\n');
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export async function runScenario({ data, pickFile, compare }: ScenarioContext) {
  const zip = await buildZip({
    'Job/René.txt': buildWindowsText(),
    'Job/René mini.pdf': '%PDF-1.7',
    'Job/Exhibits/Doe030326Ex1.pdf': '%PDF-1.7',
    '__MACOSX/Job/._René.txt': 'metadata',
  });
  const files = await unpackDelivery(data, await pickFile('delivery.zip', zip));
  compare('delivered files', files);
  const delivered = {
    id: 'doe',
    path: 'Job/René.txt',
    deponent: 'Jordan Doe',
    proceeding: 'deposition',
  } as const;
  compare('owner', findExhibitOwner('Job/Doe Exhibits/Ex 1.pdf', [delivered]));

  const file = files[0]?.file;
  if (!file) throw new Error('Expected the transcript as the first delivered file');
  compare('question', await checkTranscriptFile(data, file));
  const transcript = await importTranscript(data, {
    caseId: (await createCase(data, 'Smith v. Acme')).id,
    file: addChoices(file, { convert: true }),
    details: { deponent: 'Jordan Doe', date: '2026-03-03', volume: null, proceeding: 'deposition' },
  });
  compare('converted transcript', transcript);

  const text =
    "Show the defendant Exhibit 7, People's 12, Def. Ex. AA and Acme's Exhibits 14A, B and C.";
  compare('party mentions', findExhibitMentions([{ page: 1, line: 1, text, timestamp: null }]));
}
