import { UserFacingError } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { assertListSize } from '@/features/trial-designations/list-parser/parseDesignationList';

const DOCUMENT_EXTENSION = /\.(?:pdf|docx?|xlsx?|rtf|numbers|pages|zip)$/i;

/** Returns the text of a picked TXT or CSV file, and discards the file. */
export async function readListFile(data: DataContext, file: PickedFile): Promise<string> {
  try {
    if (DOCUMENT_EXTENSION.test(file.name)) {
      throw new UserFacingError(
        `Unsupported list extension: ${file.name}`,
        t('trial.import.errors.notText'),
      );
    }
    assertListSize(file.size);
    // Not fatal: Excel's default CSV is not UTF-8, but its digits and separators are ASCII.
    const text = new TextDecoder().decode(await data.files.fileSystem.readBytes(file.uri));
    if (text.includes('\0')) {
      throw new UserFacingError(
        `List file contains NUL: ${file.name}`,
        t('trial.import.errors.notUtf8'),
      );
    }
    return text;
  } finally {
    await data.files.discardFile(file.uri);
  }
}
