import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TestimonyExcerpt, type ExcerptLine } from '@/components/testimony/TestimonyExcerpt';
import {
  getErratumLineSpans,
  TestimonyNotices,
  useTestimonyStatus,
} from '@/components/testimony/TestimonyNotices';
import { createLineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import type { ContextLine } from '@/features/search/loadHitContexts';

/** One placeholder for each line of a one-line hit's context, so that loading keeps the height. */
const PLACEHOLDER_WIDTHS = ['70%', '45%', '80%', '60%', '75%'] as const;

export type ShownLine = ContextLine & Pick<ExcerptLine, 'omittedLineCount'>;

interface ContextLinesProps {
  transcriptId: string;
  lines: readonly ShownLine[];
}

export function ContextLines({ transcriptId, lines }: ContextLinesProps): ReactNode {
  const [first, last] = [lines[0], lines.at(-1)];
  const range = first && last && createLineRange(first, last);
  const status = useTestimonyStatus(transcriptId);
  const errata = (range && status?.findErrata(range)) ?? [];
  return (
    <>
      <TestimonyExcerpt
        lines={lines.map((line) => ({
          ...line,
          isContext: !line.isInHit,
          spans: [
            ...line.matches.map((match) => ({ ...match, kind: 'hit' as const })),
            ...getErratumLineSpans(errata, lines, line),
          ],
        }))}
      />
      {range && <TestimonyNotices transcriptId={transcriptId} range={range} />}
    </>
  );
}

export function ContextPlaceholder(): ReactNode {
  const styles = useStyles();
  return PLACEHOLDER_WIDTHS.map((width) => <View key={width} style={[styles.bar, { width }]} />);
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: 11, marginVertical: 6, borderRadius: 4, backgroundColor: colors.fill },
}));
