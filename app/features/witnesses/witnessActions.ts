import { union, without } from 'es-toolkit';
import { MAX_WITNESS_NAME_LENGTH, type Witness } from '@/data/core/entities';
import { RowNotFoundError, UserFacingError } from '@/data/core/errors';
import { requireName } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { listTranscripts, updateTranscript } from '@/data/repositories/transcriptRepository';
import {
  deleteUnusedWitnesses,
  listWitnesses,
  moveTestimony,
  putExaminations,
  putWitnesses,
} from '@/data/repositories/witnessRepository';
import { getCitedName } from '@/features/citations/getCitedName';
import { t } from '@/i18n';
import { findWitnessByName } from './storeExaminations';

type WitnessReference = Pick<Witness, 'id' | 'caseId'>;

async function getWitness(sql: SqlReader, { id, caseId }: WitnessReference): Promise<Witness> {
  const witness = (await listWitnesses(sql, caseId)).find((stored) => stored.id === id);
  if (!witness) throw new RowNotFoundError(`Witness not found: witnessId ${id}`);
  return witness;
}

async function assertUnusedName(sql: SqlReader, { id, caseId, name }: Witness): Promise<void> {
  const duplicate = findWitnessByName(await listWitnesses(sql, caseId), name);
  if (!duplicate || duplicate.id === id) return;
  throw new UserFacingError(
    `Duplicate witness name: witnessId ${duplicate.id} has the same name key`,
    t('witnesses.errors.nameUsed', { name: duplicate.name }),
  );
}

/** A `citedName` that is empty or the surname is stored as null, so that it follows later renames. */
export function renameWitness(
  { database }: DataContext,
  reference: WitnessReference,
  typed: { name: string; citedName: string },
): Promise<void> {
  return database.write(async (transaction) => {
    const previous = await getWitness(transaction, reference);
    const name = requireName(typed.name, MAX_WITNESS_NAME_LENGTH);
    const citedName =
      typed.citedName.trim() && requireName(typed.citedName, MAX_WITNESS_NAME_LENGTH);
    const isDefault = citedName === '' || citedName === getCitedName(name);
    const witness = { ...previous, name, citedName: isDefault ? null : citedName };
    await assertUnusedName(transaction, witness);
    await putWitnesses(transaction, [witness]);
    for (const transcript of await listTranscripts(transaction, witness.caseId)) {
      if (transcript.witnessId !== witness.id || transcript.filedName !== previous.name) continue;
      await updateTranscript(transaction, transcript.id, { filedName: name });
    }
  });
}

/** Records that two witnesses with similar names are different people. Returns the undo function. */
export async function keepWitnessesApart(
  { database }: DataContext,
  first: WitnessReference,
  second: WitnessReference,
): Promise<() => Promise<void>> {
  const setDistinct = (isDistinct: boolean): Promise<void> =>
    database.write(async (transaction) => {
      const witness = await getWitness(transaction, first);
      const otherIds = without(witness.distinctIds, second.id);
      const distinctIds = isDistinct ? [...otherIds, second.id] : otherIds;
      await putWitnesses(transaction, [{ ...witness, distinctIds }]);
    });
  await setDistinct(true);
  return () => setDistinct(false);
}

/** Gives all testimony of `removed` to `kept`, and deletes `removed`. Returns the undo function. */
export async function combineWitnesses(
  { database }: DataContext,
  kept: WitnessReference,
  removed: WitnessReference,
): Promise<() => Promise<void>> {
  const { caseId } = kept;
  const { source, target, transcripts } = await database.write(async (transaction) => {
    const before = {
      source: await getWitness(transaction, removed),
      target: await getWitness(transaction, kept),
      transcripts: await listTranscripts(transaction, caseId, {
        kind: 'witness',
        witnessId: removed.id,
      }),
    };
    // Whoever was kept apart from either witness stays apart from the combined one.
    const distinctIds = (await listWitnesses(transaction, caseId))
      .filter(
        ({ id, distinctIds: ids }) =>
          ids.includes(removed.id) || before.source.distinctIds.includes(id),
      )
      .map(({ id }) => id);
    const combinedWitness = {
      ...before.target,
      citedName: before.target.citedName ?? before.source.citedName,
      distinctIds: without(union(before.target.distinctIds, distinctIds), kept.id),
    };
    await putWitnesses(transaction, [combinedWitness]);
    const transcriptIds = before.transcripts.map(({ id }) => id);
    await moveTestimony(transaction, removed.id, kept.id, transcriptIds);
    await deleteUnusedWitnesses(transaction, caseId);
    return before;
  });

  const movedIds = new Set(
    transcripts
      .flatMap((transcript) => [transcript, ...transcript.examinations])
      .flatMap(({ id, witnessId }) => (witnessId === source.id ? id : [])),
  );
  return () =>
    database.write(async (transaction) => {
      await assertUnusedName(transaction, source);
      const { name } = await getWitness(transaction, kept);
      await putWitnesses(transaction, [source, { ...target, name }]);
      const scope = { kind: 'witness', witnessId: kept.id } as const;
      for (const transcript of await listTranscripts(transaction, caseId, scope)) {
        if (movedIds.has(transcript.id)) {
          await updateTranscript(transaction, transcript.id, { witnessId: source.id });
        }
        await putExaminations(
          transaction,
          transcript.examinations
            .filter(({ id, witnessId }) => movedIds.has(id) && witnessId === kept.id)
            .map((examination) => ({ ...examination, witnessId: source.id })),
        );
      }
      await deleteUnusedWitnesses(transaction, caseId);
    });
}

/** Moves a witness's testimony in `transcriptIds` to a new witness, who is kept apart from them. */
export function separateWitness(
  { database, generateId }: DataContext,
  { id, caseId }: WitnessReference,
  transcriptIds: readonly string[],
  typedName: string,
): Promise<void> {
  return database.write(async (transaction) => {
    const name = requireName(typedName, MAX_WITNESS_NAME_LENGTH);
    const witness = { id: generateId(), caseId, name, citedName: null, distinctIds: [id] };
    await assertUnusedName(transaction, witness);
    await putWitnesses(transaction, [witness]);
    await moveTestimony(transaction, id, witness.id, transcriptIds);
    for (const transcript of await listTranscripts(transaction, caseId)) {
      // The earlier name must no longer resolve a typed citation to this transcript.
      if (transcript.witnessId !== witness.id) continue;
      await updateTranscript(transaction, transcript.id, { filedName: name });
    }
    await deleteUnusedWitnesses(transaction, caseId);
  });
}
