import { openCase, pressControl, pressText } from './renderApp';

/** Opens the case, goes to Import transcripts and picks `{ name, content }` files on the device. */
export async function pickTranscripts(services, files, options) {
  await openCase(services, options);
  await pressControl('Import Transcript');
  services.queuePickedFiles(...files);
  await pressText('This device');
}
