import { expect } from '@playwright/test';
import { openSampleCase, tapControl } from './previewActions';

const FINGER_REST_MS = 200;

export const getLine = (page, citation) => page.getByTestId(`transcript-line-${citation}`);
export const getPositionButton = (page) => page.getByTestId('reading-position');
export const getSelectionBar = (page) => page.getByRole('toolbar', { name: 'Selected lines' });
export const getListBox = (page) => page.getByTestId('transcript-list').boundingBox();

export async function openSampleTranscript(page, deponent = 'Jordan Doe') {
  await openSampleCase(page);
  await tapControl(page, new RegExp(`^Deposition of ${deponent}`));
  await expect(getPositionButton(page)).toBeVisible();
}

/** Returns the distance in points from the top of the list to the top of a line. */
export async function getLineOffset(page, citation) {
  const [lineBox, listBox] = await Promise.all([
    getLine(page, citation).boundingBox(),
    getListBox(page),
  ]);
  return lineBox && listBox ? lineBox.y - listBox.y : NaN;
}

export async function expectLineAtTop(page, citation) {
  await expect.poll(async () => Math.abs(await getLineOffset(page, citation))).toBeLessThan(1.5);
}

/**
 * Waits until a jump has added the rows above its target and confirmed its offset. A wheel sends
 * no drag event, so the list would undo an earlier scroll.
 */
export function waitForRowsAbove(page) {
  return expect(page.getByTestId('transcript-list')).toHaveAttribute('aria-busy', 'false');
}

export async function goToLine(page, citation) {
  await getPositionButton(page).tap();
  await page.getByLabel('Page', { exact: true }).fill(citation);
  await tapControl(page, 'Go');
  await expect(getPositionButton(page)).toContainText(`${citation} of`);
}

/** Returns a point on a line's number, or with `isOnText` at the right end of its text. */
export async function getLinePoint(page, citation, { isOnText = false } = {}) {
  const box = await getLine(page, citation).boundingBox();
  return { x: isOnText ? box.x + box.width - 40 : box.x + 16, y: box.y + 12 };
}

export async function tapLine(page, citation, options) {
  const { x, y } = await getLinePoint(page, citation, options);
  await page.touchscreen.tap(x, y);
}

/** Puts a finger down, and returns the functions that move and lift it. */
export async function startTouch(page, startPoint) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let point = startPoint;
  await dispatchTouch('touchStart', [point]);
  return {
    async moveTo(endPoint, stepCount = 8) {
      for (let remainingCount = stepCount; remainingCount > 0; remainingCount -= 1) {
        point = {
          x: point.x + (endPoint.x - point.x) / remainingCount,
          y: point.y + (endPoint.y - point.y) / remainingCount,
        };
        await dispatchTouch('touchMove', [point]);
      }
      // A finger lifted in motion starts a fling, and Chromium ignores the tap that stops a fling.
      await page.waitForTimeout(FINGER_REST_MS);
    },
    end: () => dispatchTouch('touchEnd', []),
  };
}

/** Scrolls by an exact distance, without momentum. A positive distance moves towards the end. */
export async function scrollByWheel(page, distance) {
  const box = await getListBox(page);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.wheel(0, distance);
}

/** Presses a header button, which at compact width is an entry of the overflow menu. */
export async function openTool(page, name) {
  if (page.viewportSize().width < 700) await tapControl(page, 'More actions');
  await tapControl(page, name);
}

/** Presses a tool of the selection bar, which on a narrow screen can be under More. */
export async function tapSelectionTool(page, name) {
  const selectionBar = getSelectionBar(page);
  await expect(selectionBar).toBeVisible();
  const tool = selectionBar.getByRole('button', { name, exact: true });
  if (!(await tool.isVisible())) await tapControl(page, 'More');
  await tapControl(page, name);
}

/** Returns the reading position with the time at which the page showed it. */
export function readPosition(page) {
  return getPositionButton(page).evaluate((button) => {
    const [citation, pageNumber, lineNumber] = button.textContent.match(/^(\d+):(\d+)/);
    return {
      citation,
      page: Number(pageNumber),
      line: Number(lineNumber),
      timeMs: performance.now(),
    };
  });
}

/** Highlights a range of any length, and leaves its first line at the top. */
export async function highlightRange(page, startCitation, endCitation) {
  await goToLine(page, startCitation);
  await waitForRowsAbove(page);
  await tapLine(page, startCitation);
  await expect(getSelectionBar(page)).toBeVisible();
  await goToLineFromMenu(page, endCitation);
  await tapLine(page, endCitation);
  await tapControl(page, 'Highlight');
  await expect(getSelectionBar(page)).toBeHidden();
  await goToLineFromMenu(page, startCitation);
}

/** A selection on a phone hides the position button, which `goToLine` taps. */
async function goToLineFromMenu(page, citation) {
  await tapControl(page, 'More actions');
  await tapControl(page, 'Go to page and line');
  await page.getByLabel('Page', { exact: true }).fill(citation);
  await tapControl(page, 'Go');
  await expectLineAtTop(page, citation);
  await waitForRowsAbove(page);
}
