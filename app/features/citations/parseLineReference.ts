const LINE_REFERENCE_PATTERN = /^(\d{1,7})(?:\s*[:.,\s]\s*(\d{1,3}))?$/;

export interface LineReference {
  page: number;
  /** Null if the text names only a page. */
  line: number | null;
}

/** Parses a typed `22`, `22:10`, `22.10` or `22 10`. Returns null for any other text. */
export function parseLineReference(text: string): LineReference | null {
  const [, page, line] = LINE_REFERENCE_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  if (page === undefined) return null;
  return { page: Number(page), line: line === undefined ? null : Number(line) };
}
