import { expect, test } from '@playwright/test';
import {
  openSampleCase,
  setDatabaseMode,
  tapControl,
  tapTwice,
  waitForFrames,
} from './previewActions';
import {
  expectLineAtTop,
  getLine,
  getLineOffset,
  getLinePoint,
  getListBox,
  getPositionButton,
  getSelectionBar,
  goToLine,
  highlightRange,
  openSampleTranscript,
  openTool,
  readPosition,
  scrollByWheel,
  startTouch,
  tapLine,
  waitForRowsAbove,
} from './readerActions';

const countLinesTo = ({ page, line }) => page * 25 + line;
const isScreenAwake = (page) => page.evaluate(() => globalThis.previewControls.isScreenAwake);

/** Returns how many points the bottom of `upperElement` lies below the top of `lowerElement`. */
async function measureOverlap(upperElement, lowerElement) {
  const [upperBox, lowerBox] = [await upperElement.boundingBox(), await lowerElement.boundingBox()];
  return upperBox.y + upperBox.height - lowerBox.y;
}

test('taps on the first and the last line select a range', async ({ page }) => {
  await openSampleTranscript(page);
  await tapLine(page, '22:3');
  await tapLine(page, '22:13', { isOnText: true });
  await expect(getSelectionBar(page)).toContainText('22:3–22:13');
});

test('a long press on an answer selects it with its question', async ({ page }) => {
  await openSampleTranscript(page);
  await startTouch(page, await getLinePoint(page, '22:6', { isOnText: true }));
  await expect(getSelectionBar(page)).toContainText('22:3–22:6');
});

test('a drag along the numbers selects, and scrolls at the edge', async ({ page }) => {
  await openSampleTranscript(page);
  const startPoint = await getLinePoint(page, '22:12');
  const touch = await startTouch(page, startPoint);
  await touch.moveTo(await getLinePoint(page, '22:15'));
  await expect(getSelectionBar(page)).toContainText('22:12–22:15');
  const listBox = await getListBox(page);
  await touch.moveTo({ x: startPoint.x, y: listBox.y + listBox.height - 20 });
  await expect(getSelectionBar(page)).toContainText(/22:12–2[4-9]:/);
});

test('a designation and the reading position persist after a reload', async ({ page }) => {
  await openSampleTranscript(page);
  await tapLine(page, '22:12');
  await tapLine(page, '22:15');
  await tapControl(page, 'Designate');
  await page.getByRole('dialog').getByText('Damages').tap();
  await expect(getSelectionBar(page)).toBeHidden();
  await goToLine(page, '22:11');
  await tapControl(page, 'Back');
  await expect(page.getByText(/^22:11 · /)).toBeVisible();

  await openSampleCase(page);
  await tapControl(page, /^Continue reading/);
  await expectLineAtTop(page, '22:11');
  await tapLine(page, '22:12', { isOnText: true });
  await expect(page.getByRole('group', { name: 'Damages 22:12–22:15' })).toBeVisible();
});

test('a jump puts its line at the top, where it stays through each change of layout', async ({
  page,
}) => {
  await openSampleTranscript(page);
  for (const citation of ['3:17', '40:20', '25:6']) {
    await goToLine(page, citation);
    await waitForRowsAbove(page);
    await expectLineAtTop(page, citation);
  }

  await openTool(page, 'Text settings');
  for (let stepCount = 0; stepCount < 4; stepCount += 1) await tapControl(page, 'Larger text');
  await tapControl(page, 'Close');
  await waitForRowsAbove(page);
  await expectLineAtTop(page, '25:6');

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await expect.poll(async () => (await getListBox(page))?.width).toBe(height);
  await waitForRowsAbove(page);
  await expectLineAtTop(page, '25:6');

  await tapControl(page, 'Back to 40:20');
  await expectLineAtTop(page, '40:20');
});

