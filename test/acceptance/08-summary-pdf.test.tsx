import { screen } from '@testing-library/react-native';
import { addDesignation, addIssueCode, addTranscript } from '../helpers/fixtures';
import { createDeviceWithCase, openCase, pressControl } from '../helpers/renderApp';
import { readPdfPages } from '../helpers/reportFiles';

test('a Summary PDF lists three citations in page order, with the note and the flag', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  const transcript = await addTranscript(data, caseId);
  const issueCode = await addIssueCode(data, caseId);
  await addDesignation(data, transcript.id, issueCode.id, '3:10-3:12');
  await addDesignation(data, transcript.id, issueCode.id, '1:3-1:9');
  await addDesignation(data, transcript.id, issueCode.id, '1:24-2:2', {
    flagged: true,
    note: 'Contradicts the March letter',
  });

  await openCase(services);
  await pressControl(/^Reports/);
  await pressControl('Generate');
  const viewer = await screen.findByTestId('pdf-viewer', {}, { timeout: 45_000 });

  const text = readPdfPages(viewer.props.uri).join(' ');
  expect(text.match(/\d+:\d+–\d+:\d+|Flagged|Contradicts the March letter/g)).toEqual([
    '1:3–1:9',
    '1:24–2:2',
    'Flagged',
    'Contradicts the March letter',
    '3:10–3:12',
  ]);
  expect(text).toMatch(
    /^Smith v\. Acme Summary Report \(with notes\) Scope Whole case.*Page 1 of 1$/,
  );
});
