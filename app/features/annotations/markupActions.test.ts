import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addTranscript,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createTestData } from '../../../test/helpers/testData';
import { listMarkups } from '@/data/repositories/markupRepository';
import { createCase } from '@/features/cases/caseActions';
import { deleteAnnotation, listAnnotations } from './annotations';
import { createMarkup, editMarkup } from './markupActions';
import { NoteDraft } from './NoteDraft';

let data;
let transcript;

beforeEach(async () => {
  data = await createTestData();
  transcript = await addTranscript(data, (await createCase(data, 'Case')).id);
});

const listStoredAnnotations = () => listAnnotations(data.database, transcript);
const listNoteTexts = async () => (await listStoredAnnotations()).map(({ note }) => note);
const createNewNoteDraft = () =>
  new NoteDraft(data, {
    kind: 'newNote',
    transcriptId: transcript.id,
    range: parseRange('1:3-1:5'),
  });

async function addCodedDesignation(fields) {
  const issueCode = await addIssueCode(data, transcript.caseId);
  await addDesignation(data, transcript.id, issueCode.id, '2:1-2:4', fields);
  return (await listStoredAnnotations())[0];
}

test('creating the same markup twice at once adds it once', async () => {
  const draft = {
    transcriptId: transcript.id,
    kind: 'highlight',
    range: parseRange('1:3-2:1'),
    text: null,
  };
  await Promise.all([
    createMarkup(data, draft),
    createMarkup(data, draft),
    createMarkup(data, { ...draft, kind: 'underline' }),
  ]);
  expect((await listStoredAnnotations()).map(({ kind }) => kind)).toEqual([
    'highlight',
    'underline',
  ]);
});

test('moving a flag to a flagged line leaves one flag', async () => {
  const movedFlag = await addMarkup(data, transcript.id, 'flag', '1:3');
  const flag = await addMarkup(data, transcript.id, 'flag', '1:5');
  await editMarkup(data, movedFlag.id, { range: flag.range });
  expect(await listMarkups(data.database, transcript.id)).toEqual([flag]);
});

test('saving the unchanged range of a flag keeps it', async () => {
  const flag = await addMarkup(data, transcript.id, 'flag', '1:3');
  await editMarkup(data, flag.id, { range: flag.range });
  expect(await listMarkups(data.database, transcript.id)).toEqual([flag]);
});

test('moving a note to the lines of a different note keeps both', async () => {
  const movedNote = await addMarkup(data, transcript.id, 'note', '1:3', 'Ask again');
  const note = await addMarkup(data, transcript.id, 'note', '1:5', 'Compare');
  await editMarkup(data, movedNote.id, { range: note.range });
  expect((await listNoteTexts()).sort()).toEqual(['Ask again', 'Compare']);
});

test('undo restores deleted markup as it was', async () => {
  const markup = await addMarkup(data, transcript.id, 'note', '1:3-1:5', 'Ask again');
  const undo = await deleteAnnotation(data, markup);
  expect(await listStoredAnnotations()).toEqual([]);
  await undo();
  expect(await listMarkups(data.database, transcript.id)).toEqual([markup]);
});

test('a reversed range is refused and changes nothing', async () => {
  const markup = await addMarkup(data, transcript.id, 'flag', '1:3');
  await expect(editMarkup(data, markup.id, { range: parseRange('2:1-1:1') })).rejects.toThrow(
    'Invalid line range',
  );
  expect(await listMarkups(data.database, transcript.id)).toEqual([markup]);
});

test('a new note that is saved twice exists once, with the later text', async () => {
  const draft = createNewNoteDraft();
  await draft.save('First');
  await draft.save('  Second\n');
  expect(await listNoteTexts()).toEqual(['Second']);
});

test('discarding removes a new note that was saved in the background', async () => {
  const draft = createNewNoteDraft();
  await draft.save('Half a thought');
  await draft.discard();
  expect(await listStoredAnnotations()).toEqual([]);
});

test('discarding restores the earlier note of a designation', async () => {
  const draft = new NoteDraft(data, await addCodedDesignation({ note: 'Original' }));
  await draft.save('Changed');
  await draft.discard();
  expect(await listNoteTexts()).toEqual(['Original']);
});

test('blank text removes the note of a designation', async () => {
  await new NoteDraft(data, await addCodedDesignation({ note: 'Original' })).save(' ');
  expect(await listNoteTexts()).toEqual([null]);
});

test('a standalone note cannot be blank', () => {
  expect(createNewNoteDraft().canSave(' ')).toBe(false);
});
