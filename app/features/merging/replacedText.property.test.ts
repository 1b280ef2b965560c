import { createRandom } from '../../../bench/corpus/random';
import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import {
  createCopy,
  describeCopy,
  exportCopy,
  loadCopy,
  mergeBytes,
  replaceText,
  restoreText,
  sendReview,
} from '../../../test/helpers/caseCopies';
import {
  addDesignation,
  addErratum,
  addIssueCode,
  addMarkup,
  addRestriction,
  addTranscript,
  buildPagesFromTexts,
} from '../../../test/helpers/fixtures';
import { addOutline, createPassage } from '../../../test/helpers/outlineFixtures';
import { createTestData } from '../../../test/helpers/testData';
import { getNameKey } from '@/data/core/names';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { deleteMarkup, editMarkup } from '@/features/annotations/markupActions';
import { createCase } from '@/features/cases/caseActions';
import { editItem } from '@/features/outlines/outlineActions';
import { deleteErratum, editErratum } from '@/features/testimony/erratumActions';
import { deleteRestrictions } from '@/features/testimony/restrictionActions';
import { combineWitnesses, renameWitness } from '@/features/witnesses/witnessActions';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 4);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const STEP_COUNT = 70;
const LINE_COUNT = 50;

/** Each version has the same lines at other positions. A line has a unique word such as `L17x`. */
const VERSIONS = [0, 1, 2].map((offset) =>
  buildPagesFromTexts([
    ...Array.from({ length: offset }, (_, index) => `THE REPORTER:  Opening remark ${index}.`),
    ...Array.from(
      { length: LINE_COUNT },
      (_, index) => `${index % 2 ? 'A' : 'Q'}.  The log lists pump L${index}x as unit U${index}y.`,
    ),
  ]),
);

const findDoe = ({ transcripts }) => transcripts.find(({ date }) => date === '2026-03-03');
const findTexts = (value) => new Set(JSON.stringify(value).match(/T\d+x/g));

async function loadLines(copy) {
  const pages = await getPages(copy.data.database, findDoe(await loadCopy(copy)).id);
  return pages.flatMap(({ page, lines }) =>
    lines.flatMap(({ line, text }) =>
      /L\d+x/.test(text) ? { citation: `${page}:${line}`, word: text.match(/L\d+x/)[0] } : [],
    ),
  );
}

/** Every typed text names the word of its line, so that a wrong range is detected. */
async function expectRangesOnTheirWords(copy) {
  const wordByCitation = new Map((await loadLines(copy)).map((item) => [item.citation, item.word]));
  const { designations, markups, errata, outlineCitations, outlineItems } = await loadCopy(copy);
  const getItem = ({ itemId }) => outlineItems.find(({ id }) => id === itemId);
  for (const record of [...designations, ...markups, ...errata, ...outlineCitations]) {
    const { page, line } = record.range.start;
    for (const word of JSON.stringify(getItem(record) ?? record).match(/L\d+x/g) ?? []) {
      expect(wordByCitation.get(`${page}:${line}`)).toBe(word);
    }
  }
}

