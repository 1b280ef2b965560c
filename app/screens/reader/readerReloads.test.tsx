import { act, screen } from '@testing-library/react-native';
import {
  addCodedDesignation,
  createDeviceWithTranscript,
  goToLine,
  openReader,
  tapLines,
} from '../../../test/helpers/readerActions';
import { pressControl, TABLET_SIZE } from '../../../test/helpers/renderApp';
import { TestimonyLine } from '@/components/testimony/TestimonyLine';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { listAnnotations } from '@/features/annotations/annotations';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { AnnotationAuthors } from './components/AnnotationDetails';

function mockExport(modulePath, name) {
  const actualModule = jest.requireActual(modulePath);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

jest.mock('@/components/testimony/TestimonyLine', () =>
  mockExport('@/components/testimony/TestimonyLine', 'TestimonyLine'),
);
jest.mock('@/features/annotations/annotations', () =>
  mockExport('@/features/annotations/annotations', 'listAnnotations'),
);
jest.mock('@/features/testimony/loadExcerpt', () =>
  mockExport('@/features/testimony/loadExcerpt', 'loadExcerpt'),
);

// Each row of the sidebar renders this once.
jest.mock('./components/AnnotationDetails', () =>
  mockExport('./components/AnnotationDetails', 'AnnotationAuthors'),
);

const waitForReloads = () => act(() => new Promise((resolve) => setTimeout(resolve, 100)));

test('opening a transcript renders each line once', async () => {
  const { services } = await createDeviceWithTranscript();
  TestimonyLine.mockClear();

  await openReader(services);
  await waitForReloads();

  const citations = TestimonyLine.mock.calls.map(([{ line }]) => formatLinePosition(line));
  expect(citations).toContain('1:1');
  expect(citations).toEqual([...new Set(citations)]);
});

describe('with two lines selected', () => {
  beforeEach(async () => {
    const device = await createDeviceWithTranscript();
    await addCodedDesignation(device, '1:9-1:10');
    await openReader(device.services, TABLET_SIZE);
    await screen.findByText(/hour 9\? .*hour 10/);
    await tapLines('1:3', '1:4');
    await waitForReloads();
    [TestimonyLine, AnnotationAuthors, listAnnotations, loadExcerpt].forEach((mock) =>
      mock.mockClear(),
    );
  });

  test('a highlight renders only its own lines again', async () => {
    await pressControl('Highlight');
    await waitForReloads();
    const renderedProps = TestimonyLine.mock.calls.map(([props]) => props);
    expect(new Set(renderedProps.map(({ line }) => line.line))).toEqual(new Set([3, 4]));
    expect(renderedProps.at(-1).spans).toMatchObject([{ kind: 'highlight' }]);
  });

  test('a highlight loads no excerpt again', async () => {
    await pressControl('Highlight');
    await waitForReloads();
    expect(listAnnotations).toHaveBeenCalledTimes(1);
    expect(loadExcerpt).not.toHaveBeenCalled();
  });

  test('saving the reading position loads no annotation or excerpt again', async () => {
    await goToLine('7:1');
    await waitForReloads();
    expect(listAnnotations).not.toHaveBeenCalled();
    expect(loadExcerpt).not.toHaveBeenCalled();
  });

  test.each([
    ['a highlight', () => pressControl('Highlight')],
    ['saving the reading position', () => goToLine('7:1')],
  ])('%s renders no unchanged row of the sidebar again', async (_, runAction) => {
    await runAction();
    await waitForReloads();
    expect(AnnotationAuthors).not.toHaveBeenCalled();
  });
});
