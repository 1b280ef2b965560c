import type { IconName } from '@/components/ui/Icon';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { t } from '@/i18n';
import type { RouteParams } from '@/navigation/routes';

/** The routes that need only a case's id. */
type CaseRoute = {
  [Name in keyof RouteParams]: { caseId: string } extends RouteParams[Name] ? Name : never;
}[keyof RouteParams];

interface SectionDefinition {
  icon: IconName;
  /** Null for the tree, which Case Home shows itself. */
  route: CaseRoute | null;
  getCount?: (overview: CaseOverview) => number;
}

/** The sidebar's entries in order, which are shortcuts on a narrower screen. */
export const SECTIONS = {
  transcripts: {
    icon: 'folder-open-outline',
    route: null,
    getCount: ({ transcripts }) => transcripts.length,
  },
  exhibits: {
    icon: 'documents-outline',
    route: 'Exhibits',
    getCount: ({ exhibitCount }) => exhibitCount,
  },
  issueCodes: {
    icon: 'pricetags-outline',
    route: 'IssueCodes',
    getCount: ({ issueCodes }) => issueCodes.length,
  },
  outlines: {
    icon: 'list-outline',
    route: 'Outlines',
    getCount: ({ outlineCount }) => outlineCount,
  },
  citeCheck: { icon: 'checkmark-done-outline', route: 'CiteCheck' },
  // The longest label is in a phone's second row, whose three shortcuts are wide enough for it.
  trialSets: {
    icon: 'swap-horizontal-outline',
    route: 'TrialSets',
    getCount: ({ issueCodes }) => issueCodes.filter(({ trialSet }) => trialSet).length,
  },
  reports: { icon: 'reader-outline', route: 'Reports', getCount: ({ reportCount }) => reportCount },
  export: { icon: 'share-outline', route: 'ExportCase' },
} satisfies Record<string, SectionDefinition>;

export type SectionName = keyof typeof SECTIONS;

export interface Section {
  name: SectionName;
  label: string;
  icon: IconName;
  count?: number;
}

export function listSections(overview: CaseOverview): Section[] {
  return (Object.keys(SECTIONS) as SectionName[]).map((name) => {
    const { icon, getCount }: SectionDefinition = SECTIONS[name];
    return { name, label: t(`caseHome.sections.${name}`), icon, count: getCount?.(overview) };
  });
}

/** About as many as a tablet's sidebar has height for. The Issue Codes list has the rest. */
const MAX_TOP_ISSUE_COUNT = 12;

export function listTopIssues({ issueCodes }: CaseOverview): IssueCodeWithUsage[] {
  return issueCodes.filter(({ usageCount }) => usageCount > 0).slice(0, MAX_TOP_ISSUE_COUNT);
}

export function formatIssueLabel({ name, usageCount }: IssueCodeWithUsage): string {
  return `${name}, ${t('common.designationCount', { count: usageCount })}`;
}
