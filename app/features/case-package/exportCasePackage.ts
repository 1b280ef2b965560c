import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';
import { formatOutputFileName } from '@/features/outputs/outputNames';
import type { OutputContext } from '@/features/testimony/quoteLines';
import type { PickedFile } from '@/platform/fileSystem';
import { createPackageHistory, type ExportableCase } from '@/features/merging/packageHistory';
import { t } from '@/i18n';
import type { CaseContents } from './caseContents';
import { CHECKSUMS_FILE_NAME, computeChecksum, type Checksum } from './checksums';
import { createZipSources } from './createZipSources';
import { estimatePackage } from './estimatePackage';
import { assertWithinLimit } from './packageLimits';
import { selectContents, type PackageSelection } from './selectContents';
import { writeZip, type ZipSource } from './writeZip';

export const PACKAGE_MIME_TYPE = 'application/zip';

export interface PackageRequest extends PackageSelection {
  /** A review file has the work alone, without transcripts or exhibits. */
  type: 'casePackage' | 'reviewFile';
  /** The user's name. */
  author: string | null;
  /** The case as the user saw it when choosing, so that nothing added since is sent unseen. */
  caseContents: ExportableCase;
}

/** A package for the team always has work product: at least the lawyer's own file names. */
function createFileName(
  { caseName, transcripts }: CaseContents,
  { type, audience }: PackageRequest,
): string {
  const deponents = transcripts.length === 1 ? transcripts.map(({ deponent }) => deponent) : [];
  const suffixes = type === 'reviewFile' ? [t('merging.reviewFileName')] : [];
  return formatOutputFileName([caseName, ...deponents, ...suffixes], audience === 'team', 'zip');
}

/** Adds the last entry, which lists the size and checksum of each entry before it. */
function appendChecksums(sources: readonly ZipSource[], signal?: AbortSignal): ZipSource[] {
  const checksums: Checksum[] = [];
  let unpackedSize = 0;
  const readAndRecord = async ({ name, readContent }: ZipSource): Promise<Uint8Array> => {
    const content = await readContent();
    unpackedSize += content.length;
    assertWithinLimit('unpackedSize', unpackedSize);
    checksums.push(await computeChecksum(name, content, signal));
    return content;
  };
  return [
    ...sources.map((source) => ({ ...source, readContent: () => readAndRecord(source) })),
    {
      name: CHECKSUMS_FILE_NAME,
      isCompressed: true,
      readContent: async () => new TextEncoder().encode(JSON.stringify(checksums, null, 2)),
    },
  ];
}

/**
 * Streams the part of the case that `request` selects to a temporary file. After a failure or a
 * cancellation no file remains.
 */
export async function exportCasePackage(
  data: OutputContext,
  request: PackageRequest,
  { signal, onProgress }: ProgressOptions = {},
): Promise<PickedFile> {
  const contents = selectContents(request.caseContents, request);
  const estimate = estimatePackage(contents, request.type === 'reviewFile');
  assertWithinLimit('packageSize', estimate.size);
  assertWithinLimit('fileCount', estimate.fileCount);

  const history = await createPackageHistory(data, request, contents, signal);
  const sources = appendChecksums(await createZipSources(data, contents, history, signal), signal);
  const name = createFileName(contents, request);
  const uri = await data.files.createTemporaryUri(name);
  const yieldIfDue = createYieldPoint(signal);
  let size = 0;
  try {
    await writeFileInChunks(data.files.fileSystem, uri, (writeChunk) =>
      writeZip(sources, async (bytes, fraction) => {
        size += bytes.length;
        assertWithinLimit('packageSize', size);
        await writeChunk(bytes);
        onProgress?.(fraction);
        await yieldIfDue();
      }),
    );
    return { uri, name, size };
  } catch (error) {
    await data.files.discardFile(uri);
    throw error;
  }
}
