import { screen } from '@testing-library/react-native';
import { enterText, openCase, pressControl } from './renderApp';

/** Launches the app and opens the Search screen of "Smith v. Acme". */
export async function openSearch(services, options) {
  await openCase(services, options);
  await pressControl('Search this case');
}

export function enterQuery(query) {
  return enterText('Search testimony', query);
}

/** Returns the listed hits, such as `J. Doe 5:3`. */
export function getListedHits() {
  return screen
    .getAllByRole('checkbox', { name: /^Select / })
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Select ', ''));
}

/** Chooses Case, Witness or Transcript on a phone. */
export async function chooseScopeKind(label) {
  await pressControl(/^Scope: /);
  await pressControl(label, 'radio');
  await pressControl('Done');
}

/** Chooses a speaker filter on a phone. */
export async function chooseSpeaker(label) {
  await pressControl(/^Speaker: /);
  await pressControl(label);
}
