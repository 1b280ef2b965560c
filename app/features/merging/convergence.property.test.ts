import { flattenFolders } from '@/features/folders/folderHierarchy';
import { createRandom } from '../../../bench/corpus/random';
import { expectIntegrity } from '../../../test/faults/expectIntegrity';
import {
  createCopy,
  createLawyerCopy,
  describeCopy,
  exportCopy,
  loadCopy,
  mergeBytes,
  sendReview,
} from '../../../test/helpers/caseCopies';
import {
  addDesignation,
  addIssueCode,
  addMarkup,
  addRestriction,
  parseRange,
} from '../../../test/helpers/fixtures';
import { updateIssueCode } from '@/data/repositories/issueCodeRepository';
import { deleteDesignations, editDesignation } from '@/features/annotations/designationActions';
import { moveDesignations } from '@/features/annotations/designationWrites';
import { deleteMarkup, editMarkup } from '@/features/annotations/markupActions';
import { renameExhibit } from '@/features/exhibits/exhibitActions';
import {
  createFolder,
  deleteFolder,
  moveFolder,
  renameFolder,
  setTranscriptFolders,
} from '@/features/folders/folderActions';
import {
  addItems,
  createOutline,
  deleteFromOutline,
  editItem,
} from '@/features/outlines/outlineActions';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 6);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const STEP_COUNT = 90;

/** Every typed text is a unique word such as `T17x`. */
function findTexts(value) {
  return new Set(JSON.stringify(value).match(/T\d+x/g));
}

function createEdits({ getInteger, pickItem }, typeText) {
  // Few ranges and names, so that the copies often make identical records.
  const pickCitation = () => `1:${getInteger(1, 3)}-1:4`;
  const withRecord = (list, edit) => (copy, contents) =>
    contents[list].length > 0 && edit(copy.data, pickItem(contents[list]), contents, copy.caseId);
  const editCode = (getChanges) =>
    withRecord('issueCodes', (data, code, contents) =>
      data.database.write((transaction) =>
        updateIssueCode(transaction, code.id, { ...code, ...getChanges(code, contents) }),
      ),
    );
  const addRandomDesignation = withRecord(
    'issueCodes',
    (data, code, { transcripts, designations }) => {
      const [{ id }] = transcripts;
      const citation = pickCitation();
      const isTaken = designations.some(
        (item) =>
          item.issueCodeId === code.id && item.range.start.line === parseRange(citation).start.line,
      );
      if (isTaken || (code.transcriptId ?? id) !== id) return false;
      return addDesignation(data, id, code.id, citation, {
        note: getInteger(0, 1) ? typeText() : null,
      });
    },
  );
  const editRandomDesignation = (getChanges) =>
    withRecord('designations', (data, item, contents) =>
      editDesignation(data, item.id, getChanges(item, contents)),
    );
  return [
    addRandomDesignation,
    addRandomDesignation,
    editRandomDesignation(() => ({ note: typeText() })),
    editRandomDesignation(() => ({ note: typeText() })),
    editRandomDesignation(() => ({ note: null })),
    editRandomDesignation(({ flagged }) => ({ flagged: !flagged })),
    editRandomDesignation(() => ({
      response: typeText(),
      ruling: pickItem(['sustained', 'overruled']),
    })),
    editRandomDesignation(({ objections }) => ({ objections: [...objections, typeText()] })),
    withRecord(
      'designations',
      (data, { id, range }) =>
        range.start.page < 500 &&
        data.database.write((transaction) =>
          moveDesignations(transaction, [{ id, range: parseRange(pickCitation()) }]),
        ),
    ),
    withRecord('designations', (data, { id }) => deleteDesignations(data, [id])),
    ({ data }, { transcripts }) =>
      addMarkup(data, transcripts[0].id, 'note', pickCitation(), typeText()),
    ({ data }, { transcripts }) => addMarkup(data, transcripts[0].id, 'highlight', pickCitation()),
    ({ data }, { transcripts }) =>
      addRestriction(data, transcripts[0].id, `3:${getInteger(1, 20)}`),
    withRecord(
      'markups',
      (data, { id, kind }) => kind === 'note' && editMarkup(data, id, { text: typeText() }),
    ),
    withRecord('markups', (data, { id }) => deleteMarkup(data, id)),
    ({ data, caseId }, { issueCodes }) => {
      const name = pickItem(['Damages', 'Bias', 'Causation']);
      return (
        !issueCodes.some((code) => code.name === name) &&
        addIssueCode(data, caseId, { name, description: typeText() })
      );
    },
    editCode(() => ({ name: typeText() })),
    editCode(() => ({ description: typeText(), color: pickItem(['#111111', '#222222']) })),
    editCode(({ trialSet }) => ({
      trialSet: trialSet ? null : { partyName: 'Acme', kind: 'affirmative' },
    })),
    editCode(({ id }, { designations, transcripts }) => {
      const transcriptId = transcripts[1].id;
      const isUsedElsewhere = designations.some(
        (item) => item.issueCodeId === id && item.transcriptId !== transcriptId,
      );
      return { transcriptId: isUsedElsewhere ? null : transcriptId };
    }),
    withRecord('issueCodes', (data, { id }) =>
      data.database.write((transaction) =>
        transaction.run('DELETE FROM issue_codes WHERE id = ?', [id]),
      ),
    ),
    ({ data, caseId }, { folders }) =>
      createFolder(data, {
        caseId,
        name: typeText(),
        parentId: pickItem([...folders, null])?.id ?? null,
      }),
    withRecord('folders', (data, folder) => renameFolder(data, folder, typeText())),
    withRecord('folders', (data, folder, { folders }) => {
      const parent = pickItem(folders);
      const subtree = [folder, ...flattenFolders(folders, folder.id)];
      return !subtree.some(({ id }) => id === parent.id) && moveFolder(data, folder, parent.id);
    }),
    ({ data, caseId }) => createOutline(data, caseId, { title: typeText(), kind: 'facts' }),
    withRecord('outlines', (data, { id }, { transcripts, exhibits }) => {
      const target = getInteger(0, 1)
        ? { transcriptId: transcripts[0].id, range: parseRange(pickCitation()) }
        : { exhibitId: pickItem(exhibits).id };
      return addItems(data, id, [{ kind: 'item', text: typeText(), targets: [target] }]);
    }),
    withRecord('outlineItems', (data, { id }) => editItem(data, id, { text: typeText() })),
    withRecord('outlines', (data, item) => deleteFromOutline(data, item, 'outlines', [item.id])),
    withRecord('exhibits', (data, { id }) => renameExhibit(data, id, typeText())),
    withRecord('folders', (data, { id }) => deleteFolder(data, id)),
    withRecord('folders', (data, { id }, { transcripts }) =>
      setTranscriptFolders(data, pickItem(transcripts).id, [id]),
    ),
  ];
}

