import { once } from 'es-toolkit';
import type { FileSystem } from '@/platform/fileSystem';
import { drawExhibitPdf } from '../sample-case/drawExhibitPdf';
import { SAMPLE_EXHIBITS } from '../sample-case/sampleExhibits';
import { SAMPLE_WITNESSES, type SampleWitness } from '../sample-case/sampleWitnesses';
import { typesetTranscript } from '../sample-case/typesetTranscript';
import { FakeStorage } from './FakeStorage';

const LONG_NAME =
  'In re Consolidated Harbor County Marine Fuel Pump Products Liability Litigation (MDL 4417)';

function typesetWitness({ deposition, layoutName }: SampleWitness): Uint8Array {
  return new TextEncoder().encode(typesetTranscript(deposition, layoutName));
}

async function addSampleCase(storage: FakeStorage): Promise<void> {
  for (const witness of Object.values(SAMPLE_WITNESSES)) {
    const content = typesetWitness(witness);
    storage.setNode(`Smith v. Acme/Depositions/${witness.fileName}`, { content, durationMs: 600 });
  }
  for (const exhibit of SAMPLE_EXHIBITS) {
    const content = await drawExhibitPdf(exhibit);
    const fileName = `${exhibit.label.replace('·', '-')}.pdf`;
    storage.setNode(`Smith v. Acme/Exhibits/${fileName}`, { content, durationMs: 600 });
  }
  const notes = new TextEncoder().encode('Ask the reporter for the errata sheet.\n');
  storage.setNode('Smith v. Acme/Depositions/Notes.txt', { content: notes });
}

/** Each node shows the state that its name describes. A retry succeeds unless the fault is permanent. */
function addStateExamples(storage: FakeStorage): void {
  const content = typesetWitness(SAMPLE_WITNESSES.raman);
  storage.setNode('States/Empty', {});
  storage.setNode('States/Missing permission', { permanentFault: 'scopeMissing' });
  storage.setNode('States/No permission', { permanentFault: 'forbidden' });
  storage.setNode('States/Server goes down', { permanentFault: 'unreachable' });
  storage.setNode('States/Sign-in expires', { faults: ['authExpired'] });
  storage.setNode('States/Sign-in expires/Raman.txt', { content });
  storage.setNode('States/Slow to open', { durationMs: 20_000 });
  storage.setNode('States/Times out', { faults: ['timeout'] });
  storage.setNode(`States/${LONG_NAME}/${LONG_NAME}/${LONG_NAME}, Raman.txt`, { content });
  storage.setNode('States/Expires sign-in.txt', { content, faults: ['authExpired'] });
  storage.setNode('States/Slow download.txt', { content, durationMs: 20_000 });
  storage.setNode('States/Timeout.txt', { content, faults: ['timeout'] });
  for (let day = 1; day <= 2000; day++) {
    storage.setNode(`States/Many files/Trial day ${day}.txt`, { content });
  }
}

/** A fake account with the sample case's files, and a directory that shows every state. */
export function createSampleStorage(fileSystem: FileSystem): FakeStorage {
  const storage: FakeStorage = new FakeStorage(
    fileSystem,
    once(async () => {
      await addSampleCase(storage);
      addStateExamples(storage);
    }),
  );
  return storage;
}
