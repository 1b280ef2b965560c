import {
  exportPackageBytes,
  importPackageBytes,
  readComparableCase,
} from '../../../test/helpers/casePackages';
import {
  addDesignation,
  addIssueCode,
  addTranscript,
  buildPagesFromTexts,
  buildTranscriptText,
  parseRange,
} from '../../../test/helpers/fixtures';
import { createPickedFile } from '../../../test/helpers/importFiles';
import { createTestData } from '../../../test/helpers/testData';
import { addTrialDay, TRIAL_DAY_TEXTS } from '../../../test/helpers/trialDay';
import { getScopeRanges } from '@/data/core/scope';
import { formatCitation } from '@/data/ranges/lineRange';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import { listWitnesses } from '@/data/repositories/witnessRepository';
import { createCase } from '@/features/cases/caseActions';
import { formatBriefCitation } from '@/features/citations/formatBriefCitation';
import { buildOutput } from '@/features/outputs/outputs';
import { buildWordIndex } from '@/features/search/buildWordIndex';
import { applyReplacement } from '@/features/transcript-replace/applyReplacement';
import { planReplacement, planRestoration } from '@/features/transcript-replace/planReplacement';
import { deleteTranscript } from '@/features/transcripts/deleteTranscript';
import { deleteExamination, saveExamination } from './examinationActions';
import { findSimilarWitnesses } from './findSimilarWitnesses';
import { findTranscriptsByName } from './findTranscriptsByName';
import {
  combineWitnesses,
  keepWitnessesApart,
  renameWitness,
  separateWitness,
} from './witnessActions';
import { formatNamedExamination } from './witnessLabels';

let data, caseId, deposition, trialDay;

beforeEach(async () => {
  data = await createTestData();
  caseId = (await createCase(data, 'Smith v. Acme', 'No. 25-cv-1')).id;
  deposition = await addTranscript(data, caseId, { deponent: 'Jordan Doe' });
  trialDay = await addTrialDay(data, caseId);
});

const loadWitnesses = () => listWitnesses(data.database, caseId);
const loadNames = async () => (await loadWitnesses()).map(({ name }) => name);
const loadWitness = async (name) =>
  (await loadWitnesses()).find((witness) => witness.name === name);
const reloadTranscript = ({ id }) => getTranscript(data.database, id);
const loadContents = async (transcript = trialDay) =>
  (await reloadTranscript(transcript)).examinations.map(
    (examination) => `${formatNamedExamination(examination)} ${formatCitation(examination.range)}`,
  );

async function addVariant() {
  const variant = await addTranscript(data, caseId, {
    deponent: 'Jordan A. Doe',
    date: '2026-03-04',
    volume: 2,
  });
  return {
    variant,
    doe: await loadWitness('Jordan Doe'),
    other: await loadWitness('Jordan A. Doe'),
  };
}

describe('scopes', () => {
  test('the word index counts only the lines in scope', async () => {
    const entries = await buildWordIndex(data.database, trialDay.id, [parseRange('1:7-1:10')]);
    expect(entries.find(({ key }) => key === 'seal').positions).toEqual([{ page: 1, line: 10 }]);
  });

  test('a witness covers their deposition and their part of a trial day', async () => {
    const scope = { kind: 'witness', witnessId: deposition.witnessId };
    const transcripts = await listTranscripts(data.database, caseId, scope);
    expect(transcripts.map((transcript) => getScopeRanges(transcript, scope))).toEqual([
      null,
      [parseRange('1:2-1:6'), parseRange('1:7-1:10')],
    ]);
  });

  test.each([
    ['a witness', () => ({ kind: 'witness', witnessId: deposition.witnessId }), ['1:5', '1:9']],
    [
      'an examination',
      () => ({
        kind: 'transcript',
        transcriptId: trialDay.id,
        examinationId: trialDay.examinations[1].id,
      }),
      ['1:9'],
    ],
  ])('a report on %s leaves out the rest of the day', async (_title, getScope, expectedStarts) => {
    const code = await addIssueCode(data, caseId);
    for (const citation of ['1:5', '1:9', '1:16'])
      await addDesignation(data, trialDay.id, code.id, citation);
    const { content } = await buildOutput(data, {
      type: 'summary',
      audience: 'team',
      format: 'xlsx',
      caseId,
      scope: getScope(),
      issueCodeIds: [],
      groupBy: 'transcript',
    });
    const { columns, rows } = content.worksheets[0];
    const startIndex = columns.findIndex(({ header }) => header === 'Start');
    expect(rows.map((row) => row[startIndex])).toEqual(expectedStarts);
    expect(rows[0][0]).toBe('Jordan Doe (Trial, day 2)');
  });
});

