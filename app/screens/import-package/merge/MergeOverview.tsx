import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthorBadge, AuthorLabel } from '@/components/authors/AuthorBadge';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { CountLabel } from '@/components/ui/SectionHeader';
import { createStyles } from '@/design/theme';
import { SPACING, type ColorName } from '@/design/tokens';
import {
  describeChange,
  describeRecord,
  listOmissionReasons,
  type ChangeSection,
  type MergeSummary,
  type SectionKind,
} from '@/features/merging/describeMerge';
import type { MergePlan } from '@/features/merging/planMerge';
import { useAction } from '@/hooks/useAction';
import { useOverlay } from '@/hooks/useOverlay';
import { t } from '@/i18n';
import { RecordHeading } from './ConflictRow';

const ICONS: Record<SectionKind | 'moved', [IconName, ColorName]> = {
  annotations: ['add-circle-outline', 'success'],
  changed: ['create-outline', 'primary'],
  deleted: ['trash-outline', 'danger'],
  issueCodes: ['pricetags-outline', 'textSecondary'],
  files: ['documents-outline', 'textSecondary'],
  other: ['albums-outline', 'textSecondary'],
  omitted: ['remove-circle-outline', 'warning'],
  moved: ['swap-vertical-outline', 'warning'],
};

interface SectionRowProps {
  kind: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  count: number;
  onPress: () => void;
}

function SectionRow({ kind, count, ...rowProps }: SectionRowProps): ReactNode {
  const [icon, color] = ICONS[kind];
  return (
    <ListRow
      {...rowProps}
      isSemibold={false}
      leading={<Icon name={icon} color={color} />}
      trailing={
        <>
          <CountLabel count={count} />
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
    />
  );
}

function formatSectionTitle({ kind, author }: ChangeSection): string {
  return t(`merging.sections.${kind}`, { name: author?.name });
}

interface ChangeListSheetProps {
  section: ChangeSection;
  getTarget: MergeSummary['getTarget'];
  onClose: () => void;
}

function ChangeListSheet({ section, getTarget, onClose }: ChangeListSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet
      title={formatSectionTitle(section)}
      subtitle={section.kind === 'omitted' ? t('merging.omitted.other') : undefined}
      size="tall"
      width={560}
      onDismiss={onClose}
    >
      <FlashList
        data={section.changes}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <RecordHeading {...describeRecord(item.list, item.values, getTarget)} />
            {describeChange(item, getTarget).map((line) => (
              <AppText key={line} variant="secondary">
                {line}
              </AppText>
            ))}
            <AuthorLabel author={item.author} />
          </View>
        )}
      />
    </Sheet>
  );
}

interface MergeOverviewProps {
  plan: MergePlan;
  summary: MergeSummary;
  /** The moved ranges that still need a decision. */
  undecidedCount: number;
  onReviewRanges: () => void;
}

/** Who sent the file, and a row for each kind of change, which opens its list. */
export function MergeOverview({
  plan,
  summary,
  undecidedCount,
  onReviewRanges,
}: MergeOverviewProps): ReactNode {
  const styles = useStyles();
  const openOverlay = useOverlay();
  const { sender, records } = plan.incoming;
  const matches = [...plan.transcriptMatches.values()];
  const matchCount = matches.filter(({ kind }) => kind === 'same' || kind === 'aligned').length;
  const details = compact([
    t('merging.sent', { date: format(parseISO(records.exportedAt), "MMM d 'at' h:mm a") }),
    matches.length > 0 && t('merging.matchCount', { matchCount, count: matches.length }),
  ]);
  const name = sender ?? t('merging.authors.unknown');

  const showChanges = useAction((section: ChangeSection) =>
    openOverlay((close) => (
      <ChangeListSheet section={section} getTarget={summary.getTarget} onClose={close} />
    )),
  );

  return (
    <View>
      <ListRow
        title={t('merging.from', { name })}
        subtitle={details.join(' · ')}
        leading={<AuthorBadge author={{ name, kind: sender ? 'other' : 'unknown' }} size="large" />}
      />
      {summary.sections.map((section) => (
        <SectionRow
          key={`${section.kind} ${section.author?.key}`}
          kind={section.kind}
          title={formatSectionTitle(section)}
          count={section.changes.length}
          onPress={() => showChanges(section)}
        />
      ))}
      {plan.movedRanges.length > 0 && (
        <SectionRow
          kind="moved"
          title={t('merging.sections.moved')}
          subtitle={
            undecidedCount > 0 ? t('merging.moved.toPlace', { count: undecidedCount }) : undefined
          }
          count={plan.movedRanges.length}
          onPress={onReviewRanges}
        />
      )}
      {listOmissionReasons(plan).map((message) => (
        <Notice key={message} tone="warning" message={message} style={styles.notice} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
