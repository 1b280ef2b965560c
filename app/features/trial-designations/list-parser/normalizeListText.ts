/** Reduces the dashes, quotes and spaces that word processors substitute to their ASCII forms. */
export function normalizeListText(text: string): string {
  const asciiText = /[^\t -~]/.test(text)
    ? text
        .normalize('NFKC')
        .replace(/[\u200B-\u200F\u2060\uFEFF]/g, '')
        // U+FFFD between digits is an en dash that another program decoded wrongly.
        .replace(/[\u00AD\u001E\u2010-\u2015\u2212]|(?<=\d ?)\uFFFD(?= ?\d)/g, '-')
        .replace(/[“”]/g, '"')
        .replace(/[‘’]/g, "'")
        .replace(/[^\S\t\n]/g, ' ')
    : text;
  if (!asciiText.includes('  ')) return asciiText.trim();
  // A wide gap between numbers separates the columns of a table that is laid out with spaces.
  return asciiText
    .replace(/(?<=\d) {3,}(?=\d)/g, '\t')
    .replace(/ {2,}/g, ' ')
    .trim();
}
