import { expect, test } from '@playwright/test';
import { openSampleCase, tapControl, tapTwice } from './previewActions';
import { getLine } from './readerActions';

async function searchSampleCase(page, query) {
  await openSampleCase(page);
  await tapControl(page, 'Search this case');
  await page.getByLabel('Search testimony').fill(query);
  await expect(page.getByText(/in \d transcripts/)).toBeVisible();
}

test('returning from a hit far down the list restores the scroll position', async ({ page }) => {
  await searchSampleCase(page, 'the');
  const listBox = await page.getByTestId('search-results').boundingBox();
  const center = { x: listBox.x + listBox.width / 2, y: listBox.y + listBox.height / 2 };
  const readCenterLabel = () =>
    page.evaluate(
      ({ x, y }) => document.elementFromPoint(x, y).closest('button')?.getAttribute('aria-label'),
      center,
    );
  await page.mouse.move(center.x, center.y);
  await page.mouse.wheel(0, 12_000);
  // A row has text in its label once the context of its block of hits is read.
  await expect.poll(readCenterLabel).toMatch(/^Jordan Doe [1-9]\d:\S+: \S/);
  const label = await readCenterLabel();

  await page.touchscreen.tap(center.x, center.y);
  await expect(getLine(page, /\d+:\d+/.exec(label)[0])).toBeInViewport();
  await tapControl(page, 'Back');

  await expect.poll(readCenterLabel).toBe(label);
});

test('the sidebar jumps to the hits of a transcript', async ({ page, viewport }) => {
  test.skip(viewport.width < 1000, 'Only a wide screen has the sidebar');
  await searchSampleCase(page, 'the');
  await tapControl(page, /^Priya Raman\s*Apr/);
  await expect(
    page.getByRole('button', { name: /^Priya Raman 2:3: For the/ }).first(),
  ).toBeInViewport();
});

test('a double tap on Code all hits leaves the picker open', async ({ page }) => {
  await searchSampleCase(page, 'written notice');
  const button = page.getByRole('button', { name: 'Code all hits' });
  const { x, y, width, height } = await button.boundingBox();
  const picker = page.getByRole('dialog', { name: 'Code 7 hits' });

  await tapTwice(page, { x: x + width / 2, y: y + height / 2 }, () => picker.waitFor());

  await tapControl(page, 'Whole question and answer', 'switch');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(picker).toBeVisible();
});
