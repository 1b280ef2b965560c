import { uniq, uniqBy } from 'es-toolkit';
import type { Examination, NamedExamination, Transcript, Witness } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import { hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';

export type WitnessName = Pick<Witness, 'id' | 'name'>;

/** Lists, in name order, everyone who was deposed or examined in `transcripts`. */
export function listWitnessNames(transcripts: readonly Transcript[]): WitnessName[] {
  const witnesses = transcripts.flatMap(({ witnessId, deponent, examinations }) =>
    witnessId === null
      ? examinations.flatMap(({ witnessId: id, witnessName: name }) =>
          id !== null && name !== null ? { id, name } : [],
        )
      : { id: witnessId, name: deponent },
  );
  return uniqBy(witnesses, ({ id }) => id).sort((first, second) =>
    compareNames(first.name, second.name),
  );
}

/** `Cross by Ms. Okafor`, or `Cross` if the examiner is unknown. */
export function formatExamination({
  kind,
  examiner,
}: Pick<Examination, 'kind' | 'examiner'>): string {
  const kindName = t(`witnesses.kinds.${kind}`);
  return examiner === null ? kindName : t('witnesses.examinationBy', { kind: kindName, examiner });
}

/** `Jordan Doe · Cross by Ms. Okafor` in a day in court, and without the name in a deposition. */
export function formatNamedExamination(examination: NamedExamination): string {
  return [examination.witnessName, formatExamination(examination)].filter(Boolean).join(' · ');
}

/** Names who testifies in `range` of a day in court. It is empty if nobody does, or one is unknown. */
export function formatWitnessesOfRange({ examinations }: Transcript, range: LineRange): string {
  const names = examinations
    .filter((examination) => hasOverlap(examination.range, range))
    .map(({ witnessName }) => witnessName);
  return names.includes(null) ? '' : uniq(names).join(', ');
}
