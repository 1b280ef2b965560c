import { writeTemporaryFile } from '../../../dev/sample-case/writeTemporaryFile';
import {
  buildPages,
  buildPagesFromTexts,
  buildTranscriptText,
} from '../../../test/helpers/fixtures';
import { editWords, generateTurns, layOutTurns } from '../../../test/helpers/replaceVersions';
import { createMediaInput, MS_PER_LINE, setUpVideoCase } from '../../../test/helpers/videoFixtures';
import { listLineTimes } from '@/data/repositories/recordingRepository';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement, planRestoration } from '@/features/transcript-replace/planReplacement';

const listTexts = (pages) => pages.flatMap(({ lines }) => lines.map(({ text }) => text));

async function planPages({ data, transcriptId }, pages) {
  const bytes = new TextEncoder().encode(buildTranscriptText(pages));
  return planReplacement(data, transcriptId, await writeTemporaryFile(data, 'final.txt', bytes));
}

async function replacePages(videoCase, pages) {
  const plan = await planPages(videoCase, pages);
  return { plan, version: await applyReplacement(videoCase.data, plan, new Map()) };
}

const shiftPages = (pages) => buildPagesFromTexts(['', '', '', ...listTexts(pages)]);

test('times and trims follow their lines', async () => {
  const videoCase = await setUpVideoCase();
  await videoCase.addRecording();
  await videoCase.markTime('2:1', 'end', 51_700);
  await replacePages(videoCase, shiftPages(videoCase.pages));
  expect(await videoCase.getSpan('2:4')).toMatchObject({
    start: { timeMs: 50_000, precision: 'exact' },
    end: { timeMs: 51_700, precision: 'exact' },
  });
});

test('the time of a removed line is listed as lost', async () => {
  const videoCase = await setUpVideoCase();
  await videoCase.addRecording();
  const texts = listTexts(videoCase.pages).filter((_text, index) => index !== 30 && index !== 31);
  const { lineTimes } = await planPages(videoCase, buildPagesFromTexts(texts));
  expect(lineTimes.lostPositions).toEqual(
    expect.arrayContaining([
      { page: 2, line: 6 },
      { page: 2, line: 7 },
    ]),
  );
});

test('after a reflow with edits, every exact time is on a line that starts with its word', async () => {
  const turns = generateTurns(3, 8);
  const rough = layOutTurns(turns, { lineWidth: 50 });
  const final = layOutTurns(editWords(turns, 0.02, 3), { lineWidth: 44 });
  const videoCase = await setUpVideoCase(rough.pages);
  await videoCase.addRecording();

  const { plan } = await replacePages(videoCase, final.pages);

  const exactTimes = plan.lineTimes.lineTimes.filter(({ kind }) => kind === 'syncFile');
  const wordOffsets = exactTimes.map(({ page, line, timeMs }) => {
    const [oldId] = rough.lines[timeMs / MS_PER_LINE].ids;
    return Math.abs(final.lines[(page - 1) * 25 + line - 1].ids[0] - oldId) || 0;
  });
  expect(exactTimes.length).toBeGreaterThan(50);
  expect(plan.lineTimes.estimatedCount).toBeGreaterThan(20);
  // The offset is 1 where the line's first word was itself deleted.
  expect(Math.max(...wordOffsets)).toBeLessThanOrEqual(1);
});

test('the time codes of a draft are kept for a final version without any', async () => {
  const pages = buildPages({ pageCount: 2 });
  pages
    .flatMap(({ lines }) => lines)
    .forEach((line, index) => (line.timestamp = `00:00:${10 + index}`));
  const videoCase = await setUpVideoCase(pages);
  await videoCase.attach(createMediaInput('doe.mp4', 90_000));
  await replacePages(videoCase, shiftPages(pages));
  expect((await videoCase.getSpan('1:5')).start).toMatchObject({
    timeMs: 11_000,
    precision: 'exact',
  });
});

test('restoring the earlier version restores the lost times', async () => {
  const videoCase = await setUpVideoCase();
  const { data, transcriptId, pages } = videoCase;
  await videoCase.addRecording();
  const expectedTimes = await listLineTimes(data.database, transcriptId);
  const { version } = await replacePages(videoCase, shiftPages(pages.slice(0, 2)));
  await applyReplacement(data, await planRestoration(data, version), new Map());
  expect(await listLineTimes(data.database, transcriptId)).toEqual(expectedTimes);
});

test('a plan is refused after a time has changed', async () => {
  const videoCase = await setUpVideoCase();
  await videoCase.addRecording();
  const plan = await planPages(videoCase, shiftPages(videoCase.pages));
  await videoCase.markTime('1:2', 'start', 2100);
  await expect(applyReplacement(videoCase.data, plan, new Map())).rejects.toThrow('changed after');
});
