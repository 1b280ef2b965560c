import { addDesignation, parseRange } from '../../../../test/helpers/fixtures';
import { createTestData } from '../../../../test/helpers/testData';
import { addTrialCase } from '../../../../test/helpers/trialFixtures';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { buildImportPreview } from './buildImportPreview';
import { createDefaultChoices } from './importChoices';
import { importDesignationList } from './importDesignationList';

async function setUpCase() {
  const data = await createTestData();
  const trialCase = await addTrialCase(data);
  const { doe, lindqvist } = trialCase;
  async function previewList(set, text, { transcripts = [doe, lindqvist], ...changes } = {}) {
    const list = await parseDesignationList(text, transcripts);
    const choices = { ...createDefaultChoices(list, set, transcripts), ...changes };
    return buildImportPreview(data.database, set.id, list, choices);
  }
  return {
    ...trialCase,
    previewList,
    importList: async (set, text, changes) =>
      importDesignationList(data, set, await previewList(set, text, changes)),
    listSet: (set) => listDesignationsOfCode(data.database, set.id),
    designate: (set, citation, fields) => addDesignation(data, doe.id, set.id, citation, fields),
  };
}

const listRows = (preview) => preview.sections.flatMap((section) => section.rows);
const listStatuses = (preview) => listRows(preview).map(({ status }) => status);

describe('transcripts', () => {
  test.each(['Alvarez\n1:1', 'May 5, 2026\n1:1', '1:1-2 (Alvarez)', 'Who,Cite\nAlvarez,1:1'])(
    'does not assign the only transcript of a case to %j',
    async (text) => {
      const { doe, plaintiffSet, previewList } = await setUpCase();
      const preview = await previewList(plaintiffSet, text, { transcripts: [doe] });
      expect(listStatuses(preview)).toEqual(['needsTranscript']);
    },
  );

  test('imports a moved row into its own transcript', async () => {
    const { doe, lindqvist, plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, 'Doe\n1:1-2\n2:1-2', {
      transcriptIdByEntry: { 1: lindqvist.id },
    });
    expect(await listSet(plaintiffSet)).toMatchObject([
      { transcriptId: doe.id },
      { transcriptId: lindqvist.id },
    ]);
  });
});

describe('parties', () => {
  const CHART =
    'Witness,Party,Cite,Status\nDoe,Orca,1:1-2,WITHDRAWN\nDoe,Orca,2:1-2,\nDoe,Tern,3:1-2,';

  test('has no ready row until one of several parties is chosen', async () => {
    const { plaintiffSet, previewList } = await setUpCase();
    expect(listStatuses(await previewList(plaintiffSet, CHART))).toEqual([
      'problem',
      'needsParty',
      'needsParty',
    ]);
  });

  test('imports only the chosen party', async () => {
    const { plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, CHART, { parties: ['Tern'] });
    expect(await listSet(plaintiffSet)).toMatchObject([{ range: parseRange('3:1-3:2') }]);
  });

  test('preselects the party of the set', async () => {
    const { plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, CHART.replace('Tern', plaintiffSet.trialSet.partyName));
    expect(await listSet(plaintiffSet)).toMatchObject([{ range: parseRange('3:1-3:2') }]);
  });

  test('asks which of several OnCue highlighters to import', async () => {
    const { plaintiffSet, previewList } = await setUpCase();
    const text = '[Transcript=Doe]\n[hl=Affirmatives]\n1:1-2\n[hl=Counters]\n2:1-2';
    expect(listStatuses(await previewList(plaintiffSet, text))).toEqual([
      'needsParty',
      'needsParty',
    ]);
  });
});

describe('objections', () => {
  const CHART = 'Doe\nDesignation\tObjections\n1:1-2\t802; Vague\n2:1-2\tNone\n1:1-2\t403';

  test('puts those of every row on the designation', async () => {
    const { plaintiffSet, importList, listSet } = await setUpCase();
    await importList(plaintiffSet, CHART);
    expect((await listSet(plaintiffSet)).map(({ objections }) => objections)).toEqual([
      ['802', 'Vague', '403'],
      [],
    ]);
  });

  test('adds them to an existing designation', async () => {
    const { plaintiffSet, designate, importList, listSet } = await setUpCase();
    const { id } = await designate(plaintiffSet, '1:1-1:2', { note: 'Key', objections: ['Vague'] });
    await importList(plaintiffSet, CHART);
    expect((await listSet(plaintiffSet))[0]).toMatchObject({
      id,
      note: 'Key',
      objections: ['Vague', '802', '403'],
    });
  });

  test('removes them again on Undo', async () => {
    const { plaintiffSet, designate, importList, listSet } = await setUpCase();
    const designation = await designate(plaintiffSet, '1:1-1:2');
    await (await importList(plaintiffSet, CHART)).undo();
    expect(await listSet(plaintiffSet)).toEqual([designation]);
  });
});

describe('counter links', () => {
  const HEADER = 'Doe\nDesignation\tCounter-designation\n';

  test.each(['2:1-4; 3:1-4\t5:1-3', '2:1-4\t5:1-3\n3:1-4\t5:1-3'])(
    'links one counter to both designations of %j',
    async (rows) => {
      const { plaintiffSet, counterSet, designate, importList, listSet } = await setUpCase();
      const first = await designate(plaintiffSet, '2:1-2:4');
      const second = await designate(plaintiffSet, '3:1-3:4');
      await importList(counterSet, HEADER + rows);
      expect(await listSet(counterSet)).toMatchObject([{ answeredIds: [first.id, second.id] }]);
    },
  );

  test('links to the innermost designation that contains the listed range', async () => {
    const { plaintiffSet, counterSet, designate, importList, listSet } = await setUpCase();
    await designate(plaintiffSet, '1:1-4:1');
    const extended = await designate(plaintiffSet, '1:24-2:6');
    await importList(counterSet, `${HEADER}2:1-4\t5:1-3`);
    expect(await listSet(counterSet)).toMatchObject([{ answeredIds: [extended.id] }]);
  });

  test('links a counter that already exists', async () => {
    const { plaintiffSet, counterSet, designate, importList, listSet } = await setUpCase();
    const designation = await designate(plaintiffSet, '2:1-2:4');
    const { id } = await designate(counterSet, '5:1-5:3');
    await importList(counterSet, `${HEADER}2:1-4\t5:1-3`);
    expect(await listSet(counterSet)).toMatchObject([{ id, answeredIds: [designation.id] }]);
  });

  test('reports a range that two overlapping designations contain', async () => {
    const { plaintiffSet, counterSet, designate, previewList } = await setUpCase();
    await designate(plaintiffSet, '1:1-2:5');
    await designate(plaintiffSet, '2:1-3:1');
    expect(listRows(await previewList(counterSet, `${HEADER}2:1-4\t5:1-3`))).toMatchObject([
      { answered: [], unlinkedRanges: [parseRange('2:1-2:4')] },
    ]);
  });
});
