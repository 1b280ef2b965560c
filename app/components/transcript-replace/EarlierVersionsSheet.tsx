import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { useDialogs } from '@/components/overlays/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListMessage } from '@/components/ui/ListMessage';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import type { Transcript } from '@/data/core/entities';
import {
  listReplacedVersions,
  type ReplacedVersion,
} from '@/data/repositories/replacedVersionRepository';
import { SPACING } from '@/design/tokens';
import { deleteReplacedVersion } from '@/features/transcript-replace/applyReplacement';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';

interface EarlierVersionsSheetProps {
  transcript: Transcript;
  /** Receives the version that the user chose to restore. */
  onClose: (version?: ReplacedVersion) => void;
}

/** The versions of a transcript that Replace has kept. */
export function EarlierVersionsSheet({
  transcript,
  onClose,
}: EarlierVersionsSheetProps): ReactNode {
  const data = useData();
  const { confirm } = useDialogs();
  const versionsQuery = useQuery(listReplacedVersions, transcript.id);

  const confirmAndDelete = useAction(async (version: ReplacedVersion) => {
    const isConfirmed = await confirm({
      title: t('replace.versions.deleteTitle', { name: version.sourceFileName }),
      message: t('replace.versions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteReplacedVersion(data, version);
  });

  function renderVersion(version: ReplacedVersion): ReactNode {
    const name = version.sourceFileName;
    return (
      <ListRow
        key={version.id}
        title={name}
        titleLineCount={4}
        subtitle={t('replace.versions.details', {
          pages: t('common.pageCount', { count: version.pageCount }),
          time: format(version.replacedAt, 'MMM d, yyyy, h:mm a'),
        })}
        accessory={
          <View style={styles.actions}>
            <Button
              variant="plain"
              label={t('replace.replacedVersion.confirm')}
              aria-label={t('replace.versions.restoreFor', { name })}
              onPress={() => onClose(version)}
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('replace.item.deleteFor', { name })}
              onPress={() => confirmAndDelete(version)}
            />
          </View>
        }
      />
    );
  }

  return (
    <Sheet
      title={t('replace.versions.title')}
      subtitle={formatTranscriptLabel(transcript)}
      width={560}
      onDismiss={() => onClose()}
    >
      <QueryView query={versionsQuery}>
        {(versions) =>
          versions.length === 0 ? (
            <ListMessage text={t('replace.versions.empty')} />
          ) : (
            <>
              {versions.map(renderVersion)}
              <AppText variant="secondary" color="textSecondary" style={styles.hint}>
                {t('replace.versions.hint')}
              </AppText>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  hint: { padding: SPACING.lg },
});
