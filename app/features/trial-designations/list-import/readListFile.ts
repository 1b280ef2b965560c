import { UserFacingError } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { decodeWithConsent, type ConfirmConversion } from '@/features/transcript-parser/decodeText';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { assertListSize } from '@/features/trial-designations/list-parser/parseDesignationList';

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
        `Unsupported list extension: ${file.name}`,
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
    // The decoder's own messages speak of transcripts and court reporters.
    const key = error.reason === 'notTranscript' ? 'notText' : 'notUtf8';
    throw new UserFacingError(error.message, t(`trial.import.errors.${key}`));
  } finally {
    await data.files.discardFile(file.uri);
  }
}
