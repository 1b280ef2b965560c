import { compareLinePositions, createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { createRangeIndex, groupIntoLanes } from '@/data/ranges/rangeAlgebra';
import {
  isDesignation,
  type Annotation,
  type CodedDesignation,
} from '@/features/annotations/annotations';
import { createPageRange } from '@/features/testimony/TestimonyStatus';

/** Further overlapping designations share the last lane, since thinner bars would not be visible. */
const MAX_LANE_COUNT = 6;

/** Everything that the Reader draws on one line. */
export interface LineDecoration {
  annotations: Annotation[];
  bars: { color: string; lane: number }[];
  /** The number of lanes in use on the line's page. */
  laneCount: number;
  /** The color of the newest designation. */
  tintColor: string | null;
  isHighlighted: boolean;
  isUnderlined: boolean;
  /** Flags, notes and objections show on the first line of their range. */
  hasFlag: boolean;
  hasNote: boolean;
  objectedDesignations: CodedDesignation[];
}

function assignLanes(designations: readonly CodedDesignation[]): Map<string, number> {
  return new Map(
    groupIntoLanes(designations).flatMap((lane, laneIndex) =>
      lane.map(({ id }) => [id, Math.min(laneIndex, MAX_LANE_COUNT - 1)] as const),
    ),
  );
}

function findNewest(designations: readonly CodedDesignation[]): CodedDesignation | undefined {
  return designations.reduce<CodedDesignation | undefined>(
    (newest, other) => (newest && newest.createdAt > other.createdAt ? newest : other),
    undefined,
  );
}

/** Returns a function that gives the decoration of a line. `allAnnotations` must be in page order. */
export function createDecorationFinder(
  allAnnotations: readonly Annotation[],
): (position: LinePosition) => LineDecoration {
  const findAnnotations = createRangeIndex(allAnnotations);
  const laneById = assignLanes(allAnnotations.filter(isDesignation));
  const getLane = ({ id }: Annotation): number => laneById.get(id) ?? 0;

  return (position) => {
    const annotations = findAnnotations(createLineRange(position));
    const designations = annotations.filter(isDesignation);
    const startingAnnotations = annotations.filter(
      ({ range }) => compareLinePositions(range.start, position) === 0,
    );
    const pageAnnotations = findAnnotations(createPageRange(position.page));
    return {
      annotations,
      bars: designations.map((designation) => ({
        color: designation.issueCode.color,
        lane: getLane(designation),
      })),
      laneCount: 1 + Math.max(0, ...pageAnnotations.map(getLane)),
      tintColor: findNewest(designations)?.issueCode.color ?? null,
      isHighlighted: annotations.some(({ kind }) => kind === 'highlight'),
      isUnderlined: annotations.some(({ kind }) => kind === 'underline'),
      hasFlag: startingAnnotations.some(({ flagged }) => flagged),
      hasNote: startingAnnotations.some(({ note }) => note),
      // Objections stay stored when a code stops being a trial set, but are not shown.
      objectedDesignations: startingAnnotations
        .filter(isDesignation)
        .filter(
          ({ issueCode, objections }) => issueCode.trialSet !== null && objections.length > 0,
        ),
    };
  };
}
