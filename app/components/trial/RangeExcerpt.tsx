import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LineRange } from '@/data/ranges/lineRange';
import { TYPOGRAPHY } from '@/design/tokens';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { TestimonyNotices } from '@/components/testimony/TestimonyNotices';
import { AppText } from '@/components/ui/AppText';

interface RangeExcerptProps {
  transcriptId: string;
  range: LineRange;
}

/** The opening words of a range. */
export function RangeExcerpt({ transcriptId, range }: RangeExcerptProps): ReactNode {
  const excerpt = useQueryValue(useTextQuery(loadExcerpt, transcriptId, range)) ?? '';
  return (
    <>
      <AppText variant="secondary" color="textSecondary" numberOfLines={2} style={styles.excerpt}>
        {excerpt}
      </AppText>
      <TestimonyNotices transcriptId={transcriptId} range={range} />
    </>
  );
}

const styles = StyleSheet.create({ excerpt: { minHeight: TYPOGRAPHY.secondary.lineHeight } });
