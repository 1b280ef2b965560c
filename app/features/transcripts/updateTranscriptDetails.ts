import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { collapseWhitespace } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import type { SqlTransaction } from '@/data/database/Database';
import { getTranscript, updateTranscript } from '@/data/repositories/transcriptRepository';
import {
  deleteUnusedWitnesses,
  listWitnesses,
  putExaminations,
  putWitnesses,
} from '@/data/repositories/witnessRepository';
import {
  findOrCreateWitness,
  findWitnessByName,
  storeExaminations,
} from '@/features/witnesses/storeExaminations';

/** Returns the id of a deposition's witness, who is added if new. A day in court has none. */
export async function findDeponentId(
  transaction: SqlTransaction,
  generateId: () => string,
  caseId: string,
  { deponent, proceeding }: Pick<TranscriptDetails, 'deponent' | 'proceeding'>,
): Promise<string | null> {
  if (proceeding !== 'deposition') return null;
  return (await findOrCreateWitness(transaction, generateId, caseId, deponent)).id;
}

/** Stores `details`, and moves a deposition to the witness whom they name. */
export async function writeTranscriptDetails(
  transaction: SqlTransaction,
  generateId: () => string,
  transcript: Transcript,
  details: TranscriptDetails,
): Promise<void> {
  const { id, caseId } = transcript;
  const { deponent, date, volume, proceeding } = details;
  const witnessId = await findDeponentId(transaction, generateId, caseId, details);
  const keepsWitness = witnessId !== null && witnessId === transcript.witnessId;
  const filedName = keepsWitness ? transcript.filedName : deponent;
  await updateTranscript(transaction, id, { filedName, witnessId, date, volume, proceeding });
  if (witnessId !== null && transcript.witnessId === null) {
    // The examinations of a deposition belong to its deponent.
    const examinations = transcript.examinations.map((item) => ({ ...item, witnessId: null }));
    await putExaminations(transaction, examinations);
  }
  await deleteUnusedWitnesses(transaction, caseId);
}

/** `Ex. b` and `Exhibit B` give `B`. Blank text gives null. */
export function parseBriefExhibit(typedText: string): string | null {
  const text = collapseWhitespace(typedText).replace(/^ex(?:h|hibit)?(?:\. ?| )/i, '');
  return text.toUpperCase() || null;
}

/**
 * Stores `details`. If the deponent's name changes only in letter case or spacing, the witness is
 * renamed in all transcripts.
 */
export function updateTranscriptDetails(
  { database, generateId }: DataContext,
  transcriptId: string,
  details: TranscriptDetails & Pick<Transcript, 'briefExhibit'>,
): Promise<void> {
  return database.write(async (transaction) => {
    const transcript = await getTranscript(transaction, transcriptId);
    const witnesses = await listWitnesses(transaction, transcript.caseId);
    const witness = findWitnessByName(witnesses, details.deponent);
    if (witness?.id === transcript.witnessId) {
      await putWitnesses(transaction, [{ ...witness, name: details.deponent }]);
    }
    await writeTranscriptDetails(transaction, generateId, transcript, details);
    await updateTranscript(transaction, transcriptId, { briefExhibit: details.briefExhibit });
    if ((details.proceeding === 'deposition') !== (transcript.proceeding === 'deposition')) {
      await storeExaminations(transaction, generateId, transcriptId);
    }
  });
}
