import type { Transcript } from '@/data/core/entities';
import { compareNames, getWitnessKey } from '@/data/core/names';

export interface WitnessGroup {
  key: string;
  name: string;
  transcripts: Transcript[];
}

/** Groups by deponent, ignoring letter case and spacing, and sorts by name. */
export function groupByWitness(transcripts: readonly Transcript[]): WitnessGroup[] {
  const witnessByKey = new Map<string, WitnessGroup>();
  for (const transcript of transcripts) {
    const key = getWitnessKey(transcript.deponent);
    const witness = witnessByKey.get(key) ?? { key, name: transcript.deponent, transcripts: [] };
    witness.transcripts.push(transcript);
    witnessByKey.set(key, witness);
  }
  return [...witnessByKey.values()].sort((first, second) => compareNames(first.name, second.name));
}
