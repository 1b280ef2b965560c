import { uniq } from 'es-toolkit';
import type { IssueCode, Transcript } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import type { SqlReader } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import {
  mergeDesignationDrafts,
  type DesignationDraft,
  type DesignationWrite,
} from '@/features/annotations/designationActions';
import { decodeWithConsent, type ConfirmConversion } from '@/features/transcript-parser/decodeText';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { assertListSize } from '@/features/trial-designations/list-parser/parseDesignationList';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import type { ImportPreview } from './buildImportPreview';

export interface ImportTarget {
  issueCode: IssueCode;
  /** All transcripts of the case, so that a heading which names another witness is recognized. */
  transcripts: Transcript[];
  /** The `transcripts` in which `issueCode` can be used. */
  eligibleTranscripts: Transcript[];
}

export async function loadImportTarget(sql: SqlReader, issueCodeId: string): Promise<ImportTarget> {
  const issueCode = await getIssueCode(sql, issueCodeId);
  const transcripts = await listTranscripts(sql, issueCode.caseId);
  const eligibleTranscripts = transcripts.filter(({ id }) =>
    [null, id].includes(issueCode.transcriptId),
  );
  return { issueCode, transcripts, eligibleTranscripts };
}

const DOCUMENT_EXTENSION = /\.(?:pdf|docx?|xlsx?|rtf|numbers|pages|zip)$/i;

/** Returns the text of a picked TXT or CSV file, and discards the file. */
export async function readListFile(
  data: DataContext,
  file: PickedFile,
  confirmConversion: ConfirmConversion,
): Promise<string> {
  try {
    if (DOCUMENT_EXTENSION.test(file.name)) {
      throw new UserFacingError(
        `Unsupported extension in list file name ${file.name}`,
        t('trial.import.errors.notText'),
      );
    }
    assertListSize(file.size);
    return await decodeWithConsent(
      await data.files.fileSystem.readBytes(file.uri),
      confirmConversion,
    );
  } catch (error) {
    if (!(error instanceof TranscriptRejectionError)) throw error;
    // The decoder's user messages refer to transcripts and court reporters.
    const key = error.reason === 'notTranscript' ? 'notText' : 'notUtf8';
    throw new UserFacingError(error.message, t(`trial.import.errors.${key}`));
  } finally {
    await data.files.discardFile(file.uri);
  }
}

/**
 * Adds the preview's ranges in one transaction. A range that is repeated, or that `issueCode`
 * already has, adds its objections and its links to the one designation.
 */
export function importDesignationList(
  data: DataContext,
  issueCode: IssueCode,
  preview: ImportPreview,
): Promise<DesignationWrite> {
  const drafts = preview.sections
    .flatMap((section) => section.rows)
    .flatMap((row): DesignationDraft[] => {
      if (!('range' in row) || row.status === 'existing') return [];
      const { transcriptId, range } = row;
      const objections = uniq(row.objections);
      const answeredIds = uniq(row.answered.map(({ id }) => id));
      return [{ transcriptId, issueCodeId: issueCode.id, range, objections, answeredIds }];
    });
  return mergeDesignationDrafts(data, drafts);
}
