import type { IconName } from '@/components/ui/Icon';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { t } from '@/i18n';

export type SectionName = 'transcripts' | 'exhibits' | 'issueCodes' | 'reports' | 'export';

export interface Section {
  name: SectionName;
  label: string;
  icon: IconName;
  count?: number;
}

/** The entries of the sidebar, which are shortcuts on a narrower screen. */
export function listSections(overview: CaseOverview): Section[] {
  const sections: Omit<Section, 'label'>[] = [
    { name: 'transcripts', icon: 'folder-open-outline', count: overview.transcripts.length },
    { name: 'exhibits', icon: 'documents-outline', count: overview.exhibitCount },
    { name: 'issueCodes', icon: 'pricetags-outline', count: overview.issueCodes.length },
    { name: 'reports', icon: 'reader-outline', count: overview.reportCount },
    { name: 'export', icon: 'share-outline' },
  ];
  return sections.map((section) => ({ ...section, label: t(`caseHome.sections.${section.name}`) }));
}
