import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { DetailLine } from '@/components/ui/DetailLine';
import type { Transcript } from '@/data/core/entities';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import type { PreviewRow } from '@/features/trial-designations/list-import/buildImportPreview';
import type { ListEntry } from '@/features/trial-designations/list-parser/designationList';
import { formatObjections } from '@/features/trial-designations/trialRecord';
import { t } from '@/i18n';

export function formatRowNumbers({ rowNumber, lastRowNumber }: ListEntry): string {
  return rowNumber === lastRowNumber
    ? t('trial.import.row', { rowNumber })
    : t('trial.import.rows', { rowNumber, lastRowNumber });
}

export function formatRanges(ranges: readonly LineRange[]): string {
  return uniq(ranges.map(formatCitation)).join('; ');
}

interface EntryDetailsProps {
  row: PreviewRow;
  transcripts: readonly Transcript[];
}

/** What the list says beside a range, and what the import adds to the designation. */
export function EntryDetails({ row, transcripts }: EntryDetailsProps): ReactNode {
  const { entry, objections, answered, unlinkedRanges } = row;
  const transcript = row.isMoved
    ? transcripts.find(({ id }) => id === row.transcriptId)
    : undefined;
  const remark = [entry.party, entry.problem === null && entry.remark, ...entry.remarks]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {transcript && (
        <DetailLine
          icon="arrow-forward"
          color="textSecondary"
          text={t('trial.import.movedTo', { transcript: formatTranscriptLabel(transcript) })}
        />
      )}
      {remark !== '' && <DetailLine icon="list-outline" color="textSecondary" text={remark} />}
      {objections.length > 0 && (
        <DetailLine
          icon="hand-left-outline"
          color="textSecondary"
          text={t('trial.record.objectionText', { text: formatObjections(objections) })}
        />
      )}
      {answered.length > 0 && (
        <DetailLine
          icon="link-outline"
          color="textSecondary"
          text={t('trial.record.counterTo', {
            citation: formatRanges(answered.map(({ range }) => range)),
          })}
        />
      )}
      {unlinkedRanges.length > 0 && (
        <DetailLine
          icon="unlink-outline"
          color="warning"
          text={t('trial.import.unlinked', { citation: formatRanges(unlinkedRanges) })}
        />
      )}
    </>
  );
}
