import {
  DeletedTextRun,
  Document,
  FootnoteReferenceRun,
  InsertedTextRun,
  Packer,
  Paragraph,
  TextRun,
} from 'docx';
import JSZip from 'jszip';
import { createTestData } from '../../../test/helpers/testData';
import { findTestimonyCitations } from './checkBrief';
import { readBriefFile } from './readBriefFile';

async function readFile(name, bytes, confirmConversion = async () => false) {
  const data = await createTestData();
  const uri = data.files.getUri(`${data.generateId()}.tmp`);
  await data.files.fileSystem.writeBytes(uri, bytes);
  const brief = await readBriefFile(data, { uri, name, size: bytes.length }, confirmConversion);
  return findTestimonyCitations(brief);
}

function packDocument(paragraphs, footnotes = {}) {
  const children = paragraphs.map((options) => new Paragraph(options));
  return Packer.toBuffer(new Document({ footnotes, sections: [{ children }] }));
}

const listQuotations = ({ groupQuotations }) => groupQuotations.map(({ text }) => text);

test('a footnote’s citation has the sentence and the quotation at its reference', async () => {
  const bytes = await packDocument(
    [
      {
        children: [
          new TextRun('He said “R&D <failed>.”'),
          new FootnoteReferenceRun(7),
          new TextRun(' Then he left.'),
        ],
      },
    ],
    { 7: { children: [new Paragraph('Doe Dep. 2:6.')] } },
  );
  expect(await readFile('brief.docx', bytes)).toMatchObject([
    {
      label: 'Doe Dep. 2:6',
      footnoteNumber: 1,
      sentence: 'He said “R&D <failed>.”',
      groupQuotations: [{ text: 'R&D <failed>.' }],
    },
  ]);
});

test('`Id.` in the body after a footnote with another source is ambiguous', async () => {
  const bytes = await packDocument(
    [
      {
        children: [
          new TextRun('It failed. Doe Dep. 2:6.'),
          new FootnoteReferenceRun(1),
          new TextRun(' It sank. Id. at 3:1.'),
        ],
      },
    ],
    { 1: { children: [new Paragraph('See also Raman Dep. 4:2.')] } },
  );
  expect((await readFile('brief.docx', bytes))[2].source).toMatchObject({
    isAmbiguous: true,
    names: ['Doe Dep.', 'Raman Dep.'],
  });
});

test('tracked changes are read as accepted', async () => {
  const change = { author: 'A', date: '2026-01-01T00:00:00Z' };
  const children = [
    new TextRun('He said “I did '),
    new DeletedTextRun({ ...change, id: 1, text: 'not ' }),
    new InsertedTextRun({ ...change, id: 2, text: 'so' }),
    new TextRun('.” Doe Dep. 2:6.'),
  ];
  expect(
    (await readFile('brief.docx', await packDocument([{ children }]))).map(listQuotations),
  ).toEqual([['I did so.']]);
});

test('paragraphs indented on both sides are one block quotation', async () => {
  const indent = { left: 720, right: 720 };
  const bytes = await packDocument([
    { text: 'He explained it.' },
    { text: 'It leaked.', indent },
    { text: 'It sank.', indent },
    { text: 'Doe Dep. 2:6.' },
  ]);
  expect((await readFile('brief.docx', bytes)).map(listQuotations)).toEqual([
    ['It leaked.\nIt sank.'],
  ]);
});

test('Windows text is converted once the user agrees', async () => {
  const bytes = Buffer.from('He said \x93no.\x94 Doe Dep. 2:6\x967.', 'latin1');
  expect(await readFile('brief.txt', bytes, async () => true)).toMatchObject([
    { label: 'Doe Dep. 2:6–7' },
  ]);
});

test.each([
  [
    'a truncated document',
    'brief.docx',
    async () => (await packDocument([{ text: 'x' }])).subarray(0, 900),
    /damaged/,
  ],
  [
    'another zip',
    'brief.docx',
    () => new JSZip().file('a.txt', 'x').generateAsync({ type: 'uint8array' }),
    /damaged/,
  ],
  [
    'too many quotations',
    'brief.docx',
    () => packDocument([{ text: '“a” '.repeat(25_001) }]),
    /quotation marks/,
  ],
  ['a PDF named as text', 'brief.txt', () => Buffer.from('%PDF-1.7'), /\.docx or \.txt/],
  ['more than 5 MB of text', 'brief.txt', () => Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), /5 MB/],
])('%s is refused', async (_, name, createBytes, expectedMessage) => {
  await expect(readFile(name, await createBytes())).rejects.toMatchObject({
    userMessage: expect.stringMatching(expectedMessage),
  });
});
