import { memoize } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { Manifest } from './manifestSchema';

type OwnIds = Record<'id' | 'transcriptId', string>;

/** Returns a manifest whose records have new ids and refer to each other as before. */
export async function regenerateIds(
  manifest: Manifest,
  generateId: () => string,
  signal?: AbortSignal,
): Promise<Manifest> {
  const yieldIfDue = createYieldPoint(signal);
  // Each list is its own table, so one mapping serves even if two lists use the same id.
  const mapId = memoize((_packageId: string) => generateId());
  const mapOptionalId = (id: string | null): string | null => (id === null ? null : mapId(id));

  async function mapList<Item>(
    records: readonly Item[],
    getChanges: (record: NoInfer<Item>) => Partial<NoInfer<Item>>,
  ): Promise<Item[]> {
    const mappedRecords = [];
    for (const record of records) {
      mappedRecords.push({ ...record, ...getChanges(record) });
      await yieldIfDue();
    }
    return mappedRecords;
  }

  const mapOwnIds = ({ id, transcriptId }: OwnIds): OwnIds => ({
    id: mapId(id),
    transcriptId: mapId(transcriptId),
  });

  const mapTranscriptId = ({ transcriptId }: Omit<OwnIds, 'id'>): Omit<OwnIds, 'id'> => ({
    transcriptId: mapId(transcriptId),
  });

  return {
    ...manifest,
    transcripts: await mapList(manifest.transcripts, ({ id, witnessId }) => ({
      id: mapId(id),
      witnessId: mapOptionalId(witnessId),
    })),
    witnesses: await mapList(manifest.witnesses, ({ id, distinctIds }) => ({
      id: mapId(id),
      distinctIds: distinctIds.map((distinctId) => mapId(distinctId)),
    })),
    examinations: await mapList(manifest.examinations, (examination) => ({
      ...mapOwnIds(examination),
      witnessId: mapOptionalId(examination.witnessId),
    })),
    folders: await mapList(manifest.folders, ({ id, parentId }) => ({
      id: mapId(id),
      parentId: mapOptionalId(parentId),
    })),
    folderItems: await mapList(manifest.folderItems, ({ folderId, transcriptId }) => ({
      folderId: mapId(folderId),
      transcriptId: mapId(transcriptId),
    })),
    issueCodes: await mapList(manifest.issueCodes, ({ id, transcriptId }) => ({
      id: mapId(id),
      transcriptId: mapOptionalId(transcriptId),
    })),
    designations: await mapList(manifest.designations, (designation) => ({
      id: mapId(designation.id),
      transcriptId: mapId(designation.transcriptId),
      issueCodeId: mapId(designation.issueCodeId),
      answeredIds: designation.answeredIds.map((id) => mapId(id)),
    })),
    markups: await mapList(manifest.markups, mapOwnIds),
    restrictions: await mapList(manifest.restrictions, mapOwnIds),
    errata: await mapList(manifest.errata, mapOwnIds),
    mediaFiles: await mapList(manifest.mediaFiles, mapTranscriptId),
    lineTimes: await mapList(manifest.lineTimes, mapTranscriptId),
    outlines: await mapList(manifest.outlines, ({ id }) => ({ id: mapId(id) })),
    outlineItems: await mapList(manifest.outlineItems, ({ id, outlineId }) => ({
      id: mapId(id),
      outlineId: mapId(outlineId),
    })),
    outlineCitations: await mapList(manifest.outlineCitations, (citation) => ({
      id: mapId(citation.id),
      itemId: mapId(citation.itemId),
      transcriptId: mapOptionalId(citation.transcriptId),
      exhibitId: mapOptionalId(citation.exhibitId),
    })),
    exhibits: await mapList(manifest.exhibits, ({ id, transcriptId }) => ({
      id: mapId(id),
      transcriptId: mapOptionalId(transcriptId),
    })),
  };
}
