import { tapControl } from './previewActions';

/** Fills the open WebDAV form and taps Connect. The defaults are the preview's test login. */
export async function submitWebDavForm(
  page,
  { url = 'files.test/dav', username = 'aokafor', password = 'pageline' } = {},
) {
  await page.getByLabel('Server address').fill(url);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapControl(page, 'Connect');
}

export async function openDirectories(page, ...names) {
  for (const name of names) await tapControl(page, `${name}, folder`);
}
