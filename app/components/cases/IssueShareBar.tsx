import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import type { IssueShare } from '@/features/cases/loadCaseOverview';

/** Narrower segments could not be told apart. */
const MAX_SEGMENT_COUNT = 12;

interface IssueShareBarProps {
  shares: readonly IssueShare[];
  width: number;
}

/** Shows how designations divide among issue codes. The count beside it carries the meaning. */
export function IssueShareBar({ shares, width }: IssueShareBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, shares.length === 0 && styles.emptyBar, { width }]}>
      {shares.slice(0, MAX_SEGMENT_COUNT).map(({ color, designationCount }, index) => (
        <View key={index} style={{ flex: designationCount, backgroundColor: color }} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: 6, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: 3 },
  emptyBar: { backgroundColor: colors.border },
}));
