import type { Transcript } from '@/data/core/entities';
import { createLineRange } from '@/data/ranges/lineRange';
import { getPages, listPositionedLines } from '@/data/repositories/transcriptTextRepository';
import { toSourceFile } from '@/features/storage/sourceFile';
import { attachFiles } from '@/features/video/attachFiles';
import { markLineTimes } from '@/features/video/lineTimeActions';
import { loadRecording } from '@/features/video/recordings';
import { formatRunTime, getRunTime } from '@/features/video/runTimes';
import { buildSyncFile } from '../../helpers/buildSyncFile';
import type { ScenarioContext } from '../harness/scenario';
import { addSampleCase } from '../sampleCase';

const DURATION_MS = 4_000_000;

export async function runScenario({ data, pickFile, compare }: ScenarioContext) {
  const { transcripts } = await addSampleCase(data);
  const { id } = transcripts[0] as Transcript;
  const lines = listPositionedLines(await getPages(data.database, id));
  const syncText = buildSyncFile(
    lines.map((line, index) => ({ ...line, timeMs: index % 7 ? index * 3000 : undefined })),
    [{ name: 'Doe.mp4', durationMs: DURATION_MS }],
    'ISO-8859-1',
  );
  const media = { probeFile: async () => ({ durationMs: DURATION_MS, hasVideo: true }) };
  const files = [
    await pickFile('Doe.dvt', syncText),
    await pickFile('Doe.mp4', '\0\0\0\x18ftypisom'),
  ];
  compare('attached', await attachFiles(data, media, id, files.map(toSourceFile)));

  const position = { page: 22, line: 6 };
  const marks = [{ position, kind: 'start', timeMs: 1_590_100 }] as const;
  await markLineTimes(data, await loadRecording(data.database, id), marks);
  for (const transcript of transcripts) {
    const { timeline } = await loadRecording(data.database, transcript.id);
    compare('timeline', [timeline.source, timeline.stretches, timeline.starts]);
    const runTimes = timeline.lines.map((line) => getRunTime(timeline, createLineRange(line)));
    compare('run times', runTimes.map(formatRunTime));
  }
}
