import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { CodedDesignation } from '@/features/annotations/annotations';
import { formatObjectionTag } from '@/features/annotations/annotationLabels';

/** A trial designation's objections, at the right margin of its first line or just below it. */
export function ObjectionTag({ designation }: { designation: CodedDesignation }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, { borderColor: designation.issueCode.color }]}>
      <Icon name="hand-left" size={13} color="warning" />
      <AppText variant="caption" numberOfLines={2} style={styles.text}>
        {formatObjectionTag(designation)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1 },
}));
