import { deburr, groupBy } from 'es-toolkit';
import type { Folder, FolderItem, Transcript, Witness } from '@/data/core/entities';
import { getNameKey } from '@/data/core/names';
import type { LineRange } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';

export interface TranscriptNode {
  kind: 'transcript';
  key: string;
  transcript: Transcript;
  /** The user folder that contains this node, if any. */
  folderId: string | null;
  /** The witness whom the node is listed under, if any. */
  witnessId: string | null;
  /** That witness's part of a day in court, with a range for each time on the stand. */
  ranges: LineRange[] | null;
}

export interface GroupNode {
  kind: 'byDeponent' | 'courtDays' | 'witness' | 'folder';
  /** A user folder's key is its id. */
  key: string;
  title: string;
  folder?: Folder;
  witness?: Witness;
  /** The transcripts in the group and below it, each once. */
  transcriptIds: ReadonlySet<string>;
  children: TreeNode[];
}

type TreeNode = TranscriptNode | GroupNode;

export type TreeRow = { depth: number } & (
  (TranscriptNode & { isLastChild: boolean }) | (GroupNode & { isExpanded: boolean })
);

interface TreeContents {
  transcripts: readonly Transcript[];
  witnesses: readonly Witness[];
  folders: readonly Folder[];
  folderItems: readonly FolderItem[];
}

function createGroup(fields: Omit<GroupNode, 'transcriptIds'>): GroupNode {
  const transcriptIds = fields.children.flatMap((child) =>
    child.kind === 'transcript' ? [child.transcript.id] : [...child.transcriptIds],
  );
  return { ...fields, transcriptIds: new Set(transcriptIds) };
}

function createTranscriptNode(
  transcript: Transcript,
  { folderId = null, witnessId = null, ranges = null }: Partial<TranscriptNode> = {},
): TranscriptNode {
  const key = `${folderId ?? witnessId}/${transcript.id}`;
  return { kind: 'transcript', key, transcript, folderId, witnessId, ranges };
}

/** Returns a node for the deponent, or one for each witness of a day in court. */
function createWitnessNodes(transcript: Transcript): TranscriptNode[] {
  const { witnessId: deponentId, examinations } = transcript;
  if (deponentId !== null) return [createTranscriptNode(transcript, { witnessId: deponentId })];
  const rangesByWitnessId = new Map<string, LineRange[]>();
  examinations.forEach(({ witnessId, range }, index) => {
    if (witnessId === null) return;
    const ranges = rangesByWitnessId.get(witnessId) ?? [];
    const previousRange =
      examinations[index - 1]?.witnessId === witnessId ? ranges.pop() : undefined;
    rangesByWitnessId.set(witnessId, [
      ...ranges,
      { start: (previousRange ?? range).start, end: range.end },
    ]);
  });
  return [...rangesByWitnessId].map(([witnessId, ranges]) =>
    createTranscriptNode(transcript, { witnessId, ranges }),
  );
}

/** Builds By Deponent (witness → date), the trial and hearing days if any, and the user's folders. */
export function buildCaseTree({
  transcripts,
  witnesses,
  folders,
  folderItems,
}: TreeContents): GroupNode[] {
  const foldersByParentId = groupBy(folders, (folder) => String(folder.parentId));
  const itemsByFolderId = groupBy(folderItems, (item) => item.folderId);

  function buildFolderGroups(parentId: string | null): GroupNode[] {
    return (foldersByParentId[String(parentId)] ?? []).map((folder) => {
      const memberIds = new Set(itemsByFolderId[folder.id]?.map((item) => item.transcriptId));
      const transcriptNodes = transcripts
        .filter(({ id }) => memberIds.has(id))
        .map((transcript) => createTranscriptNode(transcript, { folderId: folder.id }));
      return createGroup({
        kind: 'folder',
        key: folder.id,
        title: folder.name,
        folder,
        children: [...transcriptNodes, ...buildFolderGroups(folder.id)],
      });
    });
  }

  const nodesByWitnessId = groupBy(transcripts.flatMap(createWitnessNodes), (node) =>
    String(node.witnessId),
  );
  const byDeponent = createGroup({
    kind: 'byDeponent',
    key: 'byDeponent',
    title: t('folders.byDeponent'),
    children: witnesses.map((witness) =>
      createGroup({
        kind: 'witness',
        key: `witness/${witness.id}`,
        title: witness.name,
        witness,
        children: nodesByWitnessId[witness.id] ?? [],
      }),
    ),
  });
  const courtDays = createGroup({
    kind: 'courtDays',
    key: 'courtDays',
    title: t('caseHome.courtDays'),
    children: transcripts
      .filter(({ witnessId }) => witnessId === null)
      .map((transcript) => createTranscriptNode(transcript)),
  });
  return [
    byDeponent,
    ...(courtDays.children.length > 0 ? [courtDays] : []),
    ...buildFolderGroups(null),
  ];
}

function foldText(text: string): string {
  return deburr(getNameKey(text));
}

/**
 * Keeps the transcripts for which every word of `filterText` is in their name, date or volume, or in
 * the name of a witness or folder above them.
 */
export function filterCaseTree(groups: readonly GroupNode[], filterText: string): GroupNode[] {
  const words = foldText(filterText).split(/[ ,]+/).filter(Boolean);
  // A number matches only whole, so that `Mar 3` does not match Mar 13 or 2023.
  const isMatch = (text: string): boolean =>
    words.every((word) =>
      /^\d+$/.test(word) ? text.split(/\D+/).includes(word) : text.includes(word),
    );

  function filterGroup(group: GroupNode, ancestorText: string): GroupNode[] {
    const text = group.witness || group.folder ? `${ancestorText} ${group.title}` : ancestorText;
    const children = group.children.flatMap((child): TreeNode[] => {
      if (child.kind !== 'transcript') return filterGroup(child, text);
      const { transcript } = child;
      return isMatch(foldText(`${text} ${transcript.deponent} ${formatDateAndVolume(transcript)}`))
        ? [child]
        : [];
    });
    return children.length > 0 ? [createGroup({ ...group, children })] : [];
  }

  return groups.flatMap((group) => filterGroup(group, ''));
}

/** Lists the visible rows: those below the groups for which `getIsExpanded` returns true. */
export function listTreeRows(
  nodes: readonly TreeNode[],
  getIsExpanded: (group: GroupNode) => boolean,
  depth = 0,
): TreeRow[] {
  return nodes.flatMap((node, index): TreeRow[] => {
    if (node.kind === 'transcript')
      return [{ ...node, depth, isLastChild: index === nodes.length - 1 }];
    const isExpanded = getIsExpanded(node);
    const childRows = isExpanded ? listTreeRows(node.children, getIsExpanded, depth + 1) : [];
    return [{ ...node, depth, isExpanded }, ...childRows];
  });
}