describe('citations', () => {
  test.each([
    ['1:5-1:9', 'Trial Tr. 1:5–9 (Doe), Oct. 6, 2026'],
    ['1:9-1:17', 'Trial Tr. 1:9–17 (Doe, Roe), Oct. 6, 2026'],
    ['1:1', 'Trial Tr. 1:1, Oct. 6, 2026'],
  ])('%s of a trial day is cited as %s', (citation, expectedCitation) => {
    expect(formatBriefCitation(trialDay, parseRange(citation))).toBe(expectedCitation);
  });

  test.each(['Cho', 'Cao', 'March'])('the surname %s is not taken for a description', (surname) => {
    const transcript = { ...deposition, deponent: `Grace ${surname}` };
    expect(formatBriefCitation(transcript, parseRange('1:1'))).toContain(`${surname} Dep.`);
  });

  test.each([
    'Jordan Doe Vol. 2',
    'Jordan Doe CFO',
    'Jordan Doe, CFO',
    'Jordan Doe CISO',
    'Jordan Doe MBA',
    'Jordan Doe PE',
    'Jordan Doe NP',
    'Jordan Doe 3rd',
    'Jordan Doe Esquire',
    'Jordan Doe V2',
    'Jordan Doe General Counsel',
    'Jordan Doe March 4, 2026',
    'Jordan Doe March 4',
    'Jordan Doe (Sept. 4th)',
    'Jordan Doe 4 March',
    'Jordan Doe, March 2026',
    'Jordan Doe Vol. 2 March 4',
    'Jordan Doe Volume Four',
    'Deposition of Jordan Doe',
    'Jordan Doe - rough',
    'Jordan Doe Volume II',
    'Jordan Doe 3/4/26',
    'Jordan (JD) Doe',
  ])('%s is cited by surname', (deponent) => {
    expect(formatBriefCitation({ ...deposition, deponent }, parseRange('1:1'))).toMatch(
      /^Doe Dep\./,
    );
  });

  test('the edited name is cited from the deposition and from trial', async () => {
    await renameWitness(data, await loadWitness('Jordan Doe'), {
      name: 'Jordan Doe',
      citedName: 'J. Doe',
    });
    const transcripts = await listTranscripts(data.database, caseId);
    expect(
      transcripts.map((transcript) => formatBriefCitation(transcript, parseRange('1:5'))),
    ).toEqual(['J. Doe Dep. 1:5, Mar. 3, 2026', 'Trial Tr. 1:5 (J. Doe), Oct. 6, 2026']);
  });

  test.each([
    ['Doe', undefined, ['doe.txt', 'trial.txt']],
    ['J. Doe', '1:16', ['doe.txt']],
    ['Doe Dep.', undefined, ['doe.txt']],
    ['Doe 10/6/2026', undefined, ['trial.txt']],
    ['Doe vol. 2', undefined, []],
    ['Jane Doe', undefined, []],
    ['Trial Tr. (Roe)', '1:16', ['trial.txt']],
    ['Trial Tr.', undefined, ['trial.txt']],
    ['Trial day 3', undefined, []],
  ])('the typed name %s at %s fits %j', (typedName, citation, expectedFileNames) => {
    const matches = findTranscriptsByName(
      [deposition, trialDay],
      typedName,
      citation && parseRange(citation),
    );
    expect(matches.map(({ sourceFileName }) => sourceFileName)).toEqual(expectedFileNames);
  });
});

