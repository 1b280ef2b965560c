import { waitFor } from '@testing-library/react-native';
import { listDesignations } from '@/data/repositories/designationRepository';
import { getIssueCode } from '@/data/repositories/issueCodeRepository';
import { getTint } from '@/design/tokens';
import { addDesignation, addIssueCode, parseRange } from '../helpers/fixtures';
import {
  createDeviceWithTranscript,
  getLineTint,
  goToLine,
  openReader,
  tapLines,
} from '../helpers/readerActions';
import { pressControl } from '../helpers/renderApp';

test('designating 5:3–5:9 as Damages tints those lines and raises the usage count by 1', async () => {
  const { services, data, caseId, transcript } = await createDeviceWithTranscript();
  const damages = await addIssueCode(data, caseId, { name: 'Damages', color: '#8E4EC6' });
  await addDesignation(data, transcript.id, damages.id, '30:1-30:4');
  await openReader(services);
  await goToLine('5:1');

  await tapLines('5:3', '5:9');
  await pressControl('Designate');
  await pressControl('Damages');

  await waitFor(() => expect(getLineTint('5:3')).toBe(getTint('#8E4EC6')));
  const tintedLines = Array.from({ length: 12 }, (_, index) => index + 1).filter(
    (line) => getLineTint(`5:${line}`) === getTint('#8E4EC6'),
  );
  expect(tintedLines).toEqual([3, 4, 5, 6, 7, 8, 9]);
  expect((await listDesignations(data.database, transcript.id))[0].range).toEqual(
    parseRange('5:3-5:9'),
  );
  expect((await getIssueCode(data.database, damages.id)).usageCount).toBe(2);
});
