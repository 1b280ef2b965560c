import type { TranscriptDetails } from '@/data/core/entities';
import { getWitnessKey } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import {
  getTranscript,
  listTranscripts,
  updateTranscript,
} from '@/data/repositories/transcriptRepository';
import { getWitnessSpelling } from './witnessNames';

/**
 * A witness has one spelling in a case. A change of letter case or spacing applies to all of the
 * witness's transcripts; a change to another existing witness takes that witness's spelling.
 */
export function updateTranscriptDetails(
  data: DataContext,
  transcriptId: string,
  details: TranscriptDetails,
): Promise<void> {
  return data.database.write(async (transaction) => {
    const { caseId, deponent: previousDeponent } = await getTranscript(transaction, transcriptId);
    let { deponent } = details;
    if (getWitnessKey(deponent) === getWitnessKey(previousDeponent)) {
      for (const { id } of await listTranscripts(transaction, caseId, {
        kind: 'witness',
        deponent,
      })) {
        await updateTranscript(transaction, id, { deponent });
      }
    } else {
      deponent = await getWitnessSpelling(transaction, caseId, deponent);
    }
    await updateTranscript(transaction, transcriptId, { ...details, deponent });
  });
}
