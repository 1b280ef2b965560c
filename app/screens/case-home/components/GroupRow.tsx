import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InitialsTile } from '@/components/ui/InitialsTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { CountLabel } from '@/components/ui/SectionHeader';
import { createStyles } from '@/design/theme';
import { ROW, SPACING } from '@/design/tokens';
import { getCitedName } from '@/features/citations/getCitedName';
import type { GroupNode } from '@/features/folders/caseTree';
import { t } from '@/i18n';

/** Deeper levels are not indented further, so that their names keep some width. */
const MAX_INDENT_DEPTH = 6;

export function getIndent(depth: number, levelWidth: number): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * levelWidth;
}

interface GroupRowProps extends Pick<ListRowProps, 'onShowActions'> {
  group: GroupNode;
  isExpanded: boolean;
  isTopLevel: boolean;
  indent: number;
  onToggle: () => void;
}

function formatGroupLabel({ title, transcriptIds }: GroupNode): string {
  return `${title}, ${t('common.transcriptCount', { count: transcriptIds.size })}`;
}

/** The heading of a witness's transcripts. It shows their count unless `isExpanded`. */
export function WitnessRow({
  group,
  isExpanded,
  onToggle,
  onShowActions,
}: Omit<GroupRowProps, 'isTopLevel' | 'indent'>): ReactNode {
  const styles = useStyles();
  const { title, transcriptIds } = group;
  const surname = getCitedName(title);
  return (
    <ListRow
      title={title}
      aria-label={formatGroupLabel(group)}
      aria-expanded={isExpanded}
      isSemibold
      hasSeparator={!isExpanded}
      leading={
        <View style={styles.initials}>
          <InitialsTile isRound words={title.startsWith(surname) ? [title] : [title, surname]} />
        </View>
      }
      trailing={
        !isExpanded && (
          <View style={styles.icons}>
            <CountLabel count={transcriptIds.size} />
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </View>
        )
      }
      onPress={onToggle}
      onShowActions={onShowActions}
    />
  );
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
        aria-label={formatGroupLabel(group)}
        aria-expanded={isExpanded}
        isSemibold
        indent={indent}
        leading={
          <View style={styles.icons}>
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-forward'}
              size={16}
              color="textSecondary"
            />
            {kind === 'folder' && <Icon name="folder-outline" size={18} color="textSecondary" />}
          </View>
        }
        trailing={<CountLabel count={transcriptIds.size} />}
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

const useStyles = createStyles(({ borders, colors }) => ({
  icons: { ...ROW, gap: SPACING.sm, marginRight: -SPACING.xs },
  // The tile is taller than the name, and must not make the row taller.
  initials: { marginVertical: -SPACING.xs },
  topLevelRow: { backgroundColor: colors.surface },
  emptyHint: { ...borders.bottom, padding: SPACING.md },
}));
