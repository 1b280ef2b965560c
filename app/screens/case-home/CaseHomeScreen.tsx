import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExhibitsPanel } from '@/components/exhibits/ExhibitsPanel';
import { IssueCodesPanel } from '@/components/issue-codes/IssueCodesPanel';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { SPACING } from '@/design/tokens';
import { markCaseOpened } from '@/features/cases/caseActions';
import { loadCaseOverview } from '@/features/cases/loadCaseOverview';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { listTranscriptsWithUnreadLegends } from '@/features/transcripts/upgradeTranscripts';
import { useData } from '@/hooks/appContext';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { CaseHomeHeader } from './components/CaseHomeHeader';
import { CaseSidebar } from './components/CaseSidebar';
import { CaseTree } from './components/CaseTree';
import { useNewFolderPrompt } from './hooks/useFolderActions';
import { SECTIONS, type SectionName } from './sections';

/** Warns that confidentiality legends can be missing. It names the first affected transcript. */
function UnreadLegendsNotice({ caseId }: { caseId: string }): ReactNode {
  const [first, ...others] =
    useQueryValue(useQuery(listTranscriptsWithUnreadLegends, caseId)) ?? [];
  if (!first) return null;
  const name = formatTranscriptLabel(first);
  const subject =
    others.length === 0
      ? name
      : t('fileImport.unreadLegends.andOthers', { name, count: others.length });
  return (
    <Notice
      tone="warning"
      message={t('fileImport.unreadLegends.message', { subject })}
      style={styles.notice}
    />
  );
}

export function CaseHomeScreen({ navigation, route }: ScreenProps<'CaseHome'>): ReactNode {
  const { caseId } = route.params;
  const data = useData();
  const { isWide } = useTextSizeClass();
  const overviewQuery = useQuery(loadCaseOverview, caseId);
  const [selectedPanel, setSelectedPanel] = useState<SectionName>('transcripts');
  // The tree unmounts while another panel shows, so its state is kept here.
  const [expansionByKey, setExpansionByKey] = useState<Record<string, boolean>>({});
  const [newFolderId, setNewFolderId] = useState<string>();
  const promptForNewFolder = useNewFolderPrompt();
  const panel = isWide ? selectedPanel : 'transcripts';

  useEffect(() => {
    // A case stays readable when the disk is too full to record the time.
    markCaseOpened(data, caseId).catch(() => undefined);
  }, [data, caseId]);

  async function addFolder(): Promise<void> {
    openSection('transcripts');
    setNewFolderId((await promptForNewFolder(caseId, null))?.id);
  }

  function openSection(section: SectionName): void {
    setNewFolderId(undefined);
    const isPanel = isWide && (section === 'exhibits' || section === 'issueCodes');
    const { route: routeName } = SECTIONS[section];
    if (routeName === null || isPanel) setSelectedPanel(section);
    else navigation.navigate(routeName, { caseId });
  }

  return (
    <Screen>
      <CaseHomeHeader
        overview={overviewQuery.value}
        importKind={panel === 'exhibits' ? 'exhibit' : 'transcript'}
        onNewFolder={addFolder}
      />
      <QueryView query={overviewQuery}>
        {(overview) => (
          <View style={styles.columns}>
            {isWide && (
              <CaseSidebar
                overview={overview}
                selectedSection={panel}
                onOpenSection={openSection}
              />
            )}
            <View style={styles.panel}>
              {panel === 'transcripts' && <UnreadLegendsNotice caseId={caseId} />}
              {panel === 'transcripts' && (
                <CaseTree
                  overview={overview}
                  newFolderId={newFolderId}
                  expansionByKey={expansionByKey}
                  onExpandedChange={(key, isExpanded) =>
                    setExpansionByKey((current) => ({ ...current, [key]: isExpanded }))
                  }
                  onOpenSection={openSection}
                />
              )}
              {panel === 'exhibits' && <ExhibitsPanel caseId={caseId} />}
              {panel === 'issueCodes' && <IssueCodesPanel caseId={caseId} />}
            </View>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  panel: { flex: 1 },
  notice: { margin: SPACING.lg, marginBottom: 0 },
});
