import { rejectOnCancellation, throwIfCancelled } from '@/data/core/errors';
import { createYieldPoint } from '@/data/core/progress';
import { writeFileInChunks } from '@/data/files/writeFileInChunks';
import { StorageError } from '@/features/storage/StorageError';
import type { FileSystem } from '@/platform/fileSystem';
import type { DownloadTarget, HttpEnvironment, HttpRequest, HttpResponse } from './httpTypes';
import { describeRequest, openResponse, type StreamedResponse } from './openResponse';

/** Long enough for a slow mobile connection, or a server that must first wake its disks. */
export const IDLE_TIMEOUT_MS = 30_000;

// Native TLS failures arrive only as text: Foundation, Conscrypt, OkHttp and OpenSSL wording.
const CERTIFICATE_FAILURE_PATTERN = /certificat|not verified|(SSL|TLS) error/i;

/** Resolves with the next part of the body, or with undefined at its end. */
type ChunkReader = () => Promise<Uint8Array | undefined>;

/**
 * Sends a request and reads the reply, whatever its status. It keeps its own idle timer, because
 * axios's timeout would also end a slow download that is advancing.
 */
export async function sendRequest(
  environment: HttpEnvironment,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { fetch, fileSystem, idleTimeoutMs } = environment;
  const { signal, downloadTarget } = request;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();

  async function waitForNetwork<Result>(operation: Promise<Result>): Promise<Result> {
    const timer = setTimeout(abortRequest, idleTimeoutMs);
    try {
      // On iOS, a read on a dropped connection stays pending even after the request is aborted.
      return await rejectOnCancellation(operation, controller.signal);
    } catch (error) {
      throwIfCancelled(signal);
      if (!controller.signal.aborted) throw toNetworkError(error, request);
      throw new StorageError(
        'timeout',
        `${describeRequest(request)} received no data for idleTimeoutMs ${idleTimeoutMs}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  throwIfCancelled(signal);
  signal?.addEventListener('abort', abortRequest);
  try {
    const { body, ...response } = await waitForNetwork(
      openResponse(fetch, { ...request, signal: controller.signal }),
    );
    const reader = body?.getReader();
    const yieldIfDue = createYieldPoint(signal);
    const readChunk: ChunkReader = async () => {
      await yieldIfDue();
      return reader && (await waitForNetwork(reader.read())).value;
    };
    if (!downloadTarget || response.status !== 200) {
      return { ...response, text: await readText(readChunk) };
    }
    assertMatchesListing(response.headers, downloadTarget.file);
    const expectedSize = getContentLength(response.headers) ?? downloadTarget.file.size;
    await writeFile(fileSystem, downloadTarget, expectedSize, readChunk);
    return { ...response, text: '' };
  } catch (error) {
    // Ends the transfer when the failure is local, such as a full disk.
    abortRequest();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}

function toNetworkError(error: unknown, request: HttpRequest): StorageError {
  if (error instanceof StorageError) return error;
  const { message, cause } = error as Error & { cause?: Error };
  return CERTIFICATE_FAILURE_PATTERN.test(`${message} ${cause?.message}`)
    ? new StorageError(
        'untrustedCertificate',
        `${describeRequest(request)} failed in the TLS handshake`,
      )
    : new StorageError('unreachable', `${describeRequest(request)} has no connection`);
}

function getContentLength(headers: StreamedResponse['headers']): number | null {
  // For a compressed reply, the header does not give the size of the decoded body.
  if (headers['content-encoding'] || !headers['content-length']) return null;
  return Number(headers['content-length']);
}

/** A sign-in page of a proxy or a gateway arrives with status 200, like the file itself. */
function assertMatchesListing(
  headers: StreamedResponse['headers'],
  { name: listedName, size: listedSize }: DownloadTarget['file'],
): void {
  const contentLength = getContentLength(headers);
  if (contentLength !== null && contentLength === listedSize) return;
  const isWebPage = /^text\/html/i.test(headers['content-type'] ?? '');
  if (isWebPage && !/\.html?$/i.test(listedName)) {
    throw new StorageError(
      'webPageReceived',
      `Content-Type is text/html, but listedName is ${listedName}`,
    );
  }
  if (contentLength !== null && listedSize !== null) {
    throw new StorageError(
      'sizeMismatch',
      `contentLength ${contentLength} differs from listedSize ${listedSize}`,
    );
  }
}

async function readText(readChunk: ChunkReader): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    text += decoder.decode(chunk, { stream: true });
  }
  return text + decoder.decode();
}

async function writeFile(
  fileSystem: FileSystem,
  { uri, onProgress }: DownloadTarget,
  expectedSize: number | null,
  readChunk: ChunkReader,
): Promise<void> {
  let writtenSize = 0;
  let reportedPercent = 0;
  try {
    await writeFileInChunks(fileSystem, uri, async (writeChunk) => {
      for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
        writtenSize += chunk.length;
        if (expectedSize !== null && writtenSize > expectedSize) {
          throw new StorageError(
            'sizeMismatch',
            `writtenSize ${writtenSize} exceeds expectedSize ${expectedSize}`,
          );
        }
        await writeChunk(chunk);
        const percent = expectedSize ? Math.floor((100 * writtenSize) / expectedSize) : 0;
        if (percent > reportedPercent && percent < 100) onProgress?.(percent / 100);
        reportedPercent = percent;
      }
    });
    // A transcript cut at a page break would otherwise import as a shorter, valid one.
    if (expectedSize !== null && writtenSize < expectedSize) {
      throw new StorageError(
        'incompleteDownload',
        `writtenSize ${writtenSize} is below expectedSize ${expectedSize}`,
      );
    }
  } catch (error) {
    await fileSystem.deleteFile(uri);
    throw error;
  }
  onProgress?.(1);
}
