import { screen } from '@testing-library/react-native';
import { formatCitation } from '@/data/ranges/lineRange';
import { listDesignationsOfCode } from '@/data/repositories/designationRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { addTranscript, buildPages } from '../helpers/fixtures';
import { createDeviceWithCase, enterText, pressControl, pressText } from '../helpers/renderApp';
import { enterQuery, openSearch } from '../helpers/searchActions';

test('Code all hits with a new code creates one designation for each of 7 hits', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  const citations = ['1:2', '1:8', '1:25', '2:1', '2:14', '3:3', '3:20'];
  const textByPosition = Object.fromEntries(
    citations.map((citation) => [citation, 'A.  It is in the contract.']),
  );
  await addTranscript(data, caseId, { pages: buildPages({ textByPosition }) });
  await openSearch(services);
  await enterQuery('contract');
  await screen.findByText('7 matches in 1 transcript');

  await pressControl('Code all hits');
  await pressText('New Issue Code');
  await enterText('Name', 'Contract');
  await pressControl('Create');

  await screen.findByText('7 designations added to Contract');
  const [issueCode] = await listIssueCodes(data.database, caseId);
  const designations = await listDesignationsOfCode(data.database, issueCode.id);
  expect(issueCode.name).toBe('Contract');
  expect(designations.map(({ range }) => formatCitation(range))).toEqual(citations);
});
