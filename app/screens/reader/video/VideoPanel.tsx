import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { usePlayback } from '@/components/video/usePlayback';
import { createStyles } from '@/design/theme';
import { hasStoredMedia, loadRecording, type Recording } from '@/features/video/recordings';
import { useOverlay } from '@/hooks/useOverlay';
import { useTextQuery } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { FilesSheet, useAttachFiles } from './FilesSheet';
import { VideoPlayerPane } from './VideoPlayerPane';

function NoMedia({ recording: { transcriptId, files } }: { recording: Recording }): ReactNode {
  const attachFiles = useAttachFiles(transcriptId);
  const openOverlay = useOverlay();
  const isMissing = files.length > 0;
  const names = files.map(({ name }) => name).join(', ');
  return (
    <EmptyState
      icon={isMissing ? 'videocam-off-outline' : 'videocam-outline'}
      title={t(isMissing ? 'video.empty.missingTitle' : 'video.empty.title')}
      message={isMissing ? t('video.empty.missingMessage', { names }) : t('video.empty.message')}
    >
      <Button icon="add" label={t('video.attach.add')} onPress={attachFiles} />
      {isMissing && (
        <Button
          variant="secondary"
          label={t('video.files.title')}
          onPress={() =>
            openOverlay((close) => <FilesSheet transcriptId={transcriptId} onClose={close} />)
          }
        />
      )}
    </EmptyState>
  );
}

function OpenVideoPanel(): ReactNode {
  const styles = useStyles();
  const { transcriptId } = useReaderStores();
  const { showsVideo, isVideoAbove } = usePaneLayout();
  const query = useTextQuery(loadRecording, transcriptId);
  const playback = usePlayback();
  const hasPlayer = query.value !== undefined && hasStoredMedia(query.value.files);
  return (
    <View
      testID="video-pane"
      style={[
        isVideoAbove ? styles.upperPane : styles.sidePane,
        isVideoAbove && !hasPlayer && styles.upperMessage,
        // It stays mounted behind an exhibit, so that it keeps its position.
        !showsVideo && styles.hidden,
      ]}
    >
      <QueryView query={query}>
        {(recording) =>
          hasPlayer ? (
            playback && <VideoPlayerPane playback={playback} recording={recording} />
          ) : (
            <NoMedia recording={recording} />
          )
        }
      </QueryView>
    </View>
  );
}

/** The Reader's video pane. It holds a player only while it is open. */
export function VideoPanel(): ReactNode {
  return usePanels((state) => state.videoPane !== null) && <OpenVideoPanel />;
}

const useStyles = createStyles(({ colors }) => ({
  sidePane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  upperPane: { borderBottomWidth: 1, borderBottomColor: colors.border },
  upperMessage: { height: 410, maxHeight: '80%' },
  hidden: { display: 'none' },
}));
