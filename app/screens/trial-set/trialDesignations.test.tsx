import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { partition, range } from 'es-toolkit';
import { Platform } from 'react-native';
import { addDesignation, parseRange } from '../../../test/helpers/fixtures';
import {
  createTestDevice,
  enterText,
  openCase,
  pressControl,
  pressText,
} from '../../../test/helpers/renderApp';
import { readWorksheetRows } from '../../../test/helpers/reportFiles';
import { addTrialCase } from '../../../test/helpers/trialFixtures';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { listReports } from '@/data/repositories/reportRepository';

async function openTrialSet(addRows = async () => {}) {
  const { services, data } = await createTestDevice();
  const trialCase = await addTrialCase(data);
  await addRows({ data, ...trialCase });
  await openCase(services);
  await pressControl(/^Issue Codes/);
  await pressControl('Actions for Their list');
  await pressText('Review and Export This Set');
  const listSet = () => listDesignationsOfCode(data.database, trialCase.plaintiffSet.id);
  const listCitations = async () => (await listSet()).map((item) => formatCitation(item.range));
  return { services, data, listSet, listCitations, ...trialCase };
}

const openSetWith = (citation, fields) =>
  openTrialSet(({ data, doe, plaintiffSet }) =>
    addDesignation(data, doe.id, plaintiffSet.id, citation, fields),
  );

const openSetWithRulings = (rulingByCitation) =>
  openTrialSet(async ({ data, doe, plaintiffSet }) => {
    for (const [citation, ruling] of Object.entries(rulingByCitation)) {
      await addDesignation(data, doe.id, plaintiffSet.id, citation, { ruling });
    }
  });

async function pasteList(text) {
  await openImport();
  await enterText('Page:line list', text);
  await pressControl('Preview');
}

/** The header and the empty state both offer the import. */
async function openImport() {
  const [button] = await screen.findAllByRole('button', { name: 'Import a List' });
  await act(async () => fireEvent.press(button));
}

