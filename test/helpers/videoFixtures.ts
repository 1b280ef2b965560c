import { listPositionedLines } from '@/data/repositories/transcriptTextRepository';
import { createCase } from '@/features/cases/caseActions';
import { toSourceFile } from '@/features/storage/sourceFile';
import { attachFiles } from '@/features/video/attachFiles';
import { markLineTimes } from '@/features/video/lineTimeActions';
import { loadRecording } from '@/features/video/recordings';
import { buildSyncFile } from './buildSyncFile';
import { addTranscript, buildPages, parseRange } from './fixtures';
import { createPickedFile } from './importFiles';
import { createTestData } from './testData';
import { buildMediaBytes, createTestMedia } from './testMedia';

export const MS_PER_LINE = 2000;

export function createMediaInput(name, durationMs) {
  return { name, content: buildMediaBytes(durationMs) };
}

/** A sync file in which each line takes MS_PER_LINE, and each of `streams` starts at time 0. */
export function createSyncInput(pages, streams) {
  let stream = 0;
  let timeMs = -MS_PER_LINE;
  const lines = listPositionedLines(pages).map((line) => {
    timeMs += MS_PER_LINE;
    if (timeMs >= streams[stream].durationMs) [stream, timeMs] = [stream + 1, 0];
    return { ...line, stream, timeMs };
  });
  return { name: 'doe.dvt', content: buildSyncFile(lines, streams) };
}

/** Attaches `{ name, content }` inputs as if the user had picked them. */
export async function attachInputs(data, transcriptId, inputs, options) {
  const sources = [];
  for (const { name, content } of inputs) {
    sources.push(toSourceFile(await createPickedFile(data, name, content)));
  }
  return attachFiles(data, createTestMedia(data.files.fileSystem), transcriptId, sources, options);
}

/** Attaches a file of each of `durations`, by default one for all `pages`, and their sync file. */
export function addRecording(
  data,
  transcriptId,
  pages,
  durations = [pages.length * 25 * MS_PER_LINE],
) {
  const streams = durations.map((durationMs, index) => ({
    name: `doe ${index + 1}.mp4`,
    durationMs,
  }));
  return attachInputs(data, transcriptId, [
    ...streams.map(({ name, durationMs }) => createMediaInput(name, durationMs)),
    createSyncInput(pages, streams),
  ]);
}

/** Adds a case with one transcript, which has no media yet. */
export async function setUpVideoCase(pages = buildPages()) {
  const data = await createTestData();
  const { id: caseId } = await createCase(data, 'Smith v. Acme');
  const { id: transcriptId } = await addTranscript(data, caseId, { pages });
  const load = () => loadRecording(data.database, transcriptId);
  return {
    data,
    caseId,
    transcriptId,
    pages,
    load,
    attach: (...inputs) => attachInputs(data, transcriptId, inputs),
    addRecording: (durations) => addRecording(data, transcriptId, pages, durations),
    getSpan: async (citation) => (await load()).timeline.getSpan(parseRange(citation)),
    markTime: async (citation, kind, timeMs) =>
      markLineTimes(data, await load(), [{ position: parseRange(citation).start, kind, timeMs }]),
  };
}