describe('similar names', () => {
  test.each([
    ['Nils Lindqvist', 'Nils E. Lindqvist', true],
    ['N. Lindqvist', 'Nils Lindqvist', true],
    ['Dr. Ana Roe', 'Ana Roe, Ph.D.', true],
    ['Sam Lee, Jr.', 'Sam Lee', true],
    ['José Núñez', 'Jose Nunez', true],
    ['Doe, Jordan', 'Jordan Doe', true],
    ['Doe Jordan', 'Jordan Doe', true],
    ['Jordan Doe Vol. 2', 'Jordan Doe', true],
    ['Qi "Peter" Li', 'Peter Li', true],
    ['Jordan Doe, D.O., FACS', 'Jordan A. Doe', true],
    ['Detective Jordan Doe', 'Sergeant Jordan Doe', true],
    ['Jordan Doe 30(b)(6)', 'Jordan A. Doe', true],
    ['Grace Cho', 'Grace H. Cho', true],
    ['Anna Müller', 'Anna Mueller', true],
    ['ANNA MÜLLER', 'A. Mueller', true],
    ['Jordan Doe PE', 'Jordan A. Doe', true],
    ['Jordan Doe JD', 'Jordan A. Doe', true],
    ['Jordan Doe Esquire', 'Jordan A. Doe', true],
    ['Senator Ana Roe', 'Ana B. Roe', true],
    ['Sam Lee 3rd', 'Sam Lee III', true],
    ['Sam Lee 3rd', 'Sam Lee, Jr.', false],
    ['Anna Müller', 'Anna Muller', true],
    ['Søren Ågren', 'Soeren Aagren', true],
    ["Sean O'Neil", 'Sean O Neil', true],
    ['Sean O’Neil', 'Sean ONeil', true],
    ['S. O Neil', 'Sean ONeil', true],
    ['Ana De La Cruz', 'Ana M. Delacruz', true],
    ["Sean O'Neil", 'Sean O. Neil', false],
    ['Jordan Doe', 'Jordan Do', false],
    ['Grace Cho', 'Grace Cao', false],
    ['Jane Doe', 'Jordan Doe', false],
    ['Nils E. Lindqvist', 'Nils F. Lindqvist', false],
    ['Sam Lee, Jr.', 'Sam Lee, Sr.', false],
    ['Jordan Doe', 'Michael Jordan', false],
  ])('%s and %s are offered: %s', (firstName, secondName, isOffered) => {
    const witnesses = [firstName, secondName].map((name) => ({ id: name, name, distinctIds: [] }));
    expect(findSimilarWitnesses(witnesses)).toHaveLength(Number(isOffered));
  });

  test('an import combines nothing by itself', async () => {
    await addVariant();
    expect(await loadNames()).toEqual(['Ana Roe', 'Jordan A. Doe', 'Jordan Doe']);
  });

  test('a pair that is kept apart is not offered again', async () => {
    const { doe, other } = await addVariant();
    await keepWitnessesApart(data, doe, other);
    expect(findSimilarWitnesses(await loadWitnesses())).toEqual([]);
  });

  test('combining puts all testimony in one scope', async () => {
    const { doe, other } = await addVariant();
    await combineWitnesses(data, other, doe);
    const transcripts = await listTranscripts(data.database, caseId, {
      kind: 'witness',
      witnessId: other.id,
    });
    expect(transcripts.map(({ deponent }) => deponent)).toEqual([
      'Jordan A. Doe',
      'Jordan A. Doe',
      'Trial, day 2',
    ]);
  });

  test('undoing a combination restores the case', async () => {
    const { doe, other } = await addVariant();
    const expectedCase = await readComparableCase(data, caseId);
    const undo = await combineWitnesses(data, other, doe);
    await undo();
    expect(await readComparableCase(data, caseId)).toEqual(expectedCase);
  });

  test('separated testimony belongs to the new witness', async () => {
    await separateWitness(data, await loadWitness('Jordan Doe'), [trialDay.id], 'J. Doe');
    expect((await loadContents())[0]).toBe('J. Doe · Direct by Mr. Reyes 1:2–1:6');
  });

  test('a separated witness is not offered for combining', async () => {
    await separateWitness(data, await loadWitness('Jordan Doe'), [trialDay.id], 'J. Doe');
    expect(findSimilarWitnesses(await loadWitnesses())).toEqual([]);
  });

  test('a witness cannot take the name of another', async () => {
    const renaming = renameWitness(data, await loadWitness('Ana Roe'), {
      name: 'jordan doe',
      citedName: '',
    });
    await expect(renaming).rejects.toThrow('Duplicate witness name');
  });
});

