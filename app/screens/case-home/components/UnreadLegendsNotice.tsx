import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/design/tokens';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { listTranscriptsWithUnreadLegends } from '@/features/transcripts/upgradeTranscripts';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';

/** Warns that confidentiality legends can be missing. It names the first affected transcript. */
export function UnreadLegendsNotice({ caseId }: { caseId: string }): ReactNode {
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

const styles = StyleSheet.create({ notice: { margin: SPACING.lg, marginBottom: 0 } });
