import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Transcript } from '@/data/core/entities';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { loadCaseExhibits } from '@/features/exhibits/caseExhibits';
import { groupMentionRanges } from '@/features/exhibits/mentionRanges';
import { listExhibitMentions } from '@/features/exhibits/listExhibitMentions';
import { useQuery, useQueryValue, useTextQuery } from '@/hooks/useQuery';
import { ExhibitDrawer } from './ExhibitDrawer';
import { PaneDocument } from './PaneDocument';

interface ExhibitPaneProps {
  transcript: Transcript;
  /** Null shows the list of exhibits. */
  exhibitId: string | null;
  /** Returns the line from which stepping through mentions starts. */
  getPosition: () => LinePosition | null;
  onSelectExhibit: (exhibitId: string | null) => void;
  onJump: (range: LineRange) => void;
  onClose: () => void;
}

/** The exhibits beside a transcript: their list, or one PDF. It fills its parent. */
export function ExhibitPane({
  transcript,
  exhibitId,
  getPosition,
  onSelectExhibit,
  onJump,
  onClose,
}: ExhibitPaneProps): ReactNode {
  const styles = useStyles();
  const exhibitsQuery = useQuery(loadCaseExhibits, transcript.caseId);
  const caseExhibits = exhibitsQuery.value;
  const mentions = useQueryValue(useTextQuery(listExhibitMentions, transcript.id)) ?? null;
  const rangesByExhibitId = useMemo(
    () =>
      mentions && caseExhibits ? groupMentionRanges(transcript, mentions, caseExhibits) : null,
    [transcript, mentions, caseExhibits],
  );
  const exhibit = caseExhibits?.exhibits.find(({ id }) => id === exhibitId);

  return (
    <View style={styles.pane}>
      {exhibit ? (
        <PaneDocument
          key={exhibit.id}
          exhibit={exhibit}
          mentionRanges={rangesByExhibitId && (rangesByExhibitId.get(exhibit.id) ?? [])}
          getPosition={getPosition}
          onJump={onJump}
          onShowList={() => onSelectExhibit(null)}
          onClose={onClose}
        />
      ) : (
        <ExhibitDrawer
          transcript={transcript}
          exhibitsQuery={exhibitsQuery}
          rangesByExhibitId={rangesByExhibitId}
          onSelectExhibit={onSelectExhibit}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, backgroundColor: colors.background },
}));
