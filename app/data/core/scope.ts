import type { Scope, Transcript } from './entities';
import { getWitnessKey } from './names';

export function isInScope(transcript: Pick<Transcript, 'id' | 'deponent'>, scope: Scope): boolean {
  switch (scope.kind) {
    case 'case':
      return true;
    case 'witness':
      return getWitnessKey(transcript.deponent) === getWitnessKey(scope.deponent);
    case 'transcript':
      return transcript.id === scope.transcriptId;
  }
}
