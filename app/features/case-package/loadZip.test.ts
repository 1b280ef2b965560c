import JSZip from 'jszip';
import { buildZip } from '../../../test/helpers/buildZip';
import { listZipEntries } from './loadZip';

test('loadAsync awaits yieldIfDue between its three passes', async () => {
  const yieldIfDue = jest.fn(async () => undefined);
  await JSZip.loadAsync(await buildZip({ 'a.txt': 'text' }), { yieldIfDue });
  expect(yieldIfDue).toHaveBeenCalledTimes(2);
});

test('a zip with a comment of the maximum length is listed', async () => {
  const bytes = await buildZip({ 'a.txt': 'text' }, { comment: 'x'.repeat(65_535) });
  expect(await listZipEntries(bytes)).toMatchObject([{ name: 'a.txt' }]);
});

test('a truncated zip is not mistaken for a zip that is stored in it', async () => {
  const zip = new JSZip()
    .file('inner.zip', await buildZip({ 'a.txt': 'text' }))
    .file('large.pdf', new Uint8Array(2_000_000));
  const bytes = (await zip.generateAsync({ type: 'uint8array' })).subarray(0, 1_500_000);
  await expect(listZipEntries(bytes)).rejects.toMatchObject({ reason: 'truncated' });
});
