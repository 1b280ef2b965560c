import JSZip from 'jszip';

/** Returns a zip with these contents, by entry path. `options` go to jszip's generateAsync. */
export function buildZip(
  contentByPath: Record<string, string | Uint8Array>,
  options: JSZip.JSZipGeneratorOptions = {},
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentByPath)) zip.file(path, content);
  return zip.generateAsync({ compression: 'DEFLATE', ...options, type: 'uint8array' });
}
