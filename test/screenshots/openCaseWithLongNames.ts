import { generateTranscript } from '../../bench/corpus/generateTranscript';
import { createUpload, openImport, pickDeviceFiles } from '../browser/importActions';
import { openNewCase, tapControl } from '../browser/previewActions';

const LONG_CASE_NAME =
  'In re Northgate Marine Surveyors and Consulting Engineers Products Liability Litigation';
const LONG_DEPONENT = 'MAXIMILIANA FEATHERSTONEHAUGH-OYELARAN DE LA MONTAGNE';

/** Opens a new case with one deposition of 300 pages and no markup. */
export async function openCaseWithLongNames(page) {
  const { sourceBytes } = generateTranscript(0, 300);
  const text = new TextDecoder()
    .decode(sourceBytes)
    .replace(/(?<=DEPOSITION OF ).*/, LONG_DEPONENT);
  await openNewCase(page, LONG_CASE_NAME);
  await openImport(page, 'Transcript');
  await pickDeviceFiles(page, createUpload('long.txt', text));
  await tapControl(page, 'Import Transcript');
  await tapControl(page, 'Dismiss');
}
