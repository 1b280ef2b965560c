import { delay, noop } from 'es-toolkit';
import { throwIfCancelled } from '@/data/core/errors';
import {
  probeAuthState,
  StorageError,
  type StorageFailureReason,
} from '@/features/storage/StorageError';
import type { FileSystem } from '@/platform/fileSystem';
import type { Credential } from '@/platform/storageServices';
import type { DownloadOptions, RemoteEntry, StorageSource } from '@/platform/storageSource';

const MODIFIED_TIME = Date.UTC(2026, 3, 14, 12);
const PROGRESS_STEP_COUNT = 20;

interface FakeNode {
  /** Absent for a directory. */
  content?: Uint8Array;
  /** The next requests for this node fail with these reasons, one for each request. */
  faults?: StorageFailureReason[];
  /** Every request for this node fails with this reason. */
  permanentFault?: StorageFailureReason;
  durationMs?: number;
}

/** An in-memory file tree behind the StorageSource interface. A path is also the entry's id. */
export class FakeStorage {
  private readonly nodes = new Map<string, FakeNode>([['', {}]]);
  private readonly knownSecrets = new Set<string>();
  private readonly refusedSecrets = new Set<string>();

  /** `prepareNodes` is awaited before each request, so that content can be built on first use. */
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly prepareNodes: () => Promise<void> = async () => undefined,
  ) {}

  /** Adds or replaces the node at a path such as `Cases/Doe.txt`, and adds its missing parents. */
  setNode(path: string, node: FakeNode): void {
    const parentPath = getParentPath(path);
    if (!this.nodes.has(parentPath)) this.setNode(parentPath, {});
    this.nodes.set(path, node);
  }

  /** Refuses, as a 401 does, each secret that has been issued or used so far. */
  expireSignIns(): void {
    this.knownSecrets.forEach((secret) => this.refusedSecrets.add(secret));
  }

  issueSecret(): string {
    const secret = `fake-secret-${Math.random().toString(36).slice(2)}`;
    this.knownSecrets.add(secret);
    return secret;
  }

  createSource(credential: Credential): StorageSource {
    return {
      listDirectory: async (directoryId, signal) => {
        const path = directoryId ?? '';
        await this.requestNode(credential, path, { signal });
        return [...this.nodes]
          .filter(([childPath]) => childPath !== '' && getParentPath(childPath) === path)
          .map(([childPath, node]) => toRemoteEntry(childPath, node));
      },
      downloadFile: async (file, targetUri, options = {}) => {
        const { content } = await this.requestNode(credential, file.id, options);
        if (!content) throw new StorageError('notFound', `node at path ${file.id} has no content`);
        await this.fileSystem.writeBytes(targetUri, content);
        options.onProgress?.(1);
      },
      getAuthState: (onFailure) =>
        probeAuthState(() => this.requestNode(credential, '', {}), onFailure),
    };
  }

  private async requestNode(
    credential: Credential,
    path: string,
    options: DownloadOptions,
  ): Promise<FakeNode> {
    await this.prepareNodes();
    const secret = await credential.readSecret();
    this.knownSecrets.add(secret);
    if (this.refusedSecrets.has(secret))
      throw new StorageError('authExpired', `secret is refused for path ${path}`);

    const node = this.nodes.get(path);
    if (!node) throw new StorageError('notFound', `no node has path ${path}`);
    if (node.durationMs) await simulateTransfer(node.durationMs, options);
    throwIfCancelled(options.signal);

    const fault = node.permanentFault ?? node.faults?.shift();
    if (fault === 'authExpired') this.refusedSecrets.add(secret);
    if (fault) throw new StorageError(fault, `injected fault at path ${path}`);
    return node;
  }
}

async function simulateTransfer(durationMs: number, options: DownloadOptions): Promise<void> {
  const { signal, onProgress } = options;
  for (let step = 0; step < PROGRESS_STEP_COUNT && !signal?.aborted; step++) {
    onProgress?.(step / PROGRESS_STEP_COUNT);
    await delay(durationMs / PROGRESS_STEP_COUNT, { signal }).catch(noop);
  }
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

function toRemoteEntry(path: string, { content }: FakeNode): RemoteEntry {
  return {
    id: path,
    name: path.slice(path.lastIndexOf('/') + 1),
    kind: content ? 'file' : 'directory',
    size: content?.length ?? null,
    modifiedTime: content ? MODIFIED_TIME : null,
  };
}
