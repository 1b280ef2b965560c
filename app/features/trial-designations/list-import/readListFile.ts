import { CancellationError, UserFacingError } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import {
  decodeText,
  previewConversion,
  type ConversionPreview,
} from '@/features/transcript-parser/decodeText';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { assertListSize } from '@/features/trial-designations/list-parser/parseDesignationList';

const DOCUMENT_EXTENSION = /\.(?:pdf|docx?|xlsx?|rtf|numbers|pages|zip)$/i;

/** Resolves with false if the user declines. */
type ConfirmConversion = (preview: ConversionPreview) => Promise<boolean>;

async function decodeList(
  bytes: Uint8Array,
  confirmConversion: ConfirmConversion,
): Promise<string> {
  try {
    return decodeText(bytes);
  } catch (error) {
    if (!(error instanceof TranscriptRejectionError && error.reason === 'notUtf8')) throw error;
    if (!(await confirmConversion(previewConversion(bytes)))) throw new CancellationError();
    return decodeText(bytes, { convert: true });
  }
}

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
    return await decodeList(await data.files.fileSystem.readBytes(file.uri), confirmConversion);
  } catch (error) {
    if (!(error instanceof TranscriptRejectionError)) throw error;
    // The decoder's own messages speak of transcripts and court reporters.
    const key = error.reason === 'notTranscript' ? 'notText' : 'notUtf8';
    throw new UserFacingError(error.message, t(`trial.import.errors.${key}`));
  } finally {
    await data.files.discardFile(file.uri);
  }
}
