import Papa from 'papaparse';
import { addDesignation, buildPages } from '../../../../test/helpers/fixtures';
import { createTestData } from '../../../../test/helpers/testData';
import { addTrialCase } from '../../../../test/helpers/trialFixtures';
import { addRecording } from '../../../../test/helpers/videoFixtures';
import { formatCitation } from '@/data/ranges/lineRange';
import { buildOutput } from '@/features/outputs/outputs';
import { parseDesignationList } from '@/features/trial-designations/list-parser/parseDesignationList';
import { createDefaultRequest } from './buildTrialExport';

async function buildWorksheets() {
  const data = await createTestData();
  const pages = buildPages();
  const { caseId, doe, lindqvist, plaintiffSet, counterSet } = await addTrialCase(data, { pages });
  await addRecording(data, doe.id, pages);
  const { id } = await addDesignation(data, doe.id, plaintiffSet.id, '1:1-2:10');
  await addDesignation(data, doe.id, counterSet.id, '2:9-2:12', { answeredIds: [id] });
  await addDesignation(data, lindqvist.id, plaintiffSet.id, '1:2');
  const request = {
    ...createDefaultRequest(caseId, [plaintiffSet.id, counterSet.id]),
    columns: ['counter'],
    showsRunTimes: true,
  };
  const { worksheets } = (await buildOutput(data, request)).content;
  const tables = worksheets.map(({ columns, rows }) => [
    columns.map(({ header }) => header),
    ...rows,
  ]);
  return { tables, doe };
}

test('the chart has the run time of each designation and counter', async () => {
  expect((await buildWorksheets()).tables[0]).toEqual([
    ['Designation', 'Run time', 'Counter-designation', 'Counter run time'],
    ['1:1–2:10', '1 min 10 s', '2:9–2:12', '8 s'],
  ]);
});

test('the chart ends with totals by witness and party, in which estimates are labeled', async () => {
  expect((await buildWorksheets()).tables.at(-1)).toEqual([
    ['Witness', 'Smith Marine', 'Acme', 'Total'],
    ['Jordan Doe', '1 min 10 s', '8 s', '1 min 14 s'],
    ['Nils Lindqvist', '2 s est.', '0 s', '2 s est.'],
    ['All witnesses', '1 min 12 s est.', '8 s', '1 min 16 s est.'],
  ]);
});

test('a chart with run times imports with the same ranges', async () => {
  const { tables, doe } = await buildWorksheets();
  const listRanges = async (rows) =>
    JSON.stringify(await parseDesignationList(Papa.unparse(rows), [doe]), (key, value) =>
      key === 'range' && value ? formatCitation(value) : value,
    ).match(/"range":"[^"]+"/g);
  expect(await listRanges([...tables[0], [], ...tables.at(-1)])).toEqual(
    await listRanges(tables[0].map((row) => [row[0], row[2]])),
  );
});
