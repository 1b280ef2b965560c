import { screen } from '@testing-library/react-native';
import { addTranscript, buildPages } from '../helpers/fixtures';
import { createDeviceWithCase } from '../helpers/renderApp';
import { chooseScopeKind, enterQuery, getListedHits, openSearch } from '../helpers/searchActions';

test('a search with Witness scope shows only that witness’s hits, with page:line and context', async () => {
  const { services, data, caseId } = await createDeviceWithCase();
  await addTranscript(data, caseId, {
    pages: buildPages({ textByPosition: { '2:10': 'A.  I signed the contract.' } }),
  });
  await addTranscript(data, caseId, {
    deponent: 'R. Roe',
    date: '2026-04-01',
    pages: buildPages({ textByPosition: { '3:4': 'A.  I never saw a contract.' } }),
  });
  await openSearch(services);
  await enterQuery('contract');
  await screen.findByText('2 matches in 2 transcripts');

  await chooseScopeKind('Witness');

  await screen.findByText('1 match in 1 transcript');
  expect(getListedHits()).toEqual(['J. Doe 2:10']);
  expect(screen.getByText('2:10')).toBeOnTheScreen();
  expect(screen.getByText('A. I signed the contract.')).toBeOnTheScreen();
  const contextHours = screen
    .getAllByText(/on day 2, hour/)
    .map((line) => /hour (\d+)/.exec(line.children.join(''))[1]);
  expect(contextHours).toEqual(['8', '9', '11', '12']);
});
