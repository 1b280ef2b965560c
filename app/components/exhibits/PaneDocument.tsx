import { upperFirst } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { Exhibit } from '@/data/core/entities';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import { useSizeClass } from '@/design/useSizeClass';
import { findAdjacentRangeIndex } from '@/features/exhibits/mentionRanges';
import { t } from '@/i18n';
import { IconButton } from '@/components/ui/IconButton';
import { ExhibitDocument } from './ExhibitDocument';
import { PaneHeader } from './PaneHeader';

interface PaneDocumentProps {
  exhibit: Exhibit;
  /** Null until the transcript has been scanned. */
  mentionRanges: readonly LineRange[] | null;
  getPosition: () => LinePosition | null;
  onJump: (range: LineRange) => void;
  onShowList: () => void;
  onClose: () => void;
}

function describeMentions(count: number, mentionIndex: number | null, isWide: boolean): string {
  if (count === 0) return t('exhibits.pane.notMentioned');
  if (mentionIndex === null) {
    return t(isWide ? 'exhibits.pane.mentionCount' : 'exhibits.pane.shortMentionCount', { count });
  }
  return t('exhibits.pane.mentionOf', { mentionNumber: mentionIndex + 1, total: count });
}

/** One exhibit in the pane, with buttons that step through its mentions in the transcript. */
export function PaneDocument({
  exhibit,
  mentionRanges,
  getPosition,
  onJump,
  onShowList,
  onClose,
}: PaneDocumentProps): ReactNode {
  const { isWide } = useSizeClass();
  const [mentionIndex, setMentionIndex] = useState<number | null>(null);
  const ranges = mentionRanges ?? [];
  const mentionText = mentionRanges && describeMentions(ranges.length, mentionIndex, isWide);

  function stepToMention(step: 1 | -1): void {
    const index =
      mentionIndex === null
        ? findAdjacentRangeIndex(ranges, getPosition() ?? { page: 0, line: 0 }, step)
        : (mentionIndex + step + ranges.length) % ranges.length;
    const range = ranges[index];
    if (!range) return;
    setMentionIndex(index);
    onJump(range);
  }

  return (
    <ExhibitDocument
      exhibit={exhibit}
      renderHeader={(pageText) => (
        <PaneHeader
          title={exhibit.label}
          subtitle={upperFirst([pageText, mentionText].filter(Boolean).join(' · ')) || undefined}
          onShowList={onShowList}
          onClose={onClose}
        >
          <IconButton
            icon="chevron-up"
            label={t('exhibits.pane.previousMention')}
            disabled={ranges.length === 0}
            onPress={() => stepToMention(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('exhibits.pane.nextMention')}
            disabled={ranges.length === 0}
            onPress={() => stepToMention(1)}
          />
        </PaneHeader>
      )}
    />
  );
}