test('rows added above the viewport do not displace wrapped lines', async ({ page }) => {
  test.skip(page.viewportSize().width > 700, 'The phone, where lines wrap, is the harder case');
  await openSampleTranscript(page);
  await openTool(page, 'Text settings');
  for (let stepCount = 0; stepCount < 4; stepCount += 1) await tapControl(page, 'Larger text');
  await tapControl(page, 'Close');
  await waitForRowsAbove(page);
  const stepDistance = 200;
  for (let stepCount = 0; stepCount < 30; stepCount += 1) {
    const { citation } = await readPosition(page);
    const expectedOffset = (await getLineOffset(page, citation)) + stepDistance;
    // In a browser, FlashList corrects the offset from that of its last scroll event, so rows that
    // arrive in the frame of an earlier correction undo it. A device corrects by a relative distance.
    await setDatabaseMode(page, 'stalled');
    await scrollByWheel(page, -stepDistance);
    await expect(getPositionButton(page)).not.toHaveText(`${citation} of 40`);
    await waitForFrames(page);
    await setDatabaseMode(page, 'normal');
    await waitForFrames(page);
    expect(Math.abs((await getLineOffset(page, citation)) - expectedOffset)).toBeLessThan(2);
  }
});

test('reading at 22:10, an exhibit opens with its link in view and closes at 22:10', async ({
  page,
}) => {
  await openSampleTranscript(page);
  await waitForRowsAbove(page);
  await scrollByWheel(page, await getLineOffset(page, '22:10'));
  await expect(getPositionButton(page)).toHaveText('22:10 of 40');

  await page.getByRole('link', { name: 'Exhibit', exact: true }).first().tap();
  await expect(page.getByText(/Page 1 of 3/)).toBeVisible();
  await expect(getLine(page, '22:22')).toBeInViewport({ ratio: 1 });
  await tapControl(page, 'Next mention');
  await expect(getLine(page, '32:23')).toBeInViewport();

  await tapControl(page, 'Close exhibits');
  await expect(getPositionButton(page)).toHaveText('22:10 of 40');
  await expectLineAtTop(page, '22:10');
});

test('the selection bar does not cover the line that was just tapped', async ({ page }) => {
  await openSampleTranscript(page);
  await waitForRowsAbove(page);
  const citation = '22:25';
  const [lineBox, listBox] = [await getLine(page, citation).boundingBox(), await getListBox(page)];
  await scrollByWheel(page, lineBox.y + lineBox.height - listBox.y - listBox.height);
  await expect(getLine(page, citation)).toBeInViewport({ ratio: 0.9 });
  await tapLine(page, citation);
  await expect(getSelectionBar(page)).toContainText(citation);
  await expect
    .poll(() => measureOverlap(getLine(page, citation), getSelectionBar(page)))
    .toBeLessThan(1);
});

async function isCoveredByPopover(page, citation) {
  const line = await getLine(page, citation).boundingBox();
  const popover = await page.getByRole('dialog').boundingBox();
  const isBeside = popover.x >= line.x + line.width || popover.x + popover.width <= line.x;
  return !isBeside && popover.y < line.y + line.height;
}

test('a popover covers no line of its testimony', async ({ page }) => {
  await openSampleTranscript(page);
  await goToLine(page, '21:12');
  await waitForRowsAbove(page);
  await tapLine(page, '22:2', { isOnText: true });
  await expect.poll(() => isCoveredByPopover(page, '22:8')).toBe(false);
  await expect(getLine(page, '22:1')).toBeInViewport();
});

