import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useIssueCodeActions } from '@/components/issue-codes/useIssueCodeActions';
import { ListMessage } from '@/components/ui/ListMessage';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { loadIssueTestimony, type IssueTestimony } from '@/features/issue-codes/loadIssueTestimony';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { DesignationRow } from './components/DesignationRow';

export function IssueTestimonyScreen({
  navigation,
  route,
}: ScreenProps<'IssueTestimony'>): ReactNode {
  const testimonyQuery = useQuery(loadIssueTestimony, route.params.issueCodeId);
  const showIssueCodeActions = useIssueCodeActions(() => navigation.goBack());
  const issueCode = testimonyQuery.value?.issueCode;
  return (
    <Screen>
      {issueCode ? (
        <Header
          title={issueCode.name}
          subtitle={t('common.designationCount', { count: issueCode.usageCount })}
          leading={<ColorDot color={issueCode.color} size={16} />}
        >
          <IconButton
            icon="videocam-outline"
            label={t('video.playClips')}
            onPress={() =>
              navigation.navigate('Clips', { caseId: issueCode.caseId, issueCodeId: issueCode.id })
            }
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            onPress={(event) => showIssueCodeActions(issueCode, event)}
          />
        </Header>
      ) : (
        <Header title="" />
      )}
      <QueryView query={testimonyQuery}>
        {(testimony) => <TestimonyList {...testimony} />}
      </QueryView>
      {issueCode?.trialSet && (
        <FooterBar>
          <FooterButton
            label={t('issueCodes.testimony.openTrialSet')}
            icon="swap-horizontal-outline"
            onPress={() => navigation.navigate('TrialSet', route.params)}
          />
        </FooterBar>
      )}
    </Screen>
  );
}

function TestimonyList({ issueCode, rows }: IssueTestimony): ReactNode {
  const navigation = useAppNavigation();
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="pricetag-outline"
        title={t('issueCodes.testimony.emptyTitle')}
        message={t('issueCodes.testimony.emptyMessage')}
      >
        <Button
          label={t('issueCodes.testimony.importList')}
          variant="secondary"
          onPress={() =>
            navigation.navigate('ImportDesignationList', { issueCodeId: issueCode.id })
          }
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      ListHeaderComponent={
        issueCode.description ? <ListMessage text={issueCode.description} /> : null
      }
      renderItem={({ item: row }) =>
        row.kind === 'transcript' ? (
          <SectionHeader
            title={row.transcript.deponent}
            detail={formatDateAndVolume(row.transcript)}
            count={row.designationCount}
          />
        ) : (
          <DesignationRow designation={row.designation} color={issueCode.color} />
        )
      }
    />
  );
}