afterEach(() => jest.useRealTimers());

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'three copies converge without losing text, seed %i',
  async (seed) => {
    jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'] });
    const random = createRandom(seed);
    const { getInteger, pickItem } = random;
    const lawyer = await createLawyerCopy();
    const copies = [
      lawyer,
      await createCopy(lawyer, pickItem(['Mara Reyes', 'Tom Okoro'])),
      await createCopy(lawyer, 'Ada Okafor', { audience: 'expert' }),
    ];
    let textCount = 0;
    const edits = createEdits(random, () => `T${textCount++}x`);
    const storedTexts = new Set();
    const deletedTexts = new Set();
    const files = [];

    /** Runs `action`. If `isDeliberate` returns true for its result, the missing texts count as deleted. */
    async function trackTexts(copy, action, isDeliberate = () => true) {
      const before = await loadCopy(copy);
      const result = await action(before);
      const after = findTexts(await loadCopy(copy));
      after.forEach((text) => storedTexts.add(text));
      if (!isDeliberate(result)) return result;
      findTexts(before).forEach((text) => after.has(text) || deletedTexts.add(text));
      return result;
    }

    function chooseAtRandom(conflict) {
      const choice = getInteger(0, 3) === 0 ? pickItem(conflict.choices) : conflict.defaultChoice;
      if (choice === conflict.defaultChoice) return choice;
      const discarded = { yours: conflict.theirs, theirs: conflict.yours, delete: conflict.record }[
        choice
      ];
      findTexts(discarded ?? null).forEach((text) => deletedTexts.add(text));
      return choice;
    }

    async function mergeTwice(copy, bytes) {
      const hasDeletion = ({ choices }) => [...choices.values()].includes('delete');
      const mergeFile = () => mergeBytes(copy, bytes, { choose: chooseAtRandom });
      const outcome = await trackTexts(copy, mergeFile, hasDeletion);
      // Deleting a code or folder also deletes what the file has in it.
      if (hasDeletion(outcome)) {
        const kept = findTexts(await loadCopy(copy));
        findTexts(outcome.plan.incoming.records).forEach(
          (text) => kept.has(text) || deletedTexts.add(text),
        );
      }
      const merged = await loadCopy(copy);
      const { summary } = await mergeBytes(copy, bytes);
      expect(summary.changeCount).toBe(0);
      expect(await loadCopy(copy)).toEqual(merged);
    }

    for (let step = 0; step < STEP_COUNT; step += 1) {
      jest.setSystemTime(Date.UTC(getInteger(1990, 2069), getInteger(0, 11)));
      const copy = pickItem(copies);
      const action = getInteger(0, 9);
      if (action < 6) {
        await trackTexts(copy, (contents) => pickItem(edits)(copy, contents));
      } else if (action < 8 || files.length === 0) {
        const { transcripts } = await loadCopy(copy);
        files.push(
          await exportCopy(copy, {
            type: pickItem(['reviewFile', 'reviewFile', 'casePackage']),
            audience: pickItem(['team', 'team', 'expert']),
            transcriptId: getInteger(0, 4) === 0 ? pickItem(transcripts).id : null,
          }),
        );
      } else {
        await mergeTwice(copy, pickItem(files.slice(-4)));
      }
    }
    for (const index of [0, 1, 2, 0, 1]) await sendReview(copies[index], copies[(index + 1) % 3]);

    const description = await describeCopy(copies[0]);
    expect(await describeCopy(copies[1])).toEqual(description);
    expect(await describeCopy(copies[2])).toEqual(description);
    const finalTexts = findTexts(description);
    expect(
      [...storedTexts].filter((text) => !finalTexts.has(text) && !deletedTexts.has(text)),
    ).toEqual([]);
    for (const copy of copies) await expectIntegrity(copy.data);
  },
  120_000,
);