async function chooseOption(label, value) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label}:`));
  await screen.findAllByLabelText(label);
  await act(async () => fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value));
  if (Platform.OS === 'ios') await pressControl('Done');
}

const TRIAL_RECORD = {
  objections: ['=Asked and answered'],
  response: 'First time asked.',
  ruling: 'overruled',
};

const NOTATIONS = [
  (page, line, endLine) => `${page}:${line}-${page}:${endLine}`,
  (page, line, endLine) => `${page}:${line}–${endLine}`,
  (page, line, endLine) => `00${page}:0${line} - 00${page}:0${endLine}`,
  (page, line, endLine) => `(${page}:${line}-${endLine})`,
  (page, line, endLine) => `${page}.${line}-${endLine}`,
  (page, line, endLine) => `${page}:${line} thru ${page}:${endLine}`,
  (page, line, endLine) => `Page ${page} Line ${line} - Page ${page} Line ${endLine}`,
  (page, line, endLine) => `${page}\t${line}\t${page}\t${endLine}`,
  (page, line, endLine) => `${page}, ${line}, ${page}, ${endLine}\n`,
];

/** 100 ranges: four on each of 25 pages. */
const BOUNDS = range(100).map((index) => [
  Math.floor(index / 4) + 1,
  (index % 4) * 6 + 1,
  (index % 4) * 6 + 4,
]);
const MIXED_ROWS = BOUNDS.map((bounds, index) => NOTATIONS[index % NOTATIONS.length](...bounds));
const EXPECTED_CITATIONS = BOUNDS.map(
  ([page, line, endLine]) => `${page}:${line}–${page}:${endLine}`,
);

test('a list of 200 ranges in mixed notations is imported with its corrections', async () => {
  const { lindqvist, listSet } = await openTrialSet();
  await pasteList(
    [
      'Smith v. Acme, No. 2:26-cv-01187, served 4/9/2026',
      'Deposition of Jordan Doe (March 3, 2026)',
      'Page/Line',
      ...MIXED_ROWS,
      '1:1-4; 1:7-10',
      '31:2-30:1',
      '99:1-4',
      'Second witness',
      ...MIXED_ROWS,
    ].join('\r\n'),
  );

  await pressText('The end of the range comes before its start.');
  await pressText('Use 30:1–31:2');
  await pressText(/^There is no page 99/);
  await enterText('Page and line numbers', '39:1-4');
  await pressControl('Save');
  await chooseOption('Transcript for Second witness', lindqvist.id);
  await screen.findByText('202 ready · 2 repeated');
  await pressControl('Import 202 Ranges');

  await screen.findByText('Imported 202 designations');
  expect(
    partition(await listSet(), ({ transcriptId }) => transcriptId !== lindqvist.id).map((items) =>
      items.map((item) => formatCitation(item.range)),
    ),
  ).toEqual([[...EXPECTED_CITATIONS, '30:1–31:2', '39:1–39:4'], EXPECTED_CITATIONS]);
});

describe('Review', () => {
  async function openReview() {
    const trialSet = await openSetWithRulings({ '1:1-1:4': null, '1:7-1:10': null });
    await pressControl('Review');
    return trialSet;
  }

  test('stores the checked grounds in the order of the rules', async () => {
    const { listSet } = await openReview();
    await pressControl('802 Hearsay', 'checkbox');
    await pressControl('402 Relevance', 'checkbox');

    await screen.findByRole('checkbox', { name: '402 Relevance', checked: true });
    expect((await listSet())[0].objections).toEqual(['402 Relevance', '802 Hearsay']);
  });

  test('adds the selected lines as a counter', async () => {
    const { data, counterSet, listSet } = await openReview();
    await pressControl(/^1:6,/, 'checkbox');
    await pressControl(/^1:5,/, 'checkbox');
    await pressControl('Counter 1:5–1:6');
    await pressControl('Our counters');

    await screen.findByText('Added 1:5–1:6 to Our counters');
    expect(await listDesignationsOfCode(data.database, counterSet.id)).toMatchObject([
      { range: parseRange('1:5-1:6'), answeredIds: [(await listSet())[0].id] },
    ]);
  });

  test('stores the objection, response and ruling of the next designation', async () => {
    const { listSet } = await openReview();
    await pressControl('Next');
    await pressControl('Text and ruling');
    await enterText('Other objections', '=Asked and answered');
    await enterText('Response', 'First time asked.');
    await pressControl('Overruled', 'radio');
    await pressControl('Save');

    await screen.findByText('Ruling: Overruled');
    expect((await listSet())[1]).toMatchObject(TRIAL_RECORD);
  });
});

describe('an exported chart', () => {
  async function saveChart() {
    const trialSet = await openTrialSet(
      async ({ data, doe, lindqvist, plaintiffSet, counterSet }) => {
        const objections = ['402 Relevance', '802 Hearsay'];
        const { id } = await addDesignation(data, doe.id, plaintiffSet.id, '1:1-1:4', {
          objections,
        });
        await addDesignation(data, doe.id, counterSet.id, '1:5-1:6', { answeredIds: [id] });
        await addDesignation(data, doe.id, plaintiffSet.id, '1:7-1:10', TRIAL_RECORD);
        await addDesignation(data, lindqvist.id, plaintiffSet.id, '2:1-2:4');
      },
    );
    await pressControl('Export');
    await pressControl(/^Our counters/, 'checkbox');
    await pressControl('Generate');
    await pressControl('Save');
    return trialSet;
  }

  test('is saved as a report', async () => {
    const { data, caseId } = await saveChart();
    await waitFor(async () =>
      expect(await listReports(data.database, caseId)).toMatchObject([
        { type: 'designationChart' },
      ]),
    );
  });

  test('is shared with one worksheet for each transcript', async () => {
    const { services } = await saveChart();
    await pressControl('Share');
    await waitFor(() => expect(services.sharedFiles).toHaveLength(1));

    const readChartRows = (worksheetIndex) => {
      const rows = readWorksheetRows(services.sharedFiles[0].bytes, worksheetIndex);
      return rows.slice(rows.findIndex(([cell]) => cell === 'Designation') + 1);
    };
    expect(readChartRows(0)).toEqual([
      ['1:1–1:4', '402 Relevance; 802 Hearsay', '', '1:5–1:6', '', ''],
      ['1:7–1:10', '=Asked and answered', 'First time asked.', '', '', 'Overruled'],
    ]);
    expect(readChartRows(1)).toEqual([['2:1–2:4', '', '', '', '', '']]);
  });
});

describe('a CSV file with a problem', () => {
  async function importFile() {
    const trialSet = await openTrialSet();
    trialSet.services.queuePickedFiles({
      name: 'list.csv',
      content: 'Witness,Start,End\nDoe,2:1,2:4\nDoe,x,3:4',
    });
    await openImport();
    await pressControl('TXT or CSV File');
    await pressControl('Import 1 Range');
    await screen.findByText('Leave out 1 entry?');
    await pressControl('Import the Rest');
    await screen.findByText('Imported 1 designation');
    return trialSet;
  }

  test('is imported after a confirmation', async () => {
    const { listCitations } = await importFile();
    expect(await listCitations()).toEqual(['2:1–2:4']);
  });

  test('is removed by Undo', async () => {
    const { listCitations } = await importFile();
    await pressControl('Undo');

    await screen.findByText('No designations yet');
    expect(await listCitations()).toEqual([]);
  });
});

test('a transcript has one header after designations are added to its section', async () => {
  await openSetWith('2:1-2:4');
  await pasteList('Doe\n3:1-4\n4:1-4');
  await pressControl('Import 2 Ranges');

  await screen.findByText('4:1–4:4');
  expect(screen.getAllByRole('heading', { name: 'Jordan Doe' })).toHaveLength(1);
});

describe('an import that fails', () => {
  async function failImport() {
    const trialSet = await openTrialSet();
    await pasteList('Doe\n2:1-4');
    trialSet.services.isDiskFull = true;
    await pressControl('Import 1 Range');
    await screen.findByText(/out of storage space/);
    return trialSet;
  }

  test('adds no designation', async () => {
    const { listCitations } = await failImport();
    expect(await listCitations()).toEqual([]);
  });

  test('keeps its preview, and asks before it is discarded', async () => {
    await failImport();
    await pressControl('Back');
    await pressControl('Keep Editing');

    expect(screen.getByText('2:1–2:4')).toBeOnTheScreen();
  });
});

test('an objection that cannot be saved keeps its text', async () => {
  const { services, listSet } = await openSetWith('2:1-2:4', { note: 'Private' });
  await pressControl('Actions for 2:1–2:4');
  await pressText('Objections and ruling');
  await enterText('Other objections', 'Privileged');
  services.isDiskFull = true;
  await pressControl('Save');
  await screen.findByText(/out of storage space/);

  services.isDiskFull = false;
  await pressControl('Save');

  await screen.findByText('Objection: Privileged');
  expect(await listSet()).toMatchObject([{ objections: ['Privileged'], note: 'Private' }]);
});

test('a question without its answer is reported and not changed', async () => {
  const { listCitations } = await openSetWith('1:1-1:3');
  await screen.findByText('Holds a question without its answer.');
  expect(await listCitations()).toEqual(['1:1–1:3']);
});

test('Extend completes a question without its answer', async () => {
  const { listCitations } = await openSetWith('1:1-1:3');
  await pressControl('Extend to 1:1–1:4');
  await screen.findByText('Incomplete (0)');
  expect(await listCitations()).toEqual(['1:1–1:4']);
});

test('Cancel keeps the range of a designation that has a ruling', async () => {
  const { listCitations } = await openSetWithRulings({ '1:1-1:3': 'overruled' });
  await pressControl('Extend to 1:1–1:4');
  await screen.findByText(/^The ruling on 1:1–1:3 is Overruled/);
  await pressControl('Cancel');
  expect(await listCitations()).toEqual(['1:1–1:3']);
});

test('a designation that has a ruling is extended after confirmation', async () => {
  const { listCitations } = await openSetWithRulings({ '1:1-1:3': 'overruled' });
  await pressControl('Extend to 1:1–1:4');
  await pressControl('Extend');
  await screen.findByText('Extended to 1:1–1:4');
  expect(await listCitations()).toEqual(['1:1–1:4']);
});

test('Extend all can skip the designations that have a ruling', async () => {
  const { listCitations } = await openSetWithRulings({ '1:1-1:3': 'sustained', '1:7': null });
  await pressControl(/^Incomplete \(2\)/, 'radio');
  await pressControl(/^Extend All/);
  await pressControl('Extend Only the Other One');
  await screen.findByText(/^Extended/);
  expect(await listCitations()).toEqual(['1:1–1:3', '1:7–1:8']);
});

describe('a typed counter', () => {
  async function typeCounter(text) {
    const trialSet = await openSetWith('1:1-1:4');
    await pressControl('Review');
    await pressControl('Type a range');
    await pressControl('Our counters');
    await enterText('Page and line numbers', text);
    await pressControl('Add');
    return trialSet;
  }

  test('is checked against the transcript', async () => {
    await typeCounter('30:1-26');
    expect(await screen.findByText('Page 30 has no line 26.')).toBeOnTheScreen();
  });

  test('is linked to its designation', async () => {
    const { data, counterSet, listSet } = await typeCounter('30:1-25');

    await screen.findByRole('button', { name: 'Delete counter 30:1–30:25' });
    expect(await listDesignationsOfCode(data.database, counterSet.id)).toMatchObject([
      { range: parseRange('30:1-30:25'), answeredIds: [(await listSet())[0].id] },
    ]);
  });
});

test('a row of a list is moved to another transcript', async () => {
  const { doe, lindqvist, listSet } = await openTrialSet();
  await pasteList('Doe\n2:1-4\n3:1-4');
  await pressText('3:1–3:4');
  await chooseOption('Transcript', lindqvist.id);
  await pressControl('Save');
  await screen.findByText(/^Moved to .*Lindqvist/);
  await pressControl('Import 2 Ranges');

  await screen.findByText('Imported 2 designations');
  expect(await listSet()).toMatchObject([{ transcriptId: doe.id }, { transcriptId: lindqvist.id }]);
});

test('a chart of two parties imports the chosen one with its objections', async () => {
  const { listSet } = await openTrialSet();
  await pasteList('Witness,Party,Cite,Objection\nDoe,Orca,2:1-4,802\nDoe,Tern,3:1-4,402');
  await pressControl('Tern (1)', 'checkbox');
  await pressControl('Import 1 Range');

  await screen.findByText('Imported 1 designation');
  expect(await listSet()).toMatchObject([{ range: parseRange('3:1-3:4'), objections: ['402'] }]);
});

describe('Review opened from Objected', () => {
  async function openObjectedReview() {
    await openTrialSet(async ({ data, doe, plaintiffSet }) => {
      for (const page of [1, 2, 3]) {
        const objections = page === 2 ? [] : ['802 Hearsay'];
        await addDesignation(data, doe.id, plaintiffSet.id, `${page}:1`, { objections });
      }
    });
    await pressControl('Objected (2)', 'radio');
    await pressControl('Review');
    await screen.findByText('1:1 · 1 of 2');
  }

  test('steps through only the objected designations', async () => {
    await openObjectedReview();
    await pressControl('Next');
    expect(await screen.findByText('3:1 · 2 of 2')).toBeOnTheScreen();
  });

  test('stays on a designation whose objection is removed', async () => {
    await openObjectedReview();
    await pressControl('802 Hearsay', 'checkbox');
    await screen.findByRole('checkbox', { name: '802 Hearsay', checked: false });
    expect(screen.getByText('1:1 · 1 of 2')).toBeOnTheScreen();
  });
});

describe('edited grounds', () => {
  async function editGrounds(text) {
    const trialSet = await openSetWith('1:1-1:4', { objections: ['802 Hearsay'] });
    await pressControl('Review');
    await pressControl('Edit grounds');
    await enterText('One ground on each line', text);
    await pressControl('Save');
    return trialSet;
  }

  test('are offered as chips, and do not change earlier objections', async () => {
    const { listSet } = await editGrounds('352 Prejudice\n\n 1200 Hearsay ');
    await pressControl('1200 Hearsay', 'checkbox');

    await screen.findByRole('checkbox', { name: '1200 Hearsay', checked: true });
    expect(await listSet()).toMatchObject([{ objections: ['1200 Hearsay', '802 Hearsay'] }]);
  });

  test('are refused if one is too long for its button', async () => {
    await editGrounds('x'.repeat(41));
    expect(await screen.findByText(/to 40 characters or fewer/)).toBeOnTheScreen();
  });
});
