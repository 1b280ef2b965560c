import { screen } from '@testing-library/react-native';
import { enterText, pressControl, pressText, renderApp } from '../helpers/renderApp';

test('a fresh install is empty, and a new case has an empty By Deponent folder', async () => {
  await renderApp();
  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();

  await pressControl('Create Case');
  await enterText('Case name', 'Smith v. Acme');
  await pressControl('Create');
  await pressText('Smith v. Acme');

  expect(
    await screen.findByRole('button', { name: 'By Deponent, 0 transcripts' }),
  ).toBeOnTheScreen();
});