describe('corrections', () => {
  const DRAFT = { witnessName: 'Ana Roe', kind: 'cross', examiner: '', rangeText: '1:16-1:17' };

  test('an added examination takes its lines from the one that had them', async () => {
    await saveExamination(data, trialDay.id, null, DRAFT);
    expect((await loadContents()).slice(2)).toEqual([
      'Ana Roe · Direct by Mr. Reyes 1:12–1:15',
      'Ana Roe · Cross 1:16–1:17',
    ]);
  });

  test('a range outside the transcript is refused', async () => {
    await expect(
      saveExamination(data, trialDay.id, null, { ...DRAFT, rangeText: '9:1-9:2' }),
    ).rejects.toThrow('Invalid range');
  });

  test('naming the witness of a direct also names its cross, and not the next direct', async () => {
    const day = await addTrialDay(
      data,
      caseId,
      TRIAL_DAY_TEXTS.filter((text) => !/sworn|ROE/i.test(text)),
    );
    await saveExamination(data, day.id, day.examinations[0].id, {
      ...DRAFT,
      kind: 'direct',
      rangeText: '1:2-1:5',
    });
    expect(
      (await reloadTranscript(day)).examinations.map(({ witnessName }) => witnessName),
    ).toEqual(['Ana Roe', 'Ana Roe', null]);
  });

  test('undoing a removal restores the examination and its witness', async () => {
    const undo = await deleteExamination(data, trialDay.examinations[2]);
    await undo();
    expect((await reloadTranscript(trialDay)).examinations).toEqual(trialDay.examinations);
  });
});

describe('Replace', () => {
  async function replaceTrialDay() {
    const extraTexts = Array.from(
      { length: 25 },
      (_, index) => `THE CLERK:  Juror ${index} is here.`,
    );
    const texts = [...extraTexts, ...TRIAL_DAY_TEXTS, ...extraTexts, ...extraTexts.slice(18)];
    const file = await createPickedFile(
      data,
      'final.txt',
      buildTranscriptText(buildPagesFromTexts(texts)),
    );
    return applyReplacement(data, await planReplacement(data, trialDay.id, file), new Map());
  }

  test('keeps the ids of examinations and their combined witness', async () => {
    const { doe, other } = await addVariant();
    await combineWitnesses(data, other, doe);
    await replaceTrialDay();
    const { examinations } = await reloadTranscript(trialDay);
    expect(examinations.map(({ id }) => id)).toEqual(trialDay.examinations.map(({ id }) => id));
    expect(await loadNames()).toEqual(['Ana Roe', 'Jordan A. Doe']);
  });

  test('moves a correction, and does not restore a removed examination', async () => {
    const [direct, cross] = trialDay.examinations;
    await saveExamination(data, trialDay.id, direct.id, {
      witnessName: 'Sam Lee',
      kind: 'voirDire',
      examiner: '',
      rangeText: '1:5-1:6',
    });
    await deleteExamination(data, cross);
    await replaceTrialDay();
    expect(await loadContents()).toEqual([
      'Sam Lee · Voir dire 2:5–2:6',
      'Ana Roe · Direct by Mr. Reyes 2:12–2:17',
    ]);
  });

  test('is undone exactly', async () => {
    await applyReplacement(data, await planRestoration(data, await replaceTrialDay()), new Map());
    expect((await reloadTranscript(trialDay)).examinations).toEqual(trialDay.examinations);
  });
});

describe('storage', () => {
  test('deleting a transcript deletes the witnesses who testified only in it', async () => {
    await deleteTranscript(data, trialDay.id);
    expect(await loadNames()).toEqual(['Jordan Doe']);
  });

  test('a package carries combinations, corrections and the case number', async () => {
    const { doe, other } = await addVariant();
    await combineWitnesses(data, doe, other);
    await deleteExamination(data, trialDay.examinations[1]);
    const recipient = await createTestData();
    const imported = await importPackageBytes(recipient, await exportPackageBytes(data, caseId));
    expect(await readComparableCase(recipient, imported.id)).toEqual(
      await readComparableCase(data, caseId),
    );
    expect(imported.caseNumber).toBe('25-cv-1');
  });

  test('a package stores who is kept apart', async () => {
    const { doe, other } = await addVariant();
    await keepWitnessesApart(data, doe, other);
    const { id } = await importPackageBytes(data, await exportPackageBytes(data, caseId));
    expect(findSimilarWitnesses(await listWitnesses(data.database, id))).toEqual([]);
  });

  test('a package of one deposition names no other witness', async () => {
    await keepWitnessesApart(data, await loadWitness('Jordan Doe'), await loadWitness('Ana Roe'));
    const bytes = await exportPackageBytes(data, caseId, { transcriptId: deposition.id });
    const { id } = await importPackageBytes(data, bytes);
    expect(await listWitnesses(data.database, id)).toMatchObject([
      { name: 'Jordan Doe', distinctIds: [] },
    ]);
  });
});
