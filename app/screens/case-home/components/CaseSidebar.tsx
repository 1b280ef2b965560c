import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { CaptionHeading, CountLabel } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import { createStyles } from '@/design/theme';
import { RADIUS, ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import {
  formatIssueLabel,
  listSections,
  listTopIssues,
  type SectionName,
} from '@/screens/case-home/sections';

interface CaseSidebarProps {
  overview: CaseOverview;
  selectedSection: SectionName;
  onOpenSection: (section: SectionName) => void;
}

export function CaseSidebar({
  overview,
  selectedSection,
  onOpenSection,
}: CaseSidebarProps): ReactNode {
  const styles = useStyles();
  const topIssues = listTopIssues(overview);
  const highestCount = topIssues[0]?.usageCount ?? 0;
  return (
    <View style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        {listSections(overview).map(({ name, label, icon, count }) => {
          const isSelected = name === selectedSection;
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={name}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onOpenSection(name)}
              style={[styles.entry, isSelected && styles.selectedEntry]}
            >
              <Icon name={icon} size={20} color={color} />
              <AppText color={color} isSemibold={isSelected} style={styles.label}>
                {label}
              </AppText>
              {count !== undefined && <CountLabel count={count} />}
            </Touchable>
          );
        })}
        {topIssues.length > 0 && (
          <CaptionHeading style={styles.heading}>{t('caseHome.byIssue')}</CaptionHeading>
        )}
        {topIssues.map((issueCode) => (
          <IssueBar key={issueCode.id} issueCode={issueCode} highestCount={highestCount} />
        ))}
      </ScrollView>
    </View>
  );
}

function IssueBar(props: { issueCode: IssueCodeWithUsage; highestCount: number }): ReactNode {
  const { issueCode, highestCount } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, name, color, usageCount } = issueCode;
  return (
    <Touchable
      aria-label={formatIssueLabel(issueCode)}
      onPress={() => navigation.navigate('IssueTestimony', { issueCodeId: id })}
      style={styles.issue}
    >
      <View style={styles.issueTitle}>
        <ColorDot color={color} size={10} />
        <AppText numberOfLines={1} style={styles.label}>
          {name}
        </AppText>
        <CountLabel count={usageCount} />
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(usageCount / highestCount) * 100}%`, backgroundColor: color },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: { width: 280, borderRightWidth: 1, borderRightColor: colors.border },
  content: { padding: SPACING.sm },
  entry: {
    ...ROW,
    minHeight: TOUCH_TARGET,
    gap: SPACING.md,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  selectedEntry: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
  heading: { marginBottom: SPACING.xs, paddingHorizontal: 10 },
  issue: {
    minHeight: 46,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
  issueTitle: { ...ROW, gap: 10 },
  track: { height: 4, marginLeft: 20, borderRadius: 2, backgroundColor: colors.fill },
  bar: { height: 4, minWidth: 4, borderRadius: 2 },
}));
