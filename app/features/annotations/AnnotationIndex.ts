import { createRangeIndex } from '@/data/ranges/createRangeIndex';
import { groupIntoLanes } from '@/data/ranges/groupIntoLanes';
import {
  compareLinePositions,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { isDesignation, type Annotation, type CodedDesignation } from './annotations';

/** Further overlapping designations share the last lane, since thinner bars would not be visible. */
const MAX_LANE_COUNT = 6;

export interface DesignationBar {
  designation: CodedDesignation;
  lane: number;
}

/** Everything that the Reader draws on one line. */
export interface LineDecoration {
  annotations: Annotation[];
  bars: DesignationBar[];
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

/** Finds the annotations of a line. */
export class AnnotationIndex {
  readonly designations: readonly CodedDesignation[];
  private readonly laneById: Map<string, number>;
  readonly findOverlapping: (range: LineRange) => Annotation[];

  /** `annotations` must be in page order. */
  constructor(readonly annotations: readonly Annotation[]) {
    this.designations = annotations.filter(isDesignation);
    this.laneById = assignLanes(this.designations);
    this.findOverlapping = createRangeIndex(annotations);
  }

  getDecoration(position: LinePosition): LineDecoration {
    const annotations = this.findOverlapping(createLineRange(position));
    const designations = annotations.filter(isDesignation);
    const startingAnnotations = annotations.filter(
      ({ range }) => compareLinePositions(range.start, position) === 0,
    );
    return {
      annotations,
      bars: designations.map((designation) => ({ designation, lane: this.getLane(designation) })),
      laneCount: this.countLanes(position.page),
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
  }

  private getLane({ id }: Annotation): number {
    return this.laneById.get(id) ?? 0;
  }

  private countLanes(page: number): number {
    const wholePage = { start: { page, line: 0 }, end: { page, line: Infinity } };
    return this.findOverlapping(wholePage).reduce(
      (count, item) => Math.max(count, this.getLane(item) + 1),
      1,
    );
  }
}
