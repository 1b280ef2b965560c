import { groupBy, maxBy } from 'es-toolkit';
import type { Folder, FolderItem, Transcript } from '@/data/core/entities';
import { t } from '@/i18n';
import { formatCalendarDate } from '@/features/transcripts/transcriptLabels';
import { groupByWitness } from '@/features/transcripts/witnesses';

export interface TranscriptNode {
  kind: 'transcript';
  key: string;
  transcript: Transcript;
  /** The user folder that contains this node, if any. */
  folderId: string | null;
}

export interface GroupNode {
  kind: 'byDeponent' | 'witness' | 'date' | 'folder';
  /** A user folder's key is its id. */
  key: string;
  title: string;
  folder?: Folder;
  isExpandedByDefault: boolean;
  /** The transcripts in the group and below it, each once. */
  transcriptIds: ReadonlySet<string>;
  children: TreeNode[];
}

type TreeNode = TranscriptNode | GroupNode;

export type TreeRow = { depth: number } & (TranscriptNode | (GroupNode & { isExpanded: boolean }));

/** In a larger case, only the witness last read or imported starts expanded. */
const MAX_FULLY_EXPANDED_TRANSCRIPT_COUNT = 5;

function createGroup(fields: Omit<GroupNode, 'transcriptIds'>): GroupNode {
  const transcriptIds = fields.children.flatMap((child) =>
    child.kind === 'transcript' ? [child.transcript.id] : [...child.transcriptIds],
  );
  return { ...fields, transcriptIds: new Set(transcriptIds) };
}

function createTranscriptNode(transcript: Transcript, folderId: string | null): TranscriptNode {
  return { kind: 'transcript', key: `${folderId}/${transcript.id}`, transcript, folderId };
}

function buildDeponentGroup(transcripts: readonly Transcript[]): GroupNode {
  const latestTranscript = maxBy(transcripts, ({ lastReadAt, importedAt }) =>
    Date.parse(lastReadAt ?? importedAt),
  );
  const witnessGroups = groupByWitness(transcripts).map((witness) =>
    createGroup({
      kind: 'witness',
      key: `witness/${witness.key}`,
      title: witness.name,
      isExpandedByDefault:
        transcripts.length <= MAX_FULLY_EXPANDED_TRANSCRIPT_COUNT ||
        witness.transcripts.some((transcript) => transcript === latestTranscript),
      children: Object.entries(groupBy(witness.transcripts, ({ date }) => date)).map(
        ([date, transcriptsOfDate]) =>
          createGroup({
            kind: 'date',
            key: `date/${witness.key}/${date}`,
            title: formatCalendarDate(date),
            isExpandedByDefault: true,
            children: transcriptsOfDate.map((transcript) => createTranscriptNode(transcript, null)),
          }),
      ),
    }),
  );
  return createGroup({
    kind: 'byDeponent',
    key: 'byDeponent',
    title: t('folders.byDeponent'),
    isExpandedByDefault: true,
    children: witnessGroups,
  });
}

/** Builds By Deponent (deponent → date → transcript), followed by the user's folders. */
export function buildCaseTree(
  transcripts: readonly Transcript[],
  folders: readonly Folder[],
  folderItems: readonly FolderItem[],
): GroupNode[] {
  const foldersByParentId = groupBy(folders, (folder) => String(folder.parentId));
  const itemsByFolderId = groupBy(folderItems, (item) => item.folderId);

  function buildFolderGroups(parentId: string | null): GroupNode[] {
    return (foldersByParentId[String(parentId)] ?? []).map((folder) => {
      const memberIds = new Set(itemsByFolderId[folder.id]?.map((item) => item.transcriptId));
      const transcriptNodes = transcripts
        .filter(({ id }) => memberIds.has(id))
        .map((transcript) => createTranscriptNode(transcript, folder.id));
      return createGroup({
        kind: 'folder',
        key: folder.id,
        title: folder.name,
        folder,
        isExpandedByDefault: false,
        children: [...transcriptNodes, ...buildFolderGroups(folder.id)],
      });
    });
  }

  return [buildDeponentGroup(transcripts), ...buildFolderGroups(null)];
}

/** Lists the visible rows. `expansionByKey` holds the groups that the user has toggled. */
export function listTreeRows(
  nodes: readonly TreeNode[],
  expansionByKey: Readonly<Record<string, boolean>>,
  depth = 0,
): TreeRow[] {
  return nodes.flatMap((node): TreeRow[] => {
    if (node.kind === 'transcript') return [{ ...node, depth }];
    const isExpanded = expansionByKey[node.key] ?? node.isExpandedByDefault;
    const childRows = isExpanded ? listTreeRows(node.children, expansionByKey, depth + 1) : [];
    return [{ ...node, depth, isExpanded }, ...childRows];
  });
}
