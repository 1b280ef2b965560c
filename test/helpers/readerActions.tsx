import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { listAnnotations } from '@/features/annotations/annotations';
import { addDesignation, addIssueCode, addTranscript, buildPages } from './fixtures';
import {
  createDeviceWithCase,
  enterText,
  openCase,
  PHONE_SIZE,
  pressControl,
  pressElement,
} from './renderApp';

/** As createDeviceWithCase, with a 40-page deposition of J. Doe. */
export async function createDeviceWithTranscript(pages = buildPages({ pageCount: 40 })) {
  const device = await createDeviceWithCase();
  return { ...device, transcript: await addTranscript(device.data, device.caseId, { pages }) };
}

/** Designates `citation` in the device's transcript with a new issue code. */
export async function addCodedDesignation(
  { data, caseId, transcript },
  citation,
  codeFields,
  fields,
) {
  const issueCode = await addIssueCode(data, caseId, codeFields);
  return addDesignation(data, transcript.id, issueCode.id, citation, fields);
}

export function expectStoredAnnotations({ data, transcript }, expectedAnnotations) {
  return waitFor(async () =>
    expect(await listAnnotations(data.database, transcript)).toMatchObject(expectedAnnotations),
  );
}

/** Opens a deposition from Case Home. */
export async function openTranscript(deponent = 'J. Doe') {
  await pressControl(new RegExp(`^Deposition of ${deponent}`));
  await screen.findByTestId('reading-position');
}

/** Launches the app and opens the deposition of J. Doe. */
export async function openReader(services, size = PHONE_SIZE) {
  await openCase(services, { size });
  await openTranscript();
}

export function findLine(citation) {
  return screen.findByTestId(`transcript-line-${citation}`);
}

/** Taps the text of each line in turn. */
export async function tapLines(...citations) {
  for (const citation of citations) await pressElement(await findLine(citation));
}

export function getLineTint(citation) {
  return StyleSheet.flatten(screen.getByTestId(`line-text-${citation}`).props.style)
    .backgroundColor;
}

export function expectReadingPosition(citation) {
  return waitFor(() =>
    expect(screen.getByTestId('reading-position')).toHaveTextContent(new RegExp(`^${citation} of`)),
  );
}

export async function goToLine(citation) {
  await pressElement(screen.getByTestId('reading-position'));
  await enterText('Page', citation);
  await pressControl('Go');
  await expectReadingPosition(citation);
}

/** Returns the offset in the list's content of a line that is rendered. */
export function getLineTop(citation) {
  let element = screen.getByTestId(`transcript-line-${citation}`);
  while (element.props.style?.top === undefined) element = element.parent;
  return element.props.style.top;
}

/** Scrolls a rendered line to the top. It repeats, since FlashList ignores events just after a jump. */
export function scrollToLine(citation) {
  return waitFor(() => {
    const list = screen.getByTestId('transcript-list');
    fireEvent(list, 'scrollBeginDrag');
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: getLineTop(citation) } } });
    expect(screen.getByTestId('reading-position')).toHaveTextContent(new RegExp(`^${citation} of`));
  });
}

export function moveAppToBackground() {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('background'),
    ),
  );
}
