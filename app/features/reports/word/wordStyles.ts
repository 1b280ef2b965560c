import { AlignmentType, type IParagraphStyleOptions, type IStylesOptions } from 'docx';
import type { WordStyle } from '@/data/core/wordContent';

// Lengths are in twips (1/20 point), and font sizes in half points.
export const INCH = 1440;
const SMALL_RUN = { size: 20 };

function defineStyle(
  name: string,
  options: Omit<IParagraphStyleOptions, 'id' | 'name'>,
): IParagraphStyleOptions {
  return { id: name.replaceAll(' ', ''), name, basedOn: 'Normal', quickFormat: true, ...options };
}

// Word's built-in names are used where one exists, so that attaching a template restyles the text.
export const STYLES: IStylesOptions = {
  default: {
    document: { run: { font: 'Times New Roman', size: 24 } },
    title: { run: { size: 32, bold: true }, paragraph: { spacing: { after: 80 } } },
    heading1: {
      run: { size: 24, bold: true, color: '000000' },
      paragraph: { spacing: { before: 320, after: 120 }, keepNext: true, outlineLevel: 0 },
    },
  },
  characterStyles: [{ id: 'Speaker', name: 'Speaker', run: { bold: true } }],
  paragraphStyles: [
    { id: 'Normal', name: 'Normal', quickFormat: true },
    defineStyle('Subtitle', { paragraph: { spacing: { after: 200 } } }),
    defineStyle('Header', {
      run: { ...SMALL_RUN, bold: true },
      paragraph: { alignment: AlignmentType.CENTER },
    }),
    defineStyle('Footer', { run: SMALL_RUN, paragraph: { alignment: AlignmentType.CENTER } }),
    defineStyle('List Number', { paragraph: { spacing: { before: 160, after: 120 } } }),
    defineStyle('Quote', {
      run: { size: 22 },
      paragraph: { indent: { left: INCH, right: INCH / 2 }, spacing: { after: 60 } },
    }),
    defineStyle('Quote Source', { basedOn: 'Quote', paragraph: { spacing: { after: 160 } } }),
    defineStyle('Quote Legend', {
      basedOn: 'Quote',
      run: { ...SMALL_RUN, bold: true },
      paragraph: { keepNext: true },
    }),
    defineStyle('Quote Erratum', { basedOn: 'Quote', run: { ...SMALL_RUN, italics: true } }),
    defineStyle('Table Text', { run: { size: 21 }, paragraph: { spacing: { after: 60 } } }),
    defineStyle('Table Heading', {
      basedOn: 'TableText',
      run: { bold: true },
      paragraph: { keepNext: true },
    }),
    defineStyle('Table Number', { basedOn: 'TableText' }),
    defineStyle('Table Source', { basedOn: 'TableText', run: { bold: true } }),
    defineStyle('Table Legend', { basedOn: 'TableText', run: { size: 18, bold: true } }),
    defineStyle('Table Erratum', { basedOn: 'TableText', run: { size: 18, italics: true } }),
  ],
};

export const STYLE_IDS: Record<WordStyle, { prose: string; table: string }> = {
  body: { prose: 'Normal', table: 'TableText' },
  numbered: { prose: 'ListNumber', table: 'TableNumber' },
  citation: { prose: 'QuoteSource', table: 'TableSource' },
  quote: { prose: 'Quote', table: 'TableText' },
  legend: { prose: 'QuoteLegend', table: 'TableLegend' },
  erratum: { prose: 'QuoteErratum', table: 'TableErratum' },
};
