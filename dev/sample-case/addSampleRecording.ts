import { sumBy } from 'es-toolkit';
import type { LineTime } from '@/data/core/recording';
import type { DataContext } from '@/data/dataContext';
import { setLineTimes, setMediaFiles } from '@/data/repositories/recordingRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { analyzeSpeech } from '@/features/video/speechLines';

export const SAMPLE_RECORDING_DURATION_MS = 40 * 60_000;

/** Attaches the recording in `bytes`, with a time for each line from `firstPage` on. */
export async function addSampleRecording(
  { database, files }: DataContext,
  transcriptId: string,
  firstPage: number,
  bytes: Uint8Array,
): Promise<void> {
  const { lines } = await analyzeSpeech(await getPages(database, transcriptId, firstPage));
  const msPerWord = SAMPLE_RECORDING_DURATION_MS / sumBy(lines, ({ wordCount }) => wordCount);
  const lineTimes: LineTime[] = [];
  let wordOffset = 0;
  for (const { page, line, wordCount } of lines) {
    const timeMs = Math.round(wordOffset * msPerWord);
    lineTimes.push({ page, line, kind: 'syncFile', fileIndex: 0, timeMs });
    wordOffset += wordCount;
  }
  await files.writeWithRollback(async (createFilePath) => {
    const filePath = createFilePath('mp4');
    await files.fileSystem.writeBytes(files.getUri(filePath), bytes);
    const file = {
      name: 'Doe, Jordan 2026-03-03.mp4',
      size: bytes.length,
      durationMs: SAMPLE_RECORDING_DURATION_MS,
      hasVideo: true,
      filePath,
    };
    await database.write(async (transaction) => {
      await setMediaFiles(transaction, transcriptId, [file]);
      await setLineTimes(transaction, transcriptId, lineTimes);
    });
  });
}
