import { expect, test } from '@playwright/test';
import { openOutline, startItemDrag } from './outlineActions';
import { openSampleCase, tapControl } from './previewActions';

const getItem = (page, name) => page.getByRole('button', { name });

test('dragging an item by its handle moves it', async ({ page }) => {
  await openSampleCase(page);
  await openOutline(page);
  const { point, touch } = await startItemDrag(page, 3);
  const firstBox = await getItem(page, /^Item 1, /).boundingBox();

  await touch.moveTo({ x: point.x, y: firstBox.y + 5 });
  await touch.end();

  await expect(getItem(page, /^Item 1, Acme’s own engineer/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a drag that rests at the bottom edge scrolls to the end of a long outline', async ({
  page,
}) => {
  await openSampleCase(page);
  await openOutline(page);
  await tapControl(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: 'Add from an Issue Code' }).tap();
  await tapControl(page, /^Plaintiff/);
  await tapControl(page, 'Dismiss');
  const itemCount = Number(
    /(\d+) facts/.exec(
      await page
        .getByText(/\d+ facts/)
        .last()
        .innerText(),
    )[1],
  );
  await tapControl(page, 'Back');
  await tapControl(page, /^Statement of undisputed facts/);
  const { point, touch } = await startItemDrag(page, 1);

  await touch.moveTo({ x: point.x, y: page.viewportSize().height - 70 });
  await expect(getItem(page, `Add a citation to item ${itemCount}`)).toBeInViewport({ ratio: 1 });
  await touch.end();

  await expect(getItem(page, new RegExp(`^Item ${itemCount}, Section 12`))).toBeVisible();
});
