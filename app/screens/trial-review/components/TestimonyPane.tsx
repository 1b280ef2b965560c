import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { useIsCompactHeight } from '@/components/ui/useIsCompactHeight';
import {
  compareLinePositions,
  containsPosition,
  formatLinePosition,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import type { SqlReader } from '@/data/database/Database';
import {
  getPages,
  listPositionedLines,
  type PositionedLine,
} from '@/data/repositories/transcriptTextRepository';
import type { LinkedDesignation } from '@/features/trial-designations/loadTrialSet';
import { useQuery } from '@/hooks/useQuery';
import { TestimonyLine } from './TestimonyLine';

const CONTEXT_PAGE_COUNT = 3;
const LEADING_LINE_COUNT = 2;

async function loadLines(
  sql: SqlReader,
  transcriptId: string,
  { start, end }: LineRange,
): Promise<PositionedLine[]> {
  const pages = await getPages(
    sql,
    transcriptId,
    start.page - CONTEXT_PAGE_COUNT,
    end.page + CONTEXT_PAGE_COUNT,
  );
  return listPositionedLines(pages);
}

interface TestimonyPaneProps {
  transcriptId: string;
  range: LineRange;
  /** The designation under review, then those linked to it. */
  marks: readonly LinkedDesignation[];
  selectedRange: LineRange | null;
  onSelectLine: (position: LinePosition) => void;
}

/** A designation with the pages around it, where counter-designations usually lie. */
export function TestimonyPane({
  transcriptId,
  range,
  marks,
  selectedRange,
  onSelectLine,
}: TestimonyPaneProps): ReactNode {
  const { width } = useWindowDimensions();
  const leadingLineCount = useIsCompactHeight() ? 1 : LEADING_LINE_COUNT;
  // A fix changes the range by a few lines; reloading for it would lose the scroll position.
  const [initialRange] = useState(range);
  const linesQuery = useQuery(loadLines, transcriptId, initialRange);

  function renderLines(lines: readonly PositionedLine[]): ReactNode {
    const startIndex = lines.findIndex(
      (line) => compareLinePositions(line, initialRange.start) >= 0,
    );
    const citationLength = `${lines.at(-1)?.page}:25`.length;
    return (
      <FlashList
        // Lines wrap differently at another width, so the list starts again at the designation.
        key={width}
        data={lines}
        initialScrollIndex={Math.max(0, startIndex - leadingLineCount)}
        keyExtractor={formatLinePosition}
        renderItem={({ item: line }) => (
          <TestimonyLine
            line={line}
            citationLength={citationLength}
            marks={marks.filter((mark) => containsPosition(mark.range, line))}
            isSelected={selectedRange !== null && containsPosition(selectedRange, line)}
            onPress={() => onSelectLine({ page: line.page, line: line.line })}
          />
        )}
      />
    );
  }

  return <QueryView query={linesQuery}>{renderLines}</QueryView>;
}
