import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { CountLabel } from '@/components/ui/SectionHeader';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { GroupNode } from '@/features/folders/caseTree';
import { t } from '@/i18n';

const ICONS: Record<GroupNode['kind'], IconName> = {
  byDeponent: 'albums',
  witness: 'person-outline',
  date: 'calendar-outline',
  folder: 'folder-outline',
};

interface GroupRowProps extends Pick<ListRowProps, 'onShowActions'> {
  group: GroupNode;
  isExpanded: boolean;
  isTopLevel: boolean;
  indent: number;
  onToggle: () => void;
}

export function GroupRow({
  group,
  isExpanded,
  isTopLevel,
  indent,
  onToggle,
  onShowActions,
}: GroupRowProps): ReactNode {
  const styles = useStyles();
  const { kind, title, transcriptIds, children } = group;
  return (
    <View>
      <ListRow
        title={title}
        aria-label={`${title}, ${t('common.transcriptCount', { count: transcriptIds.size })}`}
        aria-expanded={isExpanded}
        isSemibold={kind !== 'date'}
        indent={indent}
        leading={
          <View style={styles.icons}>
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-forward'}
              size={16}
              color="textSecondary"
            />
            <Icon name={ICONS[kind]} size={18} color="textSecondary" />
          </View>
        }
        trailing={kind !== 'date' && <CountLabel count={transcriptIds.size} />}
        onPress={onToggle}
        onShowActions={onShowActions}
        style={isTopLevel && styles.topLevelRow}
      />
      {kind === 'folder' && isExpanded && children.length === 0 && (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={[styles.emptyHint, { paddingLeft: indent + 40 }]}
        >
          {t('folders.emptyFolder')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.xs },
  topLevelRow: { backgroundColor: colors.surface },
  emptyHint: { padding: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
