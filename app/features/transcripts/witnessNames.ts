import { uniqBy } from 'es-toolkit';
import { compareNames, getNameKey, getWitnessKey } from '../../data/core/names';
import type { SqlReader } from '../../data/database/Database';
import { listTranscripts } from '../../data/repositories/transcriptRepository';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the case's spelling of a name that differs only in letter case or spacing. */
export async function getWitnessSpelling(
  sql: SqlReader,
  caseId: string,
  deponent: string,
): Promise<string> {
  const [transcript] = await listTranscripts(sql, caseId, { kind: 'witness', deponent });
  return transcript?.deponent ?? deponent;
}

function getNameWords(name: string): string[] {
  return getNameKey(name)
    .split(/[\s.,]+/)
    .filter(Boolean);
}

/**
 * Suggests known names that contain `typedName` or end in the same word, so that `J. Doe` offers
 * `Jordan Doe`. Suggests nothing once the typed name is a known one.
 */
export function suggestWitnessNames(knownNames: readonly string[], typedName: string): string[] {
  const typedKey = getWitnessKey(typedName);
  if (knownNames.some((name) => getWitnessKey(name) === typedKey)) return [];
  const lastTypedWord = getNameWords(typedName).at(-1);
  return uniqBy(knownNames, getWitnessKey)
    .filter(
      (name) =>
        getWitnessKey(name).includes(typedKey) || getNameWords(name).at(-1) === lastTypedWord,
    )
    .sort(compareNames)
    .slice(0, MAX_SUGGESTION_COUNT);
}
