import { screen, waitFor } from '@testing-library/react-native';
import { addDesignation, addIssueCode, addMarkup, addTranscript } from '../helpers/fixtures';
import { createDeviceWithCase, openCase, pressControl } from '../helpers/renderApp';
import { inspectPdf, readWorksheetRows } from '../helpers/reportFiles';

async function shareDetailedReport(formatLabel) {
  const { services, data, caseId } = await createDeviceWithCase();
  const transcript = await addTranscript(data, caseId, { volume: 2 });
  const issueCode = await addIssueCode(data, caseId);
  await addDesignation(data, transcript.id, issueCode.id, '1:3-1:5', { note: '=SUM(A1)' });
  await addMarkup(data, transcript.id, 'highlight', '1:4');

  await openCase(services);
  await pressControl(/^Reports/);
  await pressControl('Detailed', 'radio');
  await pressControl(formatLabel, 'radio');
  expect(screen.getByRole('switch', { name: 'Highlights and underlines' })).toBeChecked();
  await pressControl('Generate');
  await screen.findByRole('button', { name: 'Share' }, { timeout: 45_000 });
  await pressControl('Share');
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  return services.sharedFiles[0].bytes;
}

test('a highlight inside a designation is highlighted in a Detailed PDF', async () => {
  const [page] = inspectPdf(await shareDetailedReport('PDF'));
  expect(page.text).toContain('What happened on day 1, hour 3?');
  expect(page.highlights).toEqual(['A. Nothing on day 1, hour 4.']);
});

test('it is tagged in a Detailed spreadsheet, which states the convention', async () => {
  const bytes = await shareDetailedReport('Spreadsheet');
  const expectedText = [
    '1:3  Q.  What happened on day 1, hour 3?',
    '1:4  [H]A.  Nothing on day 1, hour 4.[/H]',
    '1:5  Q.  What happened on day 1, hour 5?',
  ].join('\n');
  expect(readWorksheetRows(bytes)).toEqual([
    ['Deponent', 'Date', 'Start', 'End', 'Issue Code', 'Note', 'Flagged', 'Text'],
    ['J. Doe, Vol. 2', 'Mar 3, 2026', '1:3', '1:5', 'Damages', '=SUM(A1)', 'No', expectedText],
  ]);
  expect(readWorksheetRows(bytes, 1)).toContainEqual([
    'Key',
    expect.stringContaining('[H]Highlighted testimony[/H]'),
  ]);
});
