import { diffArrays } from 'diff';
import type { YieldPoint } from '@/data/core/progress';
import { findAnchors, type AnchorOptions } from './findAnchors';

/** The old words from `oldStart` up to `oldEnd` became the new ones from `newStart` up to `newEnd`. */
export interface Edit {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

// A diff takes time in proportion to length times edits. The text is therefore first cut at phrases
// that both versions hold once, coarsely and then finely, and only the pieces are diffed.
const ANCHOR_LEVELS: readonly AnchorOptions[] = [
  { phraseLength: 6, samplingInterval: 16 },
  { phraseLength: 4, samplingInterval: 1 },
];
const MAX_SAMPLED_PHRASE_COUNT = 100_000;
const MAX_DIFF_WORD_COUNT = 2000;
const MAX_DIFF_EDIT_LENGTH = 80;
const YIELD_INTERVAL = 32_768;
/** Edits this close are one: a lone "the" between two rewritten phrases matches by chance. */
const MAX_CHANCE_MATCH_LENGTH = 1;

/** Returns the differences between two versions in order. Everything between two edits is equal. */
export async function findEdits(
  oldIds: readonly number[],
  newIds: readonly number[],
  yieldIfDue: YieldPoint,
): Promise<Edit[]> {
  const edits: Edit[] = [];

  function addEdit(edit: Edit): void {
    const previous = edits.at(-1);
    if (previous && edit.oldStart - previous.oldEnd <= MAX_CHANCE_MATCH_LENGTH) {
      Object.assign(previous, { oldEnd: edit.oldEnd, newEnd: edit.newEnd });
    } else {
      edits.push(edit);
    }
  }

  async function trimEqualEnds(region: Edit): Promise<Edit> {
    let { oldStart, oldEnd, newStart, newEnd } = region;
    while (oldStart < oldEnd && newStart < newEnd && oldIds[oldStart] === newIds[newStart]) {
      oldStart += 1;
      newStart += 1;
      if (oldStart % YIELD_INTERVAL === 0) await yieldIfDue();
    }
    while (oldStart < oldEnd && newStart < newEnd && oldIds[oldEnd - 1] === newIds[newEnd - 1]) {
      oldEnd -= 1;
      newEnd -= 1;
      if (oldEnd % YIELD_INTERVAL === 0) await yieldIfDue();
    }
    return { oldStart, oldEnd, newStart, newEnd };
  }

  /** Returns false if the region is too long or too different to diff. */
  function addDiffEdits({ oldStart, oldEnd, newStart, newEnd }: Edit): boolean {
    if (oldEnd - oldStart + newEnd - newStart > MAX_DIFF_WORD_COUNT) return false;
    const changes = diffArrays(oldIds.slice(oldStart, oldEnd), newIds.slice(newStart, newEnd), {
      maxEditLength: MAX_DIFF_EDIT_LENGTH,
    });
    let [oldIndex, newIndex] = [oldStart, newStart];
    for (const { added, removed, count } of changes ?? []) {
      const edit = {
        oldStart: oldIndex,
        oldEnd: oldIndex + (added ? 0 : count),
        newStart: newIndex,
        newEnd: newIndex + (removed ? 0 : count),
      };
      [oldIndex, newIndex] = [edit.oldEnd, edit.newEnd];
      if (added || removed) addEdit(edit);
    }
    return changes !== undefined;
  }

  async function alignRegion(untrimmedRegion: Edit, levelIndex: number): Promise<void> {
    const region = await trimEqualEnds(untrimmedRegion);
    const [oldLength, newLength] = [
      region.oldEnd - region.oldStart,
      region.newEnd - region.newStart,
    ];
    if (oldLength === 0 && newLength === 0) return;
    const isSimpleEdit = Math.min(oldLength, newLength) === 0 || oldLength + newLength === 2;
    if (!isSimpleEdit && addDiffEdits(region)) return;
    const level = ANCHOR_LEVELS[levelIndex];
    if (isSimpleEdit || !level) return addEdit(region);

    const minInterval = Math.ceil(Math.max(oldLength, newLength) / MAX_SAMPLED_PHRASE_COUNT);
    const anchors = await findAnchors(
      { wordIds: oldIds, start: region.oldStart, end: region.oldEnd },
      { wordIds: newIds, start: region.newStart, end: region.newEnd },
      { ...level, samplingInterval: Math.max(level.samplingInterval, minInterval) },
      yieldIfDue,
    );
    let { oldStart, newStart } = region;
    for (const { oldIndex, newIndex } of [
      ...anchors,
      { oldIndex: region.oldEnd, newIndex: region.newEnd },
    ]) {
      await alignRegion({ oldStart, oldEnd: oldIndex, newStart, newEnd: newIndex }, levelIndex + 1);
      await yieldIfDue();
      [oldStart, newStart] = [oldIndex + 1, newIndex + 1];
    }
  }

  await alignRegion({ oldStart: 0, oldEnd: oldIds.length, newStart: 0, newEnd: newIds.length }, 0);
  return edits;
}
