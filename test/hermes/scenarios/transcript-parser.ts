import { decodeText, previewConversion } from '@/features/transcript-parser/decodeText';
import { recoverLegends } from '@/features/transcript-parser/legends/recoverLegends';
import type {
  AmbiguousReadingError,
  ParseOptions,
  UnknownPagesError,
} from '@/features/transcript-parser/parseResult';
import { parseTranscriptFile } from '@/features/transcript-parser/parseTranscriptFile';
import { SAMPLE_WITNESSES } from '../../../dev/sample-case/sampleWitnesses';
import { typesetTranscript } from '../../../dev/sample-case/typesetTranscript';
import type { ScenarioContext } from '../harness/scenario';

function renderLines(firstLine: number, lastLine: number): string {
  const renderLine = (_: unknown, index: number) => `${firstLine + index}   Q.  Who signed?\n`;
  return Array.from({ length: lastLine - firstLine + 1 }, renderLine).join('');
}

export async function runScenario({ compare }: ScenarioContext) {
  for (const { fileName, deposition, layoutName } of Object.values(SAMPLE_WITNESSES)) {
    const bytes = new TextEncoder().encode(typesetTranscript(deposition, layoutName));
    const { caption, pages } = await parseTranscriptFile(fileName, bytes);
    compare(`caption of ${fileName}`, caption);
    compare(`pages of ${fileName}`, pages);
  }

  const parseText = (text: string, options?: ParseOptions) =>
    parseTranscriptFile('doe.txt', new TextEncoder().encode(text), options);
  const excerpt =
    `ACME 000101\n0002\nCONFIDENTIAL\n${renderLines(1, 12)}${renderLines(20, 25)}` +
    `ACME 000102\n0041\n${renderLines(1, 25)}`;
  const parsed = await parseText(excerpt);
  compare('excerpt', parsed);
  const typedPageNumbers = { [parsed.uncitedStretches[0]!.id]: 40 };
  compare('typed page', await parseText(excerpt, { typedPageNumbers }));
  const storedPages = parsed.pages.map(({ legend: _, ...page }) => page);
  compare(
    'recovered legends',
    await recoverLegends(storedPages, new TextEncoder().encode(excerpt)),
  );

  const cutText = `${renderLines(9, 25)}Page 1,093\n${renderLines(1, 25)}Page 1,094\n${renderLines(1, 5)}`;
  compare(
    'readings',
    await parseText(cutText).catch((error: AmbiguousReadingError) => error.readings),
  );

  const stampedText = [201, 202, 240].map((stamp) => `A-${stamp}\n${renderLines(1, 25)}`).join('');
  const { stretch } = (await parseText(stampedText).catch((error) => error)) as UnknownPagesError;
  compare('stamps only', await parseText(stampedText, { typedPageNumbers: { [stretch.id]: 7 } }));

  const periodText = [2.201, 2.202].map((label) => `\f${label}\n${renderLines(1, 25)}`).join('');
  compare(
    'volume or thousands',
    await parseText(periodText).catch((error: AmbiguousReadingError) => error.readings),
  );
  const pastedText = `0011\n${renderLines(1, 25)}0012\n1   CERTIFICATE\n2   I hereby certify\n0040\n${renderLines(1, 25)}`;
  compare('pasted certificate', await parseText(pastedText));
  compare('certificate at the end', await parseText(pastedText.split('0040')[0]!));
  for (const [firstRow, secondRow] of [
    ['DEPOSITION OF', 'SAN DIEGO, CALIFORNIA'],
    ['DEPOSITION OF', 'ANN ARBOR MICHIGAN'],
    ['DEPOSITION OF', 'JOSÉ A. DOE MARCH 3, 2026'],
    ['THE COURT:  Proceed.', 'DIRECT EXAMINATION'],
    ['THE COURT:  We are here for a hearing.', 'DIRECT EXAMINATION'],
  ]) {
    const text = `0001\n1   ${firstRow}\n2   ${secondRow}\n${renderLines(3, 25)}`;
    compare(`caption with ${secondRow}`, (await parseText(text)).caption);
  }

  const windowsBytes = Uint8Array.from(
    `0001\n${renderLines(1, 25)}`.replace('Who', 'Ren\xe9\x92s'),
    (character) => character.charCodeAt(0),
  );
  compare('converted', await parseTranscriptFile('doe.txt', windowsBytes, { convert: true }));
  const longText = '’'.repeat(400_000);
  const decodedText = await decodeText(new TextEncoder().encode(`\ufeff${longText}`));
  compare('a character across two chunks', decodedText === longText);
  compare('UTF-16', await previewConversion(Uint8Array.of(0xff, 0xfe, 0xe9, 0, 0x19, 0x20)));
}
