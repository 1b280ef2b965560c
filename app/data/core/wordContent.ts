/** Each is one paragraph style in the file. */
export type WordStyle = 'body' | 'numbered' | 'citation' | 'quote' | 'legend' | 'erratum';

export interface WordParagraph {
  style: WordStyle;
  text: string;
  /** A speaker's mark, set in bold before `text`. */
  mark?: string;
  /** The number of a `numbered` paragraph in the preview and in print. Word computes its own. */
  number?: number;
}

/** The cells of a table row. Outside a table, a row has one cell. */
export type WordRow = WordParagraph[][];

export interface WordSection {
  heading: string | null;
  rows: WordRow[];
}

/** The content of a Word file, without the legends and names that its report's details supply. */
export interface WordContent {
  title: string;
  subtitles: string[];
  isLandscape: boolean;
  /** Each section is a table with these columns, whose widths are relative. Null for prose. */
  columns: { header: string; width: number }[] | null;
  /** Each page of a table repeats its heading, which names the witness whose lines it lists. */
  repeatsHeadings?: boolean;
  sections: WordSection[];
}
