import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoteText } from '@/components/notes/NoteText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Designation } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING, TYPOGRAPHY } from '@/design/tokens';
import { loadExcerpt } from '@/features/testimony/loadExcerpt';
import { useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

export function DesignationRow({
  designation,
  color,
}: {
  designation: Designation;
  color: string;
}): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { transcriptId, range, flagged, note } = designation;
  const excerpt = useQueryValue(useTextQuery(loadExcerpt, transcriptId, range)) ?? '';
  const citation = formatCitation(range);
  return (
    <Touchable
      aria-label={[citation, flagged && t('issueCodes.testimony.flagged'), excerpt, note]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Reader', { transcriptId, range })}
      style={styles.row}
    >
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText isSemibold>{citation}</AppText>
          {flagged && <Icon name="flag" size={14} color="warning" />}
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={4} style={styles.excerpt}>
          {excerpt}
        </AppText>
        {note !== null && (
          <View style={styles.line}>
            <Icon name="chatbox" size={13} color="primary" />
            <AppText variant="secondary" numberOfLines={3} style={styles.note}>
              <NoteText note={{ ...designation, text: note }} />
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: { width: 4, borderRadius: 2 },
  texts: { flex: 1, maxWidth: 760, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  excerpt: { minHeight: TYPOGRAPHY.secondary.lineHeight },
  note: { flex: 1 },
}));
