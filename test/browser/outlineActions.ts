import { expect } from '@playwright/test';
import { tapControl } from './previewActions';
import { startTouch } from './readerActions';

/** Opens an outline of the sample case from Case Home. */
export async function openOutline(page, title = 'Statement of undisputed facts') {
  await tapControl(page, /^Outlines/);
  await tapControl(page, new RegExp(`^${title}`));
  await expect(page.getByRole('button', { name: /^Item 1, / })).toBeVisible();
}

/** Presses the handle of an item, and returns the touch with its start point. */
export async function startItemDrag(page, number) {
  const handle = page.getByRole('button', { name: `Move or change: Item ${number}`, exact: true });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  const point = { x: x + width / 2, y: y + height / 2 };
  return { point, touch: await startTouch(page, point) };
}
