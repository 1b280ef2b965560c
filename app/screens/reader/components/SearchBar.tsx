import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Transcript } from '@/data/core/entities';
import { getUserMessage, UserFacingError } from '@/data/core/errors';
import { compareLinePositions, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { loadMatchedText, type MatchedText } from '@/features/search/loadHitContexts';
import type { SearchRequest } from '@/features/search/parseQuery';
import { searchTranscripts, type SearchResult } from '@/features/search/searchTranscripts';
import { useData } from '@/hooks/appContext';
import { useSearchTask } from '@/hooks/useSearchTask';
import { t } from '@/i18n';
import type { MatchSpan } from '@/screens/reader/stores/panelStore';
import { BAR_FONT_SCALE } from './ToolRow';

interface SearchBarProps {
  transcript: Transcript;
  initialQuery: string;
  isWholeWord?: boolean;
  /** The speaker filter of the search whose hit opened the Reader. The user can turn it off. */
  role?: SearchRequest['role'];
  /** The mode of that search, which the user can turn off too. */
  mode?: SearchRequest['mode'];
  /** The first hit at or after this position becomes the current one when the query changes. */
  getPosition: () => LinePosition;
  onMatchesChange: (spans: readonly MatchSpan[]) => void;
  /** Called whenever the current hit changes. */
  onJump: (range: LineRange) => void;
  onClose: () => void;
}

interface ReaderResult extends SearchResult {
  matchesOfHits: MatchedText[][];
  /** -1 if the reading position is past a capped result, which then does not move the Reader. */
  initialIndex: number;
}

function formatPosition({ hits, isCapped }: ReaderResult, currentIndex: number): string {
  if (hits.length === 0) return t('search.reader.noMatches');
  if (currentIndex < 0) return t('search.reader.cappedCount', { count: hits.length });
  const values = { position: currentIndex + 1, count: hits.length };
  return t(isCapped ? 'search.reader.cappedPosition' : 'search.reader.position', values);
}

/** Searches one transcript as the user types, and steps through the hits. */
export function SearchBar(props: SearchBarProps): ReactNode {
  const { transcript, initialQuery, getPosition, onMatchesChange, onJump, onClose } = props;
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const data = useData();
  const [query, setQuery] = useState(initialQuery);
  const [isWholeWord, setIsWholeWord] = useState(props.isWholeWord ?? false);
  const [role, setRole] = useState(props.role ?? null);
  const [mode, setMode] = useState(props.mode);
  const [selection, setSelection] = useState<{ result: ReaderResult; index: number } | null>(null);

  const request = { query: query.trim(), isWholeWord, role, mode };
  const key = request.query === '' ? null : JSON.stringify([request, transcript.textVersion]);
  const task = useSearchTask<ReaderResult>(key, async (signal) => {
    const { hits, isCapped } = await searchTranscripts(data, [transcript], request, { signal });
    const matchesOfHits = await loadMatchedText(data, hits, signal);
    const position = getPosition();
    const nextIndex = hits.findIndex(
      ({ range }) => compareLinePositions(range.start, position) >= 0,
    );
    return {
      hits,
      isCapped,
      matchesOfHits,
      initialIndex: nextIndex < 0 && !isCapped ? 0 : nextIndex,
    };
  });
  const result = task.value;
  const hitCount = result?.hits.length ?? 0;
  const currentIndex =
    selection && selection.result === result ? selection.index : (result?.initialIndex ?? 0);

  const positionText = result && !task.isSearching ? formatPosition(result, currentIndex) : null;
  useAnnouncement(positionText);

  const showCurrentHit = useEffectEvent(() => {
    onMatchesChange(
      (result?.matchesOfHits ?? []).flatMap((matches, index) =>
        matches.map((match) => ({ ...match, isCurrent: index === currentIndex })),
      ),
    );
    const currentHit = result?.hits[currentIndex];
    if (currentHit) onJump(currentHit.range);
  });
  useEffect(() => showCurrentHit(), [result, selection]);

  function stepHit(step: 1 | -1): void {
    Keyboard.dismiss();
    if (result)
      setSelection({ result, index: (Math.max(-1, currentIndex + step) + hitCount) % hitCount });
  }

  const filters = (
    <View style={[styles.filters, isCompact && styles.compactFilters]}>
      {props.mode && (
        <Chip
          label={t(`search.modes.${props.mode}`)}
          isChecked={mode !== undefined}
          onPress={() => setMode(mode ? undefined : props.mode)}
        />
      )}
      {props.role && (
        <Chip
          label={t(`search.roles.${props.role}`)}
          isChecked={role !== null}
          onPress={() => setRole(role ? null : (props.role ?? null))}
        />
      )}
      <Chip
        label={t('search.wholeWord')}
        isChecked={isWholeWord}
        onPress={() => setIsWholeWord(!isWholeWord)}
      />
    </View>
  );
  const status = (
    <View style={[styles.status, isCompact ? styles.compactStatus : styles.wideStatus]}>
      {task.isSearching && (
        <Spinner label={t('search.searching')} size="small" color="textSecondary" />
      )}
      {positionText !== null && (
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={styles.positionText}
        >
          {positionText}
        </AppText>
      )}
    </View>
  );
  const stepButtons = (
    <>
      <IconButton
        icon="chevron-up"
        label={t('search.reader.previous')}
        disabled={hitCount === 0}
        onPress={() => stepHit(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('search.reader.next')}
        disabled={hitCount === 0}
        onPress={() => stepHit(1)}
      />
    </>
  );
  // At compact width, the second row has room for either the step buttons or a second filter.
  const hasStepButtonsBelow = isCompact && !props.mode && !props.role;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          label={t('search.reader.field')}
          value={query}
          onChangeText={setQuery}
          autoFocus={initialQuery === ''}
          containerStyle={styles.field}
        />
        {!isCompact && filters}
        {!isCompact && status}
        {!hasStepButtonsBelow && stepButtons}
        <IconButton icon="close" label={t('search.reader.close')} onPress={onClose} />
      </View>
      {isCompact && (
        <View style={styles.row}>
          {filters}
          {status}
          {hasStepButtonsBelow && stepButtons}
        </View>
      )}
      {task.error !== undefined && (
        <Notice
          tone="error"
          message={getUserMessage(task.error, t('search.failed'))}
          style={styles.notice}
        >
          {/* A query that was refused needs editing, not another try. */}
          {!(task.error instanceof UserFacingError) && (
            <Button label={t('common.retry')} variant="plain" onPress={task.retry} />
          )}
        </Notice>
      )}
      {result?.isCapped && (
        <Notice
          tone="warning"
          message={t('search.reader.capped', { count: hitCount })}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  field: { flex: 1, marginRight: SPACING.xs },
  status: { alignItems: 'flex-end', paddingHorizontal: SPACING.xs },
  positionText: { textAlign: 'right' },
  filters: { maxWidth: '50%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  compactFilters: { flex: 1, maxWidth: '100%' },
  wideStatus: { minWidth: 84 },
  compactStatus: { maxWidth: '40%' },
  notice: { marginVertical: SPACING.xs, marginRight: SPACING.sm },
}));
