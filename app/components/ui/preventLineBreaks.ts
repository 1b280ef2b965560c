/** Keeps a short value, such as "40 pages", on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