function createEdits({ pickItem }, typeText) {
  const createNewText = (record) => `${typeText()} ${JSON.stringify(record).match(/L\d+x/)[0]}`;
  const withRecord = (list, edit) => (copy, contents) =>
    contents[list].length > 0 && edit(copy.data, pickItem(contents[list]), contents);
  // Few lines, so that the copies often work on the same one.
  const withLine = (edit) => async (copy, contents) => {
    const { citation, word } = pickItem((await loadLines(copy)).slice(22, 27));
    return edit(copy, findDoe(contents), citation, `${typeText()} ${word}`, contents);
  };
  return [
    withLine(
      ({ data }, { id }, citation, note, { issueCodes, designations }) =>
        !designations.some(({ range: { start } }) => `${start.page}:${start.line}` === citation) &&
        addDesignation(data, id, issueCodes[0].id, citation, { note }),
    ),
    withLine(({ data }, { id }, citation, text) => addMarkup(data, id, 'note', citation, text)),
    withLine(({ data }, { id }, citation) => addRestriction(data, id, citation)),
    withLine(({ data }, { id }, citation, text) =>
      addErratum(data, id, citation, text.split(' ')[1], text),
    ),
    withLine(({ data, caseId }, doe, citation, text) =>
      addOutline(data, caseId, [{ kind: 'item', text, targets: [createPassage(doe, citation)] }]),
    ),
    withRecord(
      'designations',
      (data, item) => item.note && editDesignation(data, item.id, { note: createNewText(item) }),
    ),
    withRecord('designations', (data, { id }) => deleteDesignations(data, [id])),
    withRecord('markups', (data, item) => editMarkup(data, item.id, { text: createNewText(item) })),
    withRecord('markups', (data, { id }) => deleteMarkup(data, id)),
    withRecord('errata', (data, item) =>
      editErratum(data, item, { ...item, correctedText: createNewText(item) }),
    ),
    withRecord('errata', (data, item) => editErratum(data, item, { ...item, reason: typeText() })),
    withRecord('errata', deleteErratum),
    withRecord('restrictions', (data, item) => deleteRestrictions(data, [item])),
    withRecord('outlineItems', (data, item) =>
      editItem(data, item.id, { text: createNewText(item) }),
    ),
    withRecord('witnesses', (data, witness, { witnesses }) => {
      const name = pickItem(['Jordan Doe', 'Jo Doe', 'Rosa Vega']);
      const isUsed = witnesses.some((other) => getNameKey(other.name) === getNameKey(name));
      return !isUsed && renameWitness(data, witness, { name, citedName: '' });
    }),
    withRecord('witnesses', (data, witness, { witnesses }) => {
      const other = pickItem(witnesses);
      return other !== witness && combineWitnesses(data, witness, other);
    }),
  ];
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'three copies converge through Replace, Undo and crossing files, seed %i',
  async (seed) => {
    const random = createRandom(seed);
    const { pickItem } = random;
    const data = await createTestData();
    const { id: caseId } = await createCase(data, 'Smith v. Acme');
    await addTranscript(data, caseId, { pages: VERSIONS[0] });
    await addTranscript(data, caseId, { deponent: 'Nils Lindqvist', date: '2026-03-18' });
    await addIssueCode(data, caseId);
    const lawyer = { data, caseId, author: 'Mara Reyes' };
    const copies = [
      lawyer,
      await createCopy(lawyer, 'Tom Okoro'),
      await createCopy(lawyer, 'Ada Okafor', { audience: 'expert' }),
    ];
    let textCount = 0;
    const edits = createEdits(random, () => `T${textCount++}x`);
    const expectedTexts = new Set();
    const files = [await exportCopy(lawyer)];
    const resolve = ({ match }) => match.range;

    async function editCopy(copy, edit) {
      const before = await loadCopy(copy);
      await edit(copy, before);
      const [oldTexts, newTexts] = [findTexts(before), findTexts(await loadCopy(copy))];
      newTexts.forEach((text) => oldTexts.has(text) || expectedTexts.add(text));
      oldTexts.forEach((text) => newTexts.has(text) || expectedTexts.delete(text));
    }

    const replaceDoe = async (copy, pages) =>
      replaceText(copy, findDoe(await loadCopy(copy)).id, pages);
    const editAtRandom = (copy) => editCopy(copy, pickItem(edits));
    const actions = [
      ...Array(9).fill(editAtRandom),
      (copy) => replaceDoe(copy, pickItem(VERSIONS)),
      async (copy) => restoreText(copy, findDoe(await loadCopy(copy)).id),
      async (copy) =>
        files.push(await exportCopy(copy, { audience: pickItem(['team', 'expert']) })),
      (copy) => mergeBytes(copy, pickItem(files), { resolve }),
      (copy) => sendReview(pickItem(copies), copy, { resolve }),
      async (copy) => {
        const other = pickItem(copies);
        const crossingFile = await exportCopy(copy);
        await sendReview(other, copy, { resolve });
        await mergeBytes(other, crossingFile, { resolve });
      },
      async (copy) => {
        const before = await describeCopy(copy);
        const { undo } = await sendReview(pickItem(copies), copy, { resolve });
        files.push(await exportCopy(copy));
        await undo();
        expect(await describeCopy(copy)).toEqual(before);
      },
    ];
    for (let step = 0; step < STEP_COUNT; step += 1) {
      const copy = pickItem(copies);
      await pickItem(actions)(copy);
      await expectRangesOnTheirWords(copy);
    }
    for (const copy of copies) await replaceDoe(copy, VERSIONS[2]);
    for (const index of [0, 1, 2, 0, 1]) await sendReview(copies[index], copies[(index + 1) % 3]);

    const description = await describeCopy(lawyer);
    expect(await describeCopy(copies[1])).toEqual(description);
    expect(await describeCopy(copies[2])).toEqual(description);
    expect([...expectedTexts].filter((text) => !findTexts(description).has(text))).toEqual([]);
    await expectRangesOnTheirWords(lawyer);
    for (const copy of copies) await expectIntegrity(copy.data);
  },
  120_000,
);
