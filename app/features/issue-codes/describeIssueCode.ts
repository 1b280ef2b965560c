import type { IssueCode, Transcript } from '@/data/core/entities';
import { t } from '@/i18n';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';

/** States a code's scope and, for a trial set, whose it is. */
export function describeIssueCode(
  { transcriptId, trialSet }: IssueCode,
  transcripts: readonly Transcript[],
): string {
  const transcript = transcripts.find(({ id }) => id === transcriptId);
  const scope = transcript
    ? t('issueCodes.onlyIn', { transcript: formatTranscriptLabel(transcript) })
    : t('issueCodes.caseWide');
  if (!trialSet) return scope;
  return `${scope} · ${t(`issueCodes.trialSet.${trialSet.kind}`, { partyName: trialSet.partyName })}`;
}
