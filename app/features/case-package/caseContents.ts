import type {
  Designation,
  Erratum,
  Examination,
  Exhibit,
  Folder,
  FolderItem,
  IssueCode,
  Markup,
  Restriction,
  Transcript,
  Witness,
} from '@/data/core/entities';
import type { Outline, OutlineCitation, OutlineItem } from '@/data/core/outline';
import { createYieldPoint } from '@/data/core/progress';
import type { MediaFile, PageTimes } from '@/data/core/recording';
import type { SqlReader } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import { getCase } from '@/data/repositories/caseRepository';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listErrata } from '@/data/repositories/erratumRepository';
import { listExhibits } from '@/data/repositories/exhibitRepository';
import { listFolderItems, listFolders } from '@/data/repositories/folderRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import {
  listOutlineCitations,
  listOutlineItems,
  listOutlines,
} from '@/data/repositories/outlineRepository';
import { listMediaFiles, listPageTimes } from '@/data/repositories/recordingRepository';
import { listRestrictions } from '@/data/repositories/restrictionRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listWitnesses } from '@/data/repositories/witnessRepository';

export type WithFileSize<Entity> = Entity & { fileSize: number };

/** The rows of a case that a package can contain, which exclude saved reports. */
export interface CaseContents {
  caseName: string;
  caseNumber: string | null;
  witnesses: Witness[];
  examinations: Examination[];
  transcripts: WithFileSize<Transcript>[];
  folders: Folder[];
  folderItems: FolderItem[];
  issueCodes: IssueCode[];
  designations: Designation[];
  markups: Markup[];
  restrictions: Restriction[];
  errata: Erratum[];
  /** Only the records: a package never contains the media files. */
  mediaFiles: MediaFile[];
  lineTimes: PageTimes[];
  exhibits: WithFileSize<Exhibit>[];
  outlines: Outline[];
  outlineItems: OutlineItem[];
  outlineCitations: OutlineCitation[];
}

export async function loadCaseContents(
  data: Pick<DataContext, 'files'> & { database: SqlReader },
  caseId: string,
): Promise<CaseContents> {
  const { database, files } = data;
  const yieldIfDue = createYieldPoint();

  async function addFileSizes<Entity extends { filePath: string }>(
    entities: readonly Entity[],
  ): Promise<WithFileSize<Entity>[]> {
    const sizedEntities = [];
    for (const entity of entities) {
      // An unreadable file is reported by name during export, where the user can leave it out.
      const fileSize = await files.fileSystem.getSize(files.getUri(entity.filePath)).catch(() => 0);
      sizedEntities.push({ ...entity, fileSize });
      await yieldIfDue();
    }
    return sizedEntities;
  }

  const transcripts = await addFileSizes(await listTranscripts(database, caseId));

  async function listPerTranscript<Item>(
    listItems: (sql: SqlReader, transcriptId: string) => Promise<Item[]>,
  ): Promise<Item[]> {
    const lists = [];
    for (const { id } of transcripts) {
      lists.push(await listItems(database, id));
      await yieldIfDue();
    }
    return lists.flat();
  }

  const { name: caseName, caseNumber } = await getCase(database, caseId);
  return {
    caseName,
    caseNumber,
    witnesses: await listWitnesses(database, caseId),
    examinations: transcripts.flatMap(({ examinations }) => examinations),
    transcripts,
    folders: await listFolders(database, caseId),
    folderItems: await listFolderItems(database, caseId),
    issueCodes: await listIssueCodes(database, caseId),
    designations: await listPerTranscript(listDesignations),
    markups: await listPerTranscript(listMarkups),
    restrictions: await listPerTranscript(listRestrictions),
    errata: await listPerTranscript(listErrata),
    mediaFiles: await listPerTranscript(listMediaFiles),
    lineTimes: await listPerTranscript(listPageTimes),
    exhibits: await addFileSizes(await listExhibits(database, caseId)),
    outlines: await listOutlines(database, caseId),
    outlineItems: await listOutlineItems(database, { caseId }),
    outlineCitations: await listOutlineCitations(database, { caseId }),
  };
}
