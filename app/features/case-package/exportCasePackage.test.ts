import { execFileSync } from 'node:child_process';
import { rmSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import JSZip from 'jszip';
import which from 'which';
import {
  addCompleteCase,
  exportPackage,
  exportPackageBytes,
  importPackageBytes,
  readComparableCase,
} from '../../../test/helpers/casePackages';
import { addDesignation, addIssueCode, buildPages } from '../../../test/helpers/fixtures';
import { addExhibit } from '../../../test/helpers/importFiles';
import { addOutline, createPassage } from '../../../test/helpers/outlineFixtures';
import { renderTranscript } from '../../../test/helpers/parserLayouts';
import { createTestData, listTemporaryFiles } from '../../../test/helpers/testData';
import { CancellationError, getUserMessage } from '@/data/core/errors';
import { listDesignations } from '@/data/repositories/designationRepository';
import { saveTranscript } from '@/features/transcripts/saveTranscript';
import { loadCaseContents } from './caseContents';
import { estimatePackage } from './estimatePackage';
import { PACKAGE_LIMITS } from './packageLimits';

let data;
let sample;

beforeEach(async () => {
  data = await createTestData();
  sample = await addCompleteCase(data);
});

/** Returns the names and the unpacked content of all entries as one text. */
async function exportAsText(options) {
  const zip = await JSZip.loadAsync(await exportPackageBytes(data, sample.caseId, options));
  const entries = Object.values(zip.files);
  const contents = await Promise.all(entries.map((entry) => entry.async('string')));
  return [...Object.keys(zip.files), ...contents].join('\n');
}

async function transferCase(options) {
  const bytes = await exportPackageBytes(data, sample.caseId, options);
  const recipient = await createTestData();
  return readComparableCase(recipient, (await importPackageBytes(recipient, bytes)).id);
}

// CI installs unzip; a developer's machine may lack it.
const testWithUnzip = which.sync('unzip', { nothrow: true }) ? test : test.skip;

testWithUnzip('unzip -t accepts a package', async () => {
  const { uri } = await exportPackage(data, sample.caseId);
  const output = execFileSync('unzip', ['-t', fileURLToPath(uri)], { encoding: 'utf8' });
  expect(output).toContain('No errors detected');
});

test('entries have names that a recipient without the app can read', async () => {
  await addExhibit(data, sample.caseId, '../../Müller: “Q&A”\\2');
  const zip = await JSZip.loadAsync(await exportPackageBytes(data, sample.caseId));
  expect(Object.keys(zip.files)).toEqual([
    'case.json',
    'history.json',
    'pages/001 J Doe 2026-03-03.jsonl',
    'pages/002 Nils Lindqvist 2026-03-18.jsonl',
    'transcripts/001 J Doe 2026-03-03.txt',
    'transcripts/002 Nils Lindqvist 2026-03-18.txt',
    'exhibits/001 Muller Q A 2.pdf',
    'exhibits/002 Exhibit 1 Lindqvist log.pdf',
    'exhibits/003 Exhibit 2 Lindqvist contract.pdf',
    'exhibits/004 Exhibit 7 Report.pdf',
    'checksums.json',
  ]);
});

test('the file name of a package for the team ends in "(with notes)"', async () => {
  expect((await exportPackage(data, sample.caseId)).name).toBe('Smith v. Acme (with notes).zip');
});

test('the file name of one transcript for an expert has the deponent and no suffix', async () => {
  const selection = { transcriptId: sample.doe.id, audience: 'expert' };
  const { name } = await exportPackage(data, sample.caseId, selection);
  expect(name).toBe('Smith v. Acme - J. Doe.zip');
});

test('a package holds no device path', async () => {
  const text = await exportAsText();
  expect(text).toContain('PRIVATE note');
  expect(text).not.toContain(sample.doe.filePath);
  expect(text).not.toMatch(/file:|filePath/);
});

describe('without notes', () => {
  test('no private text is anywhere in the zip', async () => {
    expect(await exportAsText({ audience: 'expert' })).not.toContain('PRIVATE');
  });

  test('ordinary designations, highlights and underlines remain, without flags', async () => {
    const { designations, markups } = await transferCase({ audience: 'expert' });
    const starts = designations.map((row) => `${row.start_page}:${row.start_line}`);
    expect(starts.sort()).toEqual(['1:24', '3:1', '509:1']);
    expect(designations.filter((row) => row.flagged)).toEqual([]);
    expect(markups.map((row) => row.kind).sort()).toEqual(['highlight', 'highlight', 'underline']);
  });
});

describe('one transcript', () => {
  test('nothing of another witness is anywhere in the zip', async () => {
    expect(await exportAsText({ transcriptId: sample.doe.id })).not.toContain('Lindqvist');
  });

  test('its markup, the codes that it uses and its own exhibits remain', async () => {
    const imported = await transferCase({ transcriptId: sample.doe.id });
    expect(imported.designations).toHaveLength(4);
    expect(imported.markups).toHaveLength(4);
    expect(imported.issue_codes).toHaveLength(3);
    expect(imported.exhibits).toMatchObject([{ label: 'Exhibit 7 · Report' }]);
    expect(imported.folders).toEqual([]);
  });

  test('a counter that answers another transcript loses only its link', async () => {
    const [answered] = await listDesignations(data.database, sample.doe.id);
    const { id: codeId } = await addIssueCode(data, sample.caseId);
    await addDesignation(data, sample.lindqvist.id, codeId, '511:1', {
      answeredIds: [answered.id],
    });
    const imported = await transferCase({ transcriptId: sample.lindqvist.id });
    expect(imported).toMatchObject({ designations: { length: 2 }, counter_links: [] });
  });
});

describe('compression', () => {
  const DEFLATE_METHOD = 8;

  async function exportWithLimits(limits) {
    const replacements = Object.entries(limits).map(([name, limit]) =>
      jest.replaceProperty(PACKAGE_LIMITS, name, limit),
    );
    const bytes = await exportPackageBytes(data, sample.caseId).finally(() =>
      replacements.forEach((replacement) => replacement.restore()),
    );
    // The central directory has the last copy of a name, 36 bytes after the compression method.
    const buffer = Buffer.from(bytes);
    const textNames = Object.keys((await JSZip.loadAsync(bytes)).files).filter(
      (name) => !name.endsWith('.pdf'),
    );
    const compressedCount = textNames.filter(
      (name) => buffer.readUInt16LE(buffer.lastIndexOf(name) - 36) === DEFLATE_METHOD,
    ).length;
    return { bytes, compressedCount, storedCount: textNames.length - compressedCount };
  }

  let storedSize;

  beforeEach(async () => {
    const pages = buildPages({ pageCount: 100 });
    const sourceBytes = new TextEncoder().encode(renderTranscript(pages));
    const details = {
      deponent: 'Sam Roe',
      date: '2026-04-01',
      volume: null,
      proceeding: 'deposition',
    };
    for (const sourceFileName of ['roe-1.txt', 'roe-2.txt']) {
      await saveTranscript(data, {
        caseId: sample.caseId,
        details,
        sourceFileName,
        sourceBytes,
        pages,
      });
    }
    storedSize = (await exportWithLimits({})).bytes.length;
  });

  test('a package within emailSize has no compressed entry', async () => {
    expect((await exportWithLimits({})).compressedCount).toBe(0);
  });

  test('a package that cannot reach emailSize has no compressed entry', async () => {
    expect((await exportWithLimits({ emailSize: 1000 })).compressedCount).toBe(0);
  });

  describe.each(['emailSize', 'packageSize'])('a package that would exceed %s', (limitName) => {
    test.each([0.99, 0.8, 0.5])('fits within %d of its stored size', async (share) => {
      const limit = Math.floor(storedSize * share);
      const { bytes } = await exportWithLimits({ [limitName]: limit });
      expect(bytes.length).toBeLessThanOrEqual(limit);
    });

    test('stores the text that it need not compress', async () => {
      const { storedCount } = await exportWithLimits({ [limitName]: storedSize * 0.8 });
      expect(storedCount).toBeGreaterThan(0);
    });
  });

  test('a partly compressed package imports whole', async () => {
    const { bytes } = await exportWithLimits({ emailSize: storedSize * 0.8 });
    const recipient = await createTestData();
    const { id } = await importPackageBytes(recipient, bytes);
    expect(await readComparableCase(recipient, id)).toEqual(await transferCase());
  });

  test('all text is compressed if the estimate was too low', async () => {
    const { id: codeId } = await addIssueCode(data, sample.caseId);
    await addDesignation(data, sample.doe.id, codeId, '2:1', { note: 'Long. '.repeat(100_000) });
    const { storedCount } = await exportWithLimits({ packageSize: storedSize * 1.5 });
    expect(storedCount).toBe(0);
    expect(listTemporaryFiles(data)).toHaveLength(2);
  });
});

test('progress rises to 1', async () => {
  const fractions = [];
  await exportPackage(data, sample.caseId, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('cancelling leaves no file', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();
  await expect(
    exportPackage(data, sample.caseId, { signal: controller.signal, onProgress }),
  ).rejects.toBeInstanceOf(CancellationError);
  expect(listTemporaryFiles(data)).toEqual([]);
});

test('a full disk gives the out-of-storage message and leaves no file', async () => {
  const { fileSystem } = data.files;
  const { openWriter } = fileSystem;
  fileSystem.openWriter = async (uri) => ({
    ...(await openWriter(uri)),
    write: () => Promise.reject(new Error('ENOSPC: no space left on device')),
  });
  expect(await exportPackage(data, sample.caseId).catch(getUserMessage)).toMatch(/out of storage/);
  expect(listTemporaryFiles(data)).toEqual([]);
});

test('the error for a missing exhibit file has its label', async () => {
  const { filePath } = await addExhibit(data, sample.caseId, 'Exhibit 9');
  rmSync(fileURLToPath(data.files.getUri(filePath)));
  expect(await exportPackage(data, sample.caseId).catch(getUserMessage)).toContain('“Exhibit 9”');
});

test('no file is read in one native call, which fails on Android from about 100 MB', async () => {
  const readBytes = jest.spyOn(data.files.fileSystem, 'readBytes');
  await exportPackage(data, sample.caseId);
  expect(readBytes).not.toHaveBeenCalled();
});

test('the estimate is near the size of a package that is mostly an outline', async () => {
  const [transcript] = (await loadCaseContents(data, sample.caseId)).transcripts;
  const drafts = Array.from({ length: 300 }, (_, index) => ({
    text: `The witness read report ${index} on the morning that it arrived.`,
    targets: ['1:1', '1:2'].map((citation) => createPassage(transcript, citation)),
  }));
  await addOutline(data, sample.caseId, drafts);

  const { size } = estimatePackage(await loadCaseContents(data, sample.caseId));

  const ratio = size / (await exportPackageBytes(data, sample.caseId)).length;
  expect(ratio).toBeGreaterThan(0.8);
  expect(ratio).toBeLessThan(1.5);
});

describe('a package over the size limit', () => {
  beforeEach(async () => {
    const { filePath } = await addExhibit(data, sample.caseId, 'Video stills');
    truncateSync(fileURLToPath(data.files.getUri(filePath)), PACKAGE_LIMITS.packageSize);
  });

  test('has exceededLimit in its estimate', async () => {
    const estimate = estimatePackage(await loadCaseContents(data, sample.caseId));
    expect(estimate.exceededLimit).toBe('packageSize');
  });

  test('is refused before anything is written', async () => {
    const openWriter = jest.spyOn(data.files.fileSystem, 'openWriter');
    expect(await exportPackage(data, sample.caseId).catch(getUserMessage)).toContain('400 MB');
    expect(openWriter).not.toHaveBeenCalled();
  });
});

test.each(['packageSize', 'unpackedSize', 'jsonSize', 'fileCount'])(
  'export and import agree on the limit %s',
  async (limitName) => {
    const bytes = await exportPackageBytes(data, sample.caseId);
    const replacement = jest.replaceProperty(PACKAGE_LIMITS, limitName, 6);
    const errors = [
      await exportPackage(data, sample.caseId).catch((error) => error),
      await importPackageBytes(data, bytes).catch((error) => error),
    ];
    replacement.restore();
    expect(errors).toMatchObject([{ reason: limitName }, { reason: limitName }]);
  },
);
