import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';
import { formatOutputFileName } from '@/features/outputs/outputNames';
import type { OutputContext } from '@/features/testimony/quoteLines';
import type { PickedFile } from '@/platform/fileSystem';
import { createPackageHistory, type ExportableCase } from '@/features/merging/packageHistory';
import { t } from '@/i18n';
import type { CaseContents } from './caseContents';
import { createZipSources } from './createZipSources';
import { estimatePackage, type PackageEstimate } from './estimatePackage';
import { assertWithinLimit } from './packageLimits';
import { selectContents, type PackageSelection } from './selectContents';
import { writeZip, type ZipSource } from './writeZip';

export const PACKAGE_MIME_TYPE = 'application/zip';

export interface PackageRequest extends PackageSelection {
  /** A review file has the records, but no transcript or exhibit files. */
  type: 'casePackage' | 'reviewFile';
  /** The user's name. */
  author: string | null;
  /** The snapshot that the form showed. A record added since is not exported. */
  caseContents: ExportableCase;
}

/** The name of a team package always has the work-product suffix, since it has the user's file names. */
function createFileName(
  { caseName, transcripts }: CaseContents,
  { type, audience }: PackageRequest,
): string {
  const deponents = transcripts.length === 1 ? transcripts.map(({ deponent }) => deponent) : [];
  const suffixes = type === 'reviewFile' ? [t('merging.reviewFileName')] : [];
  return formatOutputFileName([caseName, ...deponents, ...suffixes], audience === 'team', 'zip');
}

class TargetSizeExceededError extends Error {}

/** Returns the size of the file. Unless all text is compressed, it stops past `targetSize`. */
async function writePackageFile(
  { files }: OutputContext,
  uri: string,
  sources: readonly ZipSource[],
  { targetSize, compressedShare }: Pick<PackageEstimate, 'targetSize' | 'compressedShare'>,
  { signal, onProgress }: ProgressOptions,
): Promise<number> {
  const yieldIfDue = createYieldPoint(signal);
  let size = 0;
  try {
    await writeFileInChunks(files.fileSystem, uri, (writeChunk) =>
      writeZip(sources, compressedShare, async (bytes, fraction) => {
        size += bytes.length;
        if (size > targetSize && compressedShare < 1) {
          throw new TargetSizeExceededError(
            `Package size ${size} exceeds targetSize ${targetSize}`,
          );
        }
        assertWithinLimit('packageSize', size);
        await writeChunk(bytes);
        onProgress?.(fraction);
        await yieldIfDue();
      }),
    );
    return size;
  } catch (error) {
    await files.discardFile(uri);
    throw error;
  }
}

/**
 * Streams the part of the case that `request` selects to a temporary file. After a failure or a
 * cancellation no file remains.
 */
export async function exportCasePackage(
  data: OutputContext,
  request: PackageRequest,
  options: ProgressOptions = {},
): Promise<PickedFile> {
  const contents = selectContents(request.caseContents, request);
  const estimate = estimatePackage(contents, request.type === 'reviewFile');
  assertWithinLimit('packageSize', estimate.size);
  assertWithinLimit('fileCount', estimate.fileCount);

  const history = await createPackageHistory(data, request, contents, options.signal);
  const sources = await createZipSources(data, contents, history, options.signal);
  const name = createFileName(contents, request);
  const writeFile = async (compressedShare: number): Promise<PickedFile> => {
    const uri = await data.files.createTemporaryUri(name);
    const size = await writePackageFile(
      data,
      uri,
      sources,
      { ...estimate, compressedShare },
      options,
    );
    return { uri, name, size };
  };
  return writeFile(estimate.compressedShare).catch((error: unknown) => {
    // Long lines or notes can make the estimate too low.
    if (error instanceof TargetSizeExceededError) return writeFile(1);
    throw error;
  });
}
