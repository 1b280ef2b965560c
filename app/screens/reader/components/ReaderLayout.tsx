import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { useBackButton } from '@/screens/reader/hooks/useBackButton';
import { SIDEBAR_WIDTH, usePaneLayout } from '@/screens/reader/hooks/usePaneLayout';
import { useReadingPosition } from '@/screens/reader/hooks/useReadingPosition';
import { useScreenAwake } from '@/screens/reader/hooks/useScreenAwake';
import { Sidebar } from '@/screens/reader/sidebar/Sidebar';
import { VideoPanel } from '@/screens/reader/video/VideoPanel';
import { ExhibitPanel } from './ExhibitPanel';
import { ReaderHeader } from './ReaderHeader';
import { SearchPanel } from './SearchPanel';
import { TranscriptPane } from './TranscriptPane';

/** Each pane keeps its place in the tree at every width, so rotation remounts none of them. */
export function ReaderLayout(): ReactNode {
  const styles = useStyles();
  const { showsSidebar, isStacked, isVideoAbove, transcriptWidth } = usePaneLayout();
  useReadingPosition();
  useScreenAwake();
  useBackButton();

  return (
    <>
      <ReaderHeader />
      <SearchPanel />
      <View
        style={[
          styles.panes,
          isStacked && styles.stackedPanes,
          isVideoAbove && styles.reversedPanes,
        ]}
      >
        {showsSidebar && (
          <View style={styles.sidebar}>
            <Sidebar />
          </View>
        )}
        <View
          style={[
            isStacked ? styles.stackedTranscript : { width: transcriptWidth },
            isVideoAbove && styles.lowerTranscript,
          ]}
        >
          <TranscriptPane width={transcriptWidth} hasPositionBar={!isStacked} />
        </View>
        <ExhibitPanel isStacked={isStacked} />
        <VideoPanel />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  stackedPanes: { flexDirection: 'column' },
  reversedPanes: { flexDirection: 'column-reverse' },
  lowerTranscript: { flex: 1 },
  sidebar: {
    width: SIDEBAR_WIDTH,
    paddingTop: 10,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  stackedTranscript: { height: '38%' },
}));
