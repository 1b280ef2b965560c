import { parseRange } from '../../../test/helpers/fixtures';
import { createDecorationFinder } from './lineDecorations';

function buildDesignation(citation, fields = {}) {
  return {
    kind: 'designation',
    id: citation,
    range: parseRange(citation),
    issueCode: { color: '#E5484D', trialSet: null },
    note: null,
    flagged: false,
    objections: [],
    createdAt: '2026-03-03T10:00:00.000Z',
    ...fields,
  };
}

function getDecoration(annotations, citation) {
  return createDecorationFinder(annotations)(parseRange(citation).start);
}

const getLanes = (annotations, citation) =>
  getDecoration(annotations, citation).bars.map(({ lane }) => lane);

test('a designation covers the pages between its ends, and no line outside', () => {
  const annotations = [buildDesignation('1:24-3:2')];
  const barCounts = ['1:23', '1:24', '2:10', '3:2', '3:3'].map(
    (citation) => getLanes(annotations, citation).length,
  );
  expect(barCounts).toEqual([0, 1, 1, 1, 0]);
});

test('overlapping designations keep separate lanes along their ranges, and a free lane is reused', () => {
  const annotations = ['1:1-1:8', '1:7-1:15', '1:9-1:12'].map((citation) =>
    buildDesignation(citation),
  );
  expect(['1:1', '1:8', '1:10', '1:15'].map((citation) => getLanes(annotations, citation))).toEqual(
    [[0], [0, 1], [1, 0], [1]],
  );
});

test('designations beyond the last lane are all still listed', () => {
  const annotations = Array.from({ length: 9 }, (_, index) =>
    buildDesignation(`1:${index + 1}-1:20`),
  );
  const { annotations: listedAnnotations, laneCount } = getDecoration(annotations, '1:15');
  expect([listedAnnotations.length, laneCount]).toEqual([9, 6]);
});

test('the newest designation gives the tint', () => {
  const newer = buildDesignation('1:1-1:8', {
    createdAt: '2026-03-04T10:00:00.000Z',
    issueCode: { color: '#0090FF' },
  });
  expect(getDecoration([newer, buildDesignation('1:5-1:9')], '1:6').tintColor).toBe('#0090FF');
});

test('a flag and a note show on the first line only', () => {
  const annotations = [buildDesignation('1:3-1:8', { flagged: true, note: 'Key' })];
  expect(getDecoration(annotations, '1:3')).toMatchObject({ hasFlag: true, hasNote: true });
  expect(getDecoration(annotations, '1:4')).toMatchObject({ hasFlag: false, hasNote: false });
});

test('objections show only while the code is a trial set', () => {
  const objections = ['802 Hearsay'];
  const trialCode = { color: '#0090FF', trialSet: { partyName: 'Acme', kind: 'affirmative' } };
  const annotations = [
    buildDesignation('1:1', { objections }),
    buildDesignation('1:1-1:2', { objections, issueCode: trialCode }),
  ];
  expect(getDecoration(annotations, '1:1').objectedDesignations).toEqual([annotations[1]]);
});
