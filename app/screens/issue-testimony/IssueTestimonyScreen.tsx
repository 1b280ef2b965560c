import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useCopyTestimony } from '@/components/testimony/useCopyTestimony';
import { useCompleteness } from '@/components/trial/useCompleteness';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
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
import type { Designation, Scope, Transcript } from '@/data/core/entities';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import {
  loadIssueTestimony,
  selectInScope,
  type IssueTestimony,
  type TranscriptDesignations,
} from '@/features/issue-codes/loadIssueTestimony';
import { formatDateAndVolume } from '@/features/transcripts/transcriptLabels';
import { useQuery } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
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
          {issueCode.usageCount > 0 && (
            <IconButton
              icon="videocam-outline"
              label={t('video.playClips')}
              onPress={() =>
                navigation.navigate('Clips', {
                  caseId: issueCode.caseId,
                  issueCodeId: issueCode.id,
                })
              }
            />
          )}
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
    </Screen>
  );
}

type Row = { transcript: Transcript } & (
  { designation: Designation } | { designationCount: number }
);

function listRows(groups: readonly TranscriptDesignations[]): Row[] {
  return groups.flatMap(({ transcript, designations }) => [
    { transcript, designationCount: designations.length },
    ...designations.map((designation) => ({ transcript, designation })),
  ]);
}

function TestimonyList({ issueCode, groups, witnesses }: IssueTestimony): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  // The filter is cleared if its witness's last designation is deleted.
  const witnessId = witnesses.find(({ id }) => id === chosenId)?.id ?? null;
  const scope: Scope = witnessId === null ? { kind: 'case' } : { kind: 'witness', witnessId };
  const [showsIncomplete, setShowsIncomplete] = useState(false);
  const { query: completenessQuery, getFinding, applyFixes } = useCompleteness(issueCode.id, null);
  const scopeGroups = selectInScope(groups, scope);
  const incompleteGroups = scopeGroups
    .map((group) => ({ ...group, designations: group.designations.filter(getFinding) }))
    .filter(({ designations }) => designations.length > 0);
  const findings = incompleteGroups.flatMap(({ designations }) =>
    designations.flatMap((designation) => getFinding(designation) ?? []),
  );
  const rows = listRows(showsIncomplete ? incompleteGroups : scopeGroups);
  const copyTestimony = useCopyTestimony();
  const copySubmission = useSubmit(() =>
    copyTestimony(
      rows.flatMap((row) =>
        'designation' in row ? { transcript: row.transcript, range: row.designation.range } : [],
      ),
    ),
  );
  const { id: issueCodeId, caseId } = issueCode;
  const trialSetButton = issueCode.trialSet && (
    <FooterButton
      label={t('issueCodes.testimony.openTrialSet')}
      icon="swap-horizontal-outline"
      onPress={() => navigation.navigate('TrialSet', { issueCodeId })}
    />
  );

  if (groups.length === 0) {
    return (
      <>
        <EmptyState
          icon="pricetag-outline"
          title={t('issueCodes.testimony.emptyTitle')}
          message={t('issueCodes.testimony.emptyMessage')}
        >
          <Button
            label={t('issueCodes.testimony.importList')}
            variant="secondary"
            onPress={() => navigation.navigate('ImportDesignationList', { issueCodeId })}
          />
        </EmptyState>
        {trialSetButton && <FooterBar>{trialSetButton}</FooterBar>}
      </>
    );
  }

  const allWitnessesOption = {
    id: null,
    name: t('outlines.issue.everyone'),
    designationCount: issueCode.usageCount,
  };
  const incompleteLabel = t('trial.set.filters.incomplete');

  const renderList = (): ReactNode =>
    rows.length === 0 ? (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('trial.set.empty.incomplete.title')}
        message={t('trial.set.empty.incomplete.message')}
      />
    ) : (
      <FlashList
        key={`${witnessId} ${showsIncomplete}`}
        data={rows}
        keyExtractor={(row) => ('designation' in row ? row.designation.id : row.transcript.id)}
        getItemType={(row) => Number('designation' in row)}
        ListHeaderComponent={
          issueCode.description ? <ListMessage text={issueCode.description} /> : null
        }
        renderItem={({ item: row }) =>
          'designation' in row ? (
            <DesignationRow
              {...row}
              color={issueCode.color}
              finding={showsIncomplete ? getFinding(row.designation) : undefined}
              onFix={applyFixes}
            />
          ) : (
            <SectionHeader
              title={row.transcript.deponent}
              detail={formatDateAndVolume(row.transcript)}
              count={row.designationCount}
            />
          )
        }
      />
    );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={
            completenessQuery.value
              ? t('trial.labelWithCount', { label: incompleteLabel, total: findings.length })
              : incompleteLabel
          }
          isChecked={showsIncomplete}
          onPress={() => setShowsIncomplete(!showsIncomplete)}
        />
        {witnesses.length > 1 && (
          <View
            role="radiogroup"
            aria-label={t('outlines.issue.witness')}
            style={styles.witnessChips}
          >
            {[allWitnessesOption, ...witnesses].map(({ id, name, designationCount }) => (
              <Chip
                key={id ?? ''}
                role="radio"
                label={t('trial.labelWithCount', { label: name, total: designationCount })}
                isChecked={id === witnessId}
                onPress={() => setChosenId(id)}
              />
            ))}
          </View>
        )}
      </ScrollView>
      {showsIncomplete ? (
        <QueryView query={completenessQuery}>{renderList}</QueryView>
      ) : (
        renderList()
      )}
      {showsIncomplete ? (
        findings.length > 1 && (
          <FooterBar>
            <FooterButton
              icon="expand-outline"
              label={t('trial.completeness.fixAll', { total: findings.length })}
              onPress={() => applyFixes(findings)}
            />
          </FooterBar>
        )
      ) : (
        <FooterBar errorMessage={copySubmission.errorMessage}>
          <FooterButton
            label={t('outlines.issue.copyAll')}
            icon="copy-outline"
            variant="secondary"
            isPending={copySubmission.isPending}
            onPress={() => copySubmission.submit()}
          />
          <FooterButton
            label={t('outlines.issue.report')}
            icon="reader-outline"
            variant={trialSetButton ? 'secondary' : 'primary'}
            onPress={() =>
              navigation.navigate('Reports', {
                caseId,
                scope,
                type: 'detailed',
                issueCodeIds: [issueCodeId],
              })
            }
          />
          {trialSetButton}
        </FooterBar>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  filterBar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  witnessChips: { flexDirection: 'row', gap: SPACING.sm, marginLeft: SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
