import { groupBy, range } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { ReportWorkspace } from '@/components/reports/ReportWorkspace';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Button } from '@/components/ui/Button';
import { ChoiceSection, FormSection } from '@/components/ui/FormSection';
import { Notice } from '@/components/ui/Notice';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ExcerptsRequest } from '@/features/excerpts/buildExcerpts';
import {
  groupCitationsByWitness,
  type ExcerptParts,
  type ExcerptSources,
} from '@/features/excerpts/excerptSources';
import { saveReports } from '@/features/reports/savedReports';
import { useData, useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { TranscriptParts } from './TranscriptParts';

const FILE_CHOICES = ['witness', 'combined'] as const;
const MARK_CHOICES = ['yellow', 'unmarked'] as const;
// Some judges ask for up to ten pages on each side.
const MAX_CONTEXT_PAGE_COUNT = 10;

export function ExcerptsWorkspace({
  caseId,
  sources,
  missingCount,
}: ExcerptSources & { caseId: string }): ReactNode {
  const data = useData();
  const { printer } = useServices();
  const { runWithProgress } = useDialogs();
  const { showToast } = useToast();
  const [isCombined, setIsCombined] = useState(false);
  const [witnessId, setWitnessId] = useState<string | null>(null);
  const [includesSustained, setIncludesSustained] = useState(false);
  const [isHighlighted, setIsHighlighted] = useState(true);
  const [contextPageCount, setContextPageCount] = useState(0);
  const [editedParts, setEditedParts] = useState<Record<string, ExcerptParts>>({});

  const witnesses = useMemo(
    () =>
      groupCitationsByWitness(
        sources.map((source) =>
          includesSustained
            ? source
            : { ...source, citations: source.admittedCitations ?? source.citations },
        ),
      ),
    [sources, includesSustained],
  );
  const witness = witnesses.find(({ id }) => id === witnessId) ?? witnesses[0];
  const allCitations = useMemo(() => witnesses.flatMap((item) => item.citations), [witnesses]);
  const citations = isCombined || !witness ? allCitations : witness.citations;
  const citationsByTranscriptId = useMemo(
    () => groupBy(allCitations, ({ transcriptId }) => transcriptId),
    [allCitations],
  );
  const request = useMemo((): ExcerptsRequest => {
    const proposedParts = sources.map((source) => [source.transcript.id, source.proposedParts]);
    const partsByTranscriptId = { ...Object.fromEntries(proposedParts), ...editedParts };
    return {
      type: 'excerpts',
      caseId,
      citations,
      contextPageCount,
      isHighlighted,
      partsByTranscriptId,
    };
  }, [caseId, sources, citations, contextPageCount, isHighlighted, editedParts]);
  const hasSustained = sources.some((source) => source.admittedCitations !== null);

  const saveAllFiles = useAction(async () => {
    const requests = witnesses.map((item) => ({ ...request, citations: item.citations }));
    await runWithProgress({ title: t('reports.preview.generating') }, (options) =>
      saveReports(data, printer, requests, options),
    );
    showToast(t('excerpts.savedAll', { total: requests.length }));
  });

  return (
    <ReportWorkspace request={witness ? request : null}>
      {missingCount > 0 && (
        <Notice tone="warning" message={t('excerpts.missing', { count: missingCount })} />
      )}
      {witness && witnesses.length > 1 && (
        <ChoiceSection
          title={t('excerpts.files')}
          hint={isCombined ? undefined : t('excerpts.filesHint')}
          values={FILE_CHOICES}
          getLabel={(value) => t(`excerpts.fileChoices.${value}`)}
          value={isCombined ? 'combined' : 'witness'}
          onChange={(value) => setIsCombined(value === 'combined')}
        >
          {!isCombined && (
            <OptionPicker
              label={t('common.scope.witness')}
              options={witnesses.map(({ id, name }, index) => ({
                value: id,
                label: t('excerpts.witnessOption', {
                  name,
                  number: index + 1,
                  total: witnesses.length,
                }),
              }))}
              value={witness.id}
              onChange={setWitnessId}
            />
          )}
        </ChoiceSection>
      )}
      <ChoiceSection
        title={t('excerpts.citedLines')}
        values={MARK_CHOICES}
        getLabel={(value) => t(`excerpts.markChoices.${value}`)}
        value={isHighlighted ? 'yellow' : 'unmarked'}
        onChange={(value) => setIsHighlighted(value === 'yellow')}
      >
        {hasSustained && (
          <SwitchRow
            label={t('excerpts.includeSustained')}
            hint={t(witness ? 'excerpts.sustainedHint' : 'excerpts.allSustained')}
            value={includesSustained}
            onChange={setIncludesSustained}
          />
        )}
      </ChoiceSection>
      <FormSection title={t('excerpts.context')}>
        <OptionPicker
          label={t('excerpts.context')}
          options={range(MAX_CONTEXT_PAGE_COUNT + 1).map((count) => ({
            value: String(count),
            label: t('excerpts.contextCount', { count }),
          }))}
          value={String(contextPageCount)}
          onChange={(value) => setContextPageCount(Number(value))}
        />
      </FormSection>
      {sources.map((source) => {
        const { id } = source.transcript;
        const transcriptCitations = citationsByTranscriptId[id];
        return (
          transcriptCitations && (
            <TranscriptParts
              key={id}
              source={source}
              citations={transcriptCitations}
              contextPageCount={contextPageCount}
              parts={editedParts[id] ?? source.proposedParts}
              onChange={(parts) => setEditedParts((current) => ({ ...current, [id]: parts }))}
            />
          )
        );
      })}
      {!isCombined && witnesses.length > 1 && (
        <Button
          label={t('excerpts.saveAll', { total: witnesses.length })}
          icon="bookmark-outline"
          variant="secondary"
          onPress={() => saveAllFiles()}
        />
      )}
      <Notice icon="lock-closed-outline" message={t('excerpts.privacy')} />
    </ReportWorkspace>
  );
}
