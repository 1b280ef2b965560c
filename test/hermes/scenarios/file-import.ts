import { ImportQueue } from '@/features/file-import/ImportQueue';
import { toSourceFile } from '@/features/storage/sourceFile';
import { SAMPLE_WITNESSES } from '../../../dev/sample-case/sampleWitnesses';
import { typesetTranscript } from '../../../dev/sample-case/typesetTranscript';
import type { ScenarioContext } from '../harness/scenario';

export async function runScenario({ data, pickFile, compare }: ScenarioContext) {
  const { deposition, layoutName } = SAMPLE_WITNESSES.raman;
  const text = typesetTranscript(deposition, layoutName);
  const files = [
    await pickFile('Raman [final] #1.txt', text),
    await pickFile('bom.txt', `\uFEFF${text}`),
    await pickFile('windows-1252.txt', Uint8Array.from([...new TextEncoder().encode(text), 0xe9])),
    await pickFile('utf-16.txt', Uint8Array.from([0xff, 0xfe, 0x51, 0, 0x2e, 0])),
    await pickFile('letter.txt', 'Dear counsel,'),
    await pickFile('exhibit.txt', '%PDF-1.7\n'),
  ];
  const queue = new ImportQueue(data, 'transcript');
  await queue.addFiles(files.map(toSourceFile));
  compare('items', queue.store.getState().items);
}
