import { findCaptionConflicts } from './findCaptionConflicts';

const DETAILS = { deponent: 'Jordan Doe', date: '2026-03-03', volume: null };
const EMPTY_CAPTION = { deponent: null, date: null, volume: null };

function listFields(caption, details = {}, captionDeponent = null) {
  return findCaptionConflicts({ ...DETAILS, ...details }, captionDeponent, {
    ...EMPTY_CAPTION,
    ...caption,
  }).map(({ field }) => field);
}

test.each([
  'JORDAN DOE',
  'J. Doe',
  'Doe, Jordan',
  'Dr. Jordan A. Doe, M.D.',
  'Mr. Doe',
  'Jordán Doe',
])('%s can be Jordan Doe', (deponent) => expect(listFields({ deponent })).toEqual([]));

test.each([
  'Jane Doe',
  'Jordan Roe',
  'K. Doe',
  'Jordan Doe, Jr.',
  'Jordan Doe Smith',
  'Doe Jordan',
])('%s is another person than Jordan Doe', (deponent) =>
  expect(listFields({ deponent })).toEqual(['deponent']),
);

test('another middle initial is another person', () => {
  expect(listFields({ deponent: 'Jordan B. Doe' }, { deponent: 'Jordan A. Doe' })).toEqual([
    'deponent',
  ]);
});

test('Mrs. Doe is another person than Mr. Doe', () => {
  expect(listFields({ deponent: 'Mrs. Doe' }, { deponent: 'Mr. Doe' })).toEqual(['deponent']);
});

test('the current caption decides where the user typed an initial', () => {
  expect(listFields({ deponent: 'Jane Doe' }, { deponent: 'J. Doe' }, 'Jordan Doe')).toEqual([
    'deponent',
  ]);
});

test('another date and another volume are conflicts', () => {
  expect(listFields({ date: '2026-03-04', volume: 2 })).toEqual(['date', 'volume']);
});

test('volume 1 fits a transcript without a volume number', () => {
  expect(listFields({ date: DETAILS.date, volume: 1 })).toEqual([]);
});
