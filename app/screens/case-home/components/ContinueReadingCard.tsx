import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatLinePosition } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import type { ReadingProgress } from '@/features/cases/loadCaseOverview';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

export function ContinueReadingCard({ transcript, position, excerpt }: ReadingProgress): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('caseHome.continueReading', { deponent: transcript.deponent })}
      subtitle={[formatLinePosition(position), excerpt].filter(Boolean).join(' · ')}
      leading={<Icon name="book-outline" size={26} color="primary" />}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => navigation.navigate('Reader', { transcriptId: transcript.id })}
      style={styles.card}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.overlay,
  },
}));
