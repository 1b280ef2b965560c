import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonGroup } from '@/components/ui/ButtonGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar, FooterButton } from '@/components/ui/FooterBar';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { useIsCompactHeight, useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { checkCitations, type Finding, type SourceAnswers } from '@/features/cite-check/checkBrief';
import {
  formatFindingLabel,
  getVerdict,
  needsAttention,
  type Verdict,
} from '@/features/cite-check/describeFinding';
import type { TestimonyCitation } from '@/features/cite-check/resolveSources';
import { useData } from '@/hooks/appContext';
import { useOverlay } from '@/hooks/useOverlay';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { FindingDetails } from './FindingDetails';
import { FindingRow } from './FindingRow';
import { useFindingActions } from './useFindingActions';

const NO_FINDINGS: Finding[] = [];

export interface ParsedBrief {
  name: string;
  citations: TestimonyCitation[];
}

interface CiteCheckResultsProps {
  caseId: string;
  brief: ParsedBrief;
  onRestart: () => void;
}

/** The findings, with the selected one beside the list where there is room, or else in a sheet. */
export function CiteCheckResults({ caseId, brief, onRestart }: CiteCheckResultsProps): ReactNode {
  const styles = useStyles();
  const data = useData();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const { isCompact } = useTextSizeClass();
  const isCompactHeight = useIsCompactHeight();
  const [answers, setAnswers] = useState<SourceAnswers>({});
  const [filter, setFilter] = useState<'toCheck' | 'all'>('toCheck');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const task = useTask(answers, (signal) =>
    checkCitations(data, caseId, brief.citations, answers, { signal }),
  );
  const findings = task.value ?? NO_FINDINGS;
  const actions = useFindingActions(caseId, brief.name, findings, (sourceKey, transcriptId) =>
    setAnswers({ ...answers, [sourceKey]: transcriptId }),
  );

  const allRows = useMemo(
    () => findings.map((finding) => ({ finding, verdict: getVerdict(finding) })),
    [findings],
  );
  const rowsToCheck = useMemo(
    () => allRows.filter(({ verdict }) => needsAttention(verdict)),
    [allRows],
  );
  const rows = filter === 'all' ? allRows : rowsToCheck;
  const selectedFinding = (rows.find(({ finding }) => finding.index === selectedIndex) ?? rows[0])
    ?.finding;
  const restrictedCount = findings.filter(({ legend }) => legend).length;

  function openReader(transcriptId: string, range: LineRange): void {
    navigation.navigate('Reader', { transcriptId, range });
  }

  async function showFinding(finding: Finding, verdict: Verdict): Promise<void> {
    setSelectedIndex(finding.index);
    if (!isCompact) return;
    const runNext = await openOverlay<() => unknown>((close) => (
      <Sheet
        title={formatFindingLabel(finding)}
        subtitle={verdict.label}
        size="full"
        onDismiss={() => close()}
      >
        <FindingDetails
          finding={finding}
          onChooseSource={() => close(() => actions.chooseSource(finding))}
          onOpen={(transcriptId, range) => close(() => openReader(transcriptId, range))}
        />
      </Sheet>
    ));
    runNext?.();
  }

  const disclaimer = (
    <AppText variant="caption" color="textSecondary">
      {t('citeCheck.disclaimer')}
    </AppText>
  );
  const list = (
    <View style={isCompact ? styles.fill : styles.listPane}>
      <View style={styles.toolbar}>
        <ButtonGroup
          label={t('citeCheck.filter.label')}
          options={[
            {
              value: 'toCheck',
              label: t('citeCheck.filter.toCheck', { count: rowsToCheck.length }),
            },
            { value: 'all', label: t('citeCheck.filter.all', { count: allRows.length }) },
          ]}
          value={filter}
          onChange={setFilter}
        />
        {!(isCompactHeight && rows.length > 0) && disclaimer}
        {restrictedCount > 0 && (
          <AppText variant="caption" isSemibold color="warning">
            {t('citeCheck.restrictedCount', { count: restrictedCount })}
          </AppText>
        )}
      </View>
      {rows.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          iconColor="success"
          title={t('citeCheck.nothingToCheck.title')}
          message={t('citeCheck.nothingToCheck.message')}
        >
          {allRows.length > 0 && (
            <Button
              variant="secondary"
              label={t('citeCheck.nothingToCheck.showAll')}
              onPress={() => setFilter('all')}
            />
          )}
        </EmptyState>
      ) : (
        <FlashList
          key={filter}
          data={rows}
          extraData={selectedFinding}
          keyExtractor={({ finding }) => String(finding.index)}
          ListHeaderComponent={
            isCompactHeight ? <View style={styles.toolbar}>{disclaimer}</View> : null
          }
          renderItem={({ item }) => (
            <FindingRow
              {...item}
              isSelected={!isCompact && item.finding === selectedFinding}
              onPress={() => void showFinding(item.finding, item.verdict)}
            />
          )}
        />
      )}
    </View>
  );

  const citations = t('citeCheck.citationCount', {
    count: task.value?.length ?? brief.citations.length,
  });
  return (
    <>
      <Header
        title={t('citeCheck.title')}
        subtitle={t('citeCheck.subtitle', { name: brief.name, citations })}
      >
        <IconButton
          icon="refresh-outline"
          label={t('citeCheck.actions.restart')}
          onPress={onRestart}
        />
      </Header>
      <QueryView query={task}>
        {() => (
          <>
            <View style={styles.panes}>
              {list}
              {!isCompact && selectedFinding && (
                <View style={styles.detailsPane}>
                  <FindingDetails
                    key={selectedFinding.index}
                    finding={selectedFinding}
                    onChooseSource={() => actions.chooseSource(selectedFinding)}
                    onOpen={openReader}
                  />
                </View>
              )}
            </View>
            <FooterBar>
              <FooterButton
                variant="secondary"
                icon={isCompact ? undefined : 'reader-outline'}
                label={t('citeCheck.actions.report')}
                disabled={!findings.some(({ transcript }) => transcript)}
                onPress={actions.openReport}
              />
              <FooterButton
                variant="secondary"
                icon={isCompact ? undefined : 'pricetag-outline'}
                label={t('citeCheck.actions.codeAll')}
                disabled={!actions.hasRanges}
                onPress={actions.codeAll}
              />
              <FooterButton
                icon={isCompact ? undefined : 'document-text-outline'}
                label={t('citeCheck.actions.excerpts')}
                disabled={!actions.hasRanges}
                onPress={actions.openExcerpts}
              />
            </FooterBar>
          </>
        )}
      </QueryView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 45 },
  detailsPane: { flex: 55, borderLeftWidth: 1, borderLeftColor: colors.border },
  toolbar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
