import { compareLinePositions, containsPosition, type LinePosition } from '@/data/ranges/lineRange';
import {
  getNoteText,
  getObjections,
  isDesignation,
  isFlagged,
  type Annotation,
  type CodedDesignation,
} from './annotations';
import { groupIntoLanes } from '@/data/ranges/groupIntoLanes';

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

interface PageAnnotations {
  annotations: Annotation[];
  laneCount: number;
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

/** Finds the annotations of a line. A page is indexed when one of its lines is first shown. */
export class AnnotationIndex {
  readonly designations: readonly CodedDesignation[];
  private readonly laneById: Map<string, number>;
  private readonly annotationsByPage = new Map<number, PageAnnotations>();

  /** `annotations` must be in page order. */
  constructor(readonly annotations: readonly Annotation[]) {
    this.designations = annotations.filter(isDesignation);
    this.laneById = assignLanes(this.designations);
  }

  getDecoration(position: LinePosition): LineDecoration {
    const page = this.getPageAnnotations(position.page);
    const annotations = page.annotations.filter(({ range }) => containsPosition(range, position));
    const designations = annotations.filter(isDesignation);
    const startingAnnotations = annotations.filter(
      ({ range }) => compareLinePositions(range.start, position) === 0,
    );
    return {
      annotations,
      bars: designations.map((designation) => ({ designation, lane: this.getLane(designation) })),
      laneCount: page.laneCount,
      tintColor: findNewest(designations)?.issueCode.color ?? null,
      isHighlighted: annotations.some(({ kind }) => kind === 'highlight'),
      isUnderlined: annotations.some(({ kind }) => kind === 'underline'),
      hasFlag: startingAnnotations.some(isFlagged),
      hasNote: startingAnnotations.some(getNoteText),
      objectedDesignations: startingAnnotations
        .filter(isDesignation)
        .filter((designation) => getObjections(designation).length > 0),
    };
  }

  private getLane({ id }: Annotation): number {
    return this.laneById.get(id) ?? 0;
  }

  private getPageAnnotations(page: number): PageAnnotations {
    let pageAnnotations = this.annotationsByPage.get(page);
    if (!pageAnnotations) {
      const annotations = this.annotations.filter(
        ({ range }) => range.start.page <= page && page <= range.end.page,
      );
      const lastLane = annotations.reduce((lane, other) => Math.max(lane, this.getLane(other)), 0);
      pageAnnotations = { annotations, laneCount: lastLane + 1 };
      this.annotationsByPage.set(page, pageAnnotations);
    }
    return pageAnnotations;
  }
}
