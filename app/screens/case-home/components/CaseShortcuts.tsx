import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { createStyles } from '@/design/theme';
import { RADIUS, ROW, SPACING } from '@/design/tokens';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { useAppNavigation } from '@/navigation/routes';
import {
  formatIssueLabel,
  listSections,
  listTopIssues,
  type Section,
  type SectionName,
} from '@/screens/case-home/sections';

/** Four shortcuts fit in a row of a phone. With large text, fewer do. */
const SHORTCUT_WIDTH = 76;
/** The same for a phone of less than 360 points. */
const NARROW_SHORTCUT_WIDTH = 66;

interface CaseShortcutsProps {
  overview: CaseOverview;
  onOpenSection: (section: SectionName) => void;
}

/** The sidebar's entries and counts by issue, for a screen too narrow for the sidebar. */
export function CaseShortcuts({ overview, onOpenSection }: CaseShortcutsProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const shortcutWidth = useWindowDimensions().width < 360 ? NARROW_SHORTCUT_WIDTH : SHORTCUT_WIDTH;
  const navigation = useAppNavigation();
  const topIssues = listTopIssues(overview);
  const sections = listSections(overview).filter(({ name }) => name !== 'transcripts');

  function renderShortcut({ name, label, icon, count }: Section): ReactNode {
    return (
      <Touchable
        key={name}
        aria-label={label}
        onPress={() => onOpenSection(name)}
        style={[styles.shortcut, { flexBasis: shortcutWidth * Math.max(fontScale, 1) }]}
      >
        <View style={styles.iconRow}>
          <Icon name={icon} color="primary" />
          {Boolean(count) && (
            <AppText variant="secondary" isSemibold color="primary">
              {count}
            </AppText>
          )}
        </View>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.shortcuts}>{sections.map(renderShortcut)}</View>
      {topIssues.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.issues}
        >
          {topIssues.map((issueCode) => (
            <Chip
              key={issueCode.id}
              label={`${issueCode.name} · ${issueCode.usageCount}`}
              aria-label={formatIssueLabel(issueCode)}
              leading={<ColorDot color={issueCode.color} size={10} />}
              onPress={() => navigation.navigate('IssueTestimony', { issueCodeId: issueCode.id })}
              style={styles.issue}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: SPACING.lg },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  label: { textAlign: 'center' },
  iconRow: { ...ROW, gap: SPACING.xs },
  issues: { gap: 6, paddingHorizontal: SPACING.lg },
  issue: { maxWidth: 260 },
}));
