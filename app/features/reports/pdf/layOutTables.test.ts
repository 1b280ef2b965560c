import { range } from 'es-toolkit';
import { readPdfPages } from '../../../../test/helpers/reportFiles';
import { createTestData } from '../../../../test/helpers/testData';
import { createTestPrinter } from '../../../../test/helpers/testPrinter';
import { layOutTables } from './layOutTables';
import { printPdf } from './printPdf';

const DETAILS = {
  caseName: 'In re Consolidated Harbor Freight Lines Maritime Products Liability Litigation',
  title: 'Designation Chart',
  hasWorkProduct: false,
  createdAt: '2026-03-03T12:00:00.000Z',
};

function createWorksheet(witness, rows) {
  const columns = [
    { header: 'Designation', width: 18 },
    { header: 'Objection', width: 32 },
    { header: 'Response', width: 32 },
  ];
  return { name: witness, titleRows: [`Deposition of ${witness}`], columns, rows };
}

const listWords = (prefix, count) => range(count).map((index) => `${prefix}${index}z`);

async function printTables(worksheets) {
  const { files } = await createTestData();
  const printer = createTestPrinter(files.fileSystem);
  const headerFields = [{ label: 'Designations by', value: 'Smith Marine; '.repeat(30) }];
  const content = await layOutTables(DETAILS, headerFields, worksheets);
  const { bytes } = await printPdf(files, printer, DETAILS, content, {});
  return { content, html: printer.renderedHtml.join(''), pages: readPdfPages(bytes) };
}

describe('tables of several pages', () => {
  const createRows = (witness) =>
    range(70).map((index) => [
      `${witness}${index}start`,
      'WWW Müller 山田 '.repeat((index * 7) % 23),
      `${'Goes to notice.\n'.repeat(index % 5)}${witness}${index}end`,
    ]);
  let printed;
  beforeAll(async () => {
    printed = await printTables(
      ['Doe', 'Roe'].map((witness) => createWorksheet(witness, createRows(witness))),
    );
  });

  test('leave no page break to the renderer', () => {
    expect(printed.pages).toHaveLength(printed.content.blocks.length);
  });

  test('name the witness and the columns on each page without <thead>', () => {
    expect(printed.html).not.toContain('<thead');
    expect(printed.pages.length).toBeGreaterThan(10);
    for (const page of printed.pages) {
      const [, witness] = /([DR]oe)\d+start/.exec(page);
      expect(page).toMatch(new RegExp(`Deposition of ${witness} Designation Objection Response`));
    }
  });

  test('keep each short row on one page', () => {
    for (const page of printed.pages) {
      expect(page.match(/\w+(?=end)/g)).toEqual(page.match(/\w+(?=start)/g));
    }
  });
});

test('a row taller than a page continues with its citation and loses no word', async () => {
  const words = listWords('word', 1500);
  const { pages, content } = await printTables([
    createWorksheet('Doe', [['12:4–13:2', words.join(' '), 'Denied']]),
  ]);
  expect(pages).toHaveLength(content.blocks.length);
  expect(pages.flatMap((page) => page.match(/word\d+z/g))).toEqual(words);
  for (const page of pages.slice(1)) expect(page).toContain('12:4–13:2 [continued]');
});
