import type { ReactNode } from 'react';
import { ChoiceSection, FormSection } from '@/components/ui/FormSection';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { RunTimeList, useRunTimes } from '@/components/video/RunTimes';
import type { SqlReader } from '@/data/database/Database';
import { formatCitation } from '@/data/ranges/lineRange';
import {
  formatDeponentAndVolume,
  formatTranscriptLabel,
} from '@/features/transcripts/transcriptLabels';
import type { AdmittedTestimony } from '@/features/trial-designations/admittedTestimony';
import {
  buildRangeList,
  type RangeList,
  findOnCueIdErrors,
  getDefaultOnCueId,
  RANGE_LIST_FORMATS,
} from '@/features/trial-designations/exports/rangeList';
import {
  loadServedCase,
  type ServedSelection,
} from '@/features/trial-designations/exports/servedCase';
import { admitServedTestimony } from '@/features/trial-designations/exports/servedRunTimes';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import type { OptionsProps } from './DocumentOptions';

/** The hint below the switch has room for about this many citations on a phone. */
const MAX_LISTED_RANGE_COUNT = 6;

async function loadRangeList(sql: SqlReader, selection: ServedSelection): Promise<RangeList> {
  return buildRangeList(sql, await loadServedCase(sql, selection), { keepsSharedLines: false });
}

async function loadListedTestimony(
  sql: SqlReader,
  selection: ServedSelection,
  keepsSharedLines: boolean,
): Promise<AdmittedTestimony[]> {
  const { transcripts } = await loadServedCase(sql, selection);
  return admitServedTestimony(sql, transcripts, { keepsSharedLines });
}

function formatSharedLines({ sections }: RangeList): string {
  const citations = sections.flatMap(({ transcript, sharedRanges }) =>
    sharedRanges.map((range) => `${formatDeponentAndVolume(transcript)} ${formatCitation(range)}`),
  );
  const text = citations.slice(0, MAX_LISTED_RANGE_COUNT).join('; ');
  const total = citations.length - MAX_LISTED_RANGE_COUNT;
  return total > 0 ? t('trial.export.andMore', { text, total }) : text;
}

function OnCueIdFields({
  rangeList,
  request: { onCueIds },
  onChange,
}: OptionsProps & { rangeList: RangeList }): ReactNode {
  const transcripts = rangeList.sections.map(({ transcript }) => transcript);
  const errors = findOnCueIdErrors(transcripts, onCueIds);
  if (transcripts.length === 0) return null;
  return (
    <FormSection title={t('trial.export.onCueIdsTitle')} hint={t('trial.export.onCueIdsHint')}>
      {transcripts.map((transcript) => (
        <TextField
          key={transcript.id}
          label={formatTranscriptLabel(transcript)}
          placeholder={getDefaultOnCueId(transcript)}
          autoCapitalize="none"
          autoCorrect={false}
          value={onCueIds[transcript.id] ?? getDefaultOnCueId(transcript)}
          errorMessage={errors.get(transcript.id)}
          onChangeText={(id) => onChange({ onCueIds: { ...onCueIds, [transcript.id]: id } })}
        />
      ))}
    </FormSection>
  );
}

export function RangeListOptions({ request, onChange }: OptionsProps): ReactNode {
  const { caseId, setIds, scope, listFormat, keepsSharedLines } = request;
  const rangeList = useQueryValue(useQuery(loadRangeList, { caseId, setIds, scope }));
  const testimony = useQueryValue(
    useQuery(loadListedTestimony, { caseId, setIds, scope }, keepsSharedLines),
  );
  const runTimes = useQueryValue(useRunTimes(testimony));
  const sharedLines = rangeList ? formatSharedLines(rangeList) : '';
  const needsOneTranscript =
    listFormat === 'trialDirector' && (rangeList?.sections.length ?? 0) > 1;
  return (
    <>
      <ChoiceSection
        title={t('trial.export.format')}
        values={RANGE_LIST_FORMATS}
        getLabel={(value) => t(`trial.export.formats.${value}`)}
        value={listFormat}
        onChange={(value) => onChange({ listFormat: value })}
      >
        {needsOneTranscript && (
          <Notice tone="warning" message={t('trial.export.oneTranscriptOnly')} />
        )}
      </ChoiceSection>
      {rangeList && listFormat === 'onCue' && (
        <OnCueIdFields rangeList={rangeList} request={request} onChange={onChange} />
      )}
      {rangeList && rangeList.sustainedCount > 0 && (
        <FormSection title={t('trial.export.sustainedTitle')}>
          <Notice
            tone="warning"
            message={t('trial.export.sustainedLeftOut', { count: rangeList.sustainedCount })}
          />
          {sharedLines !== '' && (
            <SwitchRow
              label={t('trial.export.cutSharedLines')}
              hint={t('trial.export.cutSharedLinesHint', { citations: sharedLines })}
              value={!keepsSharedLines}
              onChange={(cutsSharedLines) => onChange({ keepsSharedLines: !cutsSharedLines })}
            />
          )}
        </FormSection>
      )}
      {runTimes && runTimes.witnessRows.length > 0 && (
        <FormSection title={t('video.runTime.title')} hint={t('video.runTime.listExplanation')}>
          <RunTimeList table={runTimes} />
        </FormSection>
      )}
    </>
  );
}