for (const endCitation of ['3:24', '9:14']) {
  test.describe(`the popover of 3:2–${endCitation}, which does not fit above it`, () => {
    const getLabel = (page) => page.getByText(`Continues to ${endCitation}`);

    async function measureListOverlap(page) {
      const listBox = await getListBox(page);
      return listBox.y + listBox.height - (await page.getByRole('dialog').boundingBox()).y;
    }

    test.beforeEach(async ({ page }) => {
      test.skip(page.viewportSize().width > 700, 'A tablet has room beside the page');
      await openSampleTranscript(page);
      await highlightRange(page, '3:2', endCitation);
      await tapLine(page, '3:4', { isOnText: true });
      await expect(getLabel(page)).toBeVisible();
    });

    test('opens below the list, which shows the tapped line', async ({ page }) => {
      await expect.poll(() => measureListOverlap(page)).toBeLessThan(0);
      await expect(getLine(page, '3:4')).toBeInViewport({ ratio: 1 });
    });

    test('stays below the list after the window is resized', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      // The resize mounts a new list, during which the label has no box.
      await expect
        .poll(async () => (await getLabel(page).boundingBox())?.y ?? Infinity)
        .toBeLessThan(320);
      await expect.poll(() => measureListOverlap(page)).toBeLessThan(0);
      await expect(getLine(page, '3:4')).toBeInViewport({ ratio: 1 });
    });

    test('restores the height of the list when it closes', async ({ page }) => {
      await tapControl(page, 'Close');
      await expect(getLabel(page)).toBeHidden();
      await expect(getLine(page, '3:20')).toBeInViewport();
    });
  });
}

test('a double tap on Highlight does not select the line under the bar', async ({ page }) => {
  await openSampleTranscript(page);
  await tapLine(page, '22:12');
  const { x, y } = await page.getByRole('button', { name: 'Highlight', exact: true }).boundingBox();
  await tapTwice(page, { x: x + 20, y: y + 20 }, () => expect(getSelectionBar(page)).toBeHidden());
  await waitForFrames(page, 20);
  await expect(getSelectionBar(page)).toBeHidden();
});

test("the selection bar's tools stay in one row at 320 points", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSampleTranscript(page);
  await tapLine(page, '22:3');
  const getToolBox = (name) =>
    getSelectionBar(page).getByRole('button', { name, exact: true }).boundingBox();
  expect((await getToolBox('More')).y).toBe((await getToolBox('Highlight')).y);
});

test('a toast does not cover the selection bar', async ({ page }) => {
  await openSampleTranscript(page);
  await tapLine(page, '22:13');
  await tapControl(page, 'Copy');
  const toastButton = page.getByRole('button', { name: 'Dismiss' });
  await expect(toastButton).toBeVisible();
  await tapLine(page, '22:12');
  await expect.poll(() => measureOverlap(toastButton, getSelectionBar(page))).toBeLessThan(0);
});

test('hands-free reading keeps its speed, pauses on touch and stops at the end', async ({
  page,
}) => {
  test.skip(page.viewportSize().width > 700, 'The phone, where lines wrap, is the harder case');
  await openSampleTranscript(page);
  await tapControl(page, 'Read hands-free');
  await expect.poll(() => isScreenAwake(page)).toBe(true);
  const sliderBox = await page.getByRole('slider', { name: 'Lines a second' }).boundingBox();
  const touch = await startTouch(page, {
    x: sliderBox.x + sliderBox.width / 2,
    y: sliderBox.y + 22,
  });
  await touch.moveTo({ x: sliderBox.x + sliderBox.width, y: sliderBox.y + 22 });
  await touch.end();
  await expect(page.getByText('10 lines a second')).toBeVisible();

  // The rate is distance over the page's own clock, so the machine's load does not affect it.
  const start = await readPosition(page);
  await expect
    .poll(async () => countLinesTo(await readPosition(page)) - countLinesTo(start))
    .toBeGreaterThan(45);
  const end = await readPosition(page);
  const linesPerSecond =
    (1000 * (countLinesTo(end) - countLinesTo(start))) / (end.timeMs - start.timeMs);
  expect(Math.abs(linesPerSecond - 10)).toBeLessThan(1);

  const listBox = await getListBox(page);
  await page.touchscreen.tap(listBox.x + listBox.width / 2, listBox.y + 100);
  await expect(page.getByText('Paused')).toBeVisible();
  await expect(getSelectionBar(page)).toBeHidden();
  expect(await isScreenAwake(page)).toBe(false);

  await goToLine(page, '40:2');
  await tapControl(page, 'Read hands-free');
  await expect(page.getByRole('button', { name: 'Stop hands-free reading' })).toBeHidden();
  await expect(page.getByText('End of transcript')).toBeInViewport();
  expect(await isScreenAwake(page)).toBe(false);
});
