export const MAX_BASE_NAME_BYTES = 200;

/**
 * Keeps a name readable: `A/B [2026].pdf` becomes `A-B (2026).pdf`. Besides the characters that
 * file systems reserve, it replaces `[ ] | % #` and the like, which native URI parsers mishandle.
 */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/[/\\:|]/g, '-')
    .replace(/[^\p{L}\p{M}\p{N}().,&'’§_–-]+/gu, ' ')
    .replace(/^[\s.]+/, '');
  const characters = [...baseName].slice(0, MAX_BASE_NAME_BYTES);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_BASE_NAME_BYTES) characters.pop();
  return (characters.join('').trim() || 'Pageline') + extension;
}
