import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { SPACING, type ColorName } from '@/design/tokens';
import type { ContentsSummary } from '@/features/case-package/summarizeContents';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormSection } from '@/components/ui/FormSection';
import { Icon, type IconName } from '@/components/ui/Icon';

type CountName = keyof ContentsSummary;

const ICONS: Record<CountName, IconName> = {
  transcriptCount: 'document-text-outline',
  pageCount: 'book-outline',
  exhibitCount: 'documents-outline',
  folderCount: 'folder-outline',
  issueCodeCount: 'pricetags-outline',
  designationCount: 'bookmark-outline',
  highlightCount: 'highlight',
  noteCount: 'chatbox-outline',
  flagCount: 'flag-outline',
  descriptionCount: 'reader-outline',
  trialSetCount: 'people-outline',
  objectionCount: 'hand-left-outline',
  outlineCount: 'list-outline',
};

const WORK_PRODUCT_NAMES: CountName[] = [
  'noteCount',
  'flagCount',
  'descriptionCount',
  'trialSetCount',
  'objectionCount',
  'outlineCount',
  'folderCount',
];

const FILE_NAMES: CountName[] = ['transcriptCount', 'pageCount', 'exhibitCount'];

const OTHER_NAMES = (Object.keys(ICONS) as CountName[]).filter(
  (name) => !WORK_PRODUCT_NAMES.includes(name),
);

const WORK_PRODUCT_STATES = {
  undecided: { icon: 'help-circle-outline', color: 'textSecondary' },
  included: { icon: 'eye-outline', color: 'warning' },
  received: { icon: 'lock-closed-outline', color: 'text' },
  excluded: { icon: 'eye-off-outline', color: 'success' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

type WorkProductState = keyof typeof WORK_PRODUCT_STATES;

interface PackageContentsProps {
  /** A review file has no transcripts or exhibits. */
  isReview?: boolean;
  summary: ContentsSummary;
  /** The counts of notes and the like, which are listed even when they are left out. */
  workProduct: ContentsSummary;
  workProductState: WorkProductState;
}

/** What a package holds, with the private part set apart. */
export function PackageContents({
  isReview = false,
  summary,
  workProduct,
  workProductState,
}: PackageContentsProps): ReactNode {
  const styles = useStyles();
  const { icon, color } = WORK_PRODUCT_STATES[workProductState];
  const workProductNames = WORK_PRODUCT_NAMES.filter((name) => workProduct[name] > 0);
  return (
    <FormSection title={t(isReview ? 'merging.export.contents' : 'casePackage.contents.title')}>
      <Card>
        <View style={styles.group}>
          {OTHER_NAMES.filter((name) => !isReview || !FILE_NAMES.includes(name)).map((name) => (
            <CountRow key={name} name={name} count={summary[name]} />
          ))}
        </View>
        {workProductNames.length > 0 && (
          <View style={[styles.group, styles.workProductGroup]}>
            <View style={styles.row}>
              <Icon name={icon} size={18} color={color} />
              <AppText isSemibold color={color} aria-live="polite" style={styles.label}>
                {t(`casePackage.contents.workProduct.${workProductState}`)}
              </AppText>
            </View>
            {workProductNames.map((name) => (
              <CountRow
                key={name}
                name={name}
                count={workProductState === 'excluded' ? null : workProduct[name]}
              />
            ))}
          </View>
        )}
      </Card>
    </FormSection>
  );
}

/** A null `count` marks something that is left out. */
function CountRow({ name, count }: { name: CountName; count: number | null }): ReactNode {
  const styles = useStyles();
  const label = t(`casePackage.contents.${name}`);
  const value = count?.toLocaleString('en-US') ?? t('casePackage.contents.leftOut');
  const color = count ? 'text' : 'textSecondary';
  return (
    <View
      accessible
      aria-label={t('casePackage.contents.row', { label, value })}
      style={styles.row}
    >
      <Icon name={ICONS[name]} size={18} color="textSecondary" />
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText color={color} isSemibold={Boolean(count)}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  workProductGroup: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
}));
