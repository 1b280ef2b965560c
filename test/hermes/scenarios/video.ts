import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { tagLines } from '@/data/exchanges/tagLines';
import { createLineRange } from '@/data/ranges/lineRange';
import { listUsedIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listLineTimes } from '@/data/repositories/recordingRepository';
import { getPages, listPositionedLines } from '@/data/repositories/transcriptTextRepository';
import { toSourceFile } from '@/features/storage/sourceFile';
import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';
import { Alignment } from '@/features/transcript-replace/Alignment';
import { loadAdmittedTestimony } from '@/features/trial-designations/admittedTestimony';
import { attachFiles } from '@/features/video/attachFiles';
import { computeRunTimes, createClips, listCitations, type Clip } from '@/features/video/clips';
import { markLineTimes } from '@/features/video/lineTimeActions';
import { moveLineTimes } from '@/features/video/moveLineTimes';
import { Playback } from '@/features/video/Playback';
import { loadRecording, loadRecordings } from '@/features/video/recordings';
import { formatRunTime, getRunTime } from '@/features/video/runTimes';
import { analyzeSpeech } from '@/features/video/speechLines';
import { TIME_UPDATE_INTERVAL_MS, type MediaListener } from '@/platform/media';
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

  const stampedText = ['11:59:58 a.m.', '12:00:00 noon', '1:00:02 p.m.']
    .map((stamp, index) => `${index + 1}   ${'Q.  Who signed?'.padEnd(50)}${stamp}\n`)
    .join('');
  const parsed = await parseTranscriptFile(
    'doe.txt',
    new TextEncoder().encode(`0001\n${stampedText}`),
  );
  compare('clock times', await analyzeSpeech(await tagLines(parsed.pages)));

  const pages = await getPages(data.database, id);
  const alignment = await Alignment.create(
    pages,
    pages.filter(({ page }) => page !== position.page),
  );
  compare('moved times', await moveLineTimes(alignment, await listLineTimes(data.database, id)));

  const codeIds = (await listUsedIssueCodes(data.database, id)).map((code) => code.id);
  const testimony = await loadAdmittedTestimony(data.database, codeIds, { transcriptId: id });
  const recordings = await loadRecordings(data.database, [id]);
  compare('totals', computeRunTimes(testimony, recordings));
  compare(
    'played lines',
    await listPlayedLines(data, createClips(recordings, listCitations(testimony))),
  );
}

/** Plays `clips` on a player that seeks at once, and returns the lines that were uncovered. */
async function listPlayedLines({ files }: DataContext, clips: Clip[]) {
  let timeMs = 0;
  let listener: MediaListener | undefined;
  const ignoreCall = () => undefined;
  const player = {
    load: async () => undefined,
    seek: (targetMs: number) => (timeMs = targetMs),
    play: ignoreCall,
    pause: ignoreCall,
    setMuted: ignoreCall,
    setRate: ignoreCall,
    release: ignoreCall,
    View: () => null,
  };
  const playback = new Playback(
    {
      probeFile: async () => null,
      createPlayer(newListener) {
        listener = newListener;
        return player;
      },
    },
    files,
  );
  playback.playClips(clips);
  const playedLines = new Set<unknown>();
  while (playback.store.getState().isPlaying) {
    await Promise.resolve();
    listener?.onTime((timeMs += TIME_UPDATE_INTERVAL_MS));
    const { spokenLine, isCovered } = playback.store.getState();
    if (!isCovered) playedLines.add(spokenLine);
  }
  return [...playedLines];
}
