import { groupBy } from 'es-toolkit';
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
import { getUserMessage, UserFacingError } from '@/data/core/errors';
import { compareLinePositions } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { getLineKey } from '@/features/reader/readerRows';
import { loadMatchedText, type MatchedText } from '@/features/search/loadHitContexts';
import { searchTranscripts, type SearchResult } from '@/features/search/searchTranscripts';
import { useData } from '@/hooks/appContext';
import { useSearchTask } from '@/hooks/useSearchTask';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { closeSearch, type InitialSearch } from '@/screens/reader/stores/panelStore';
import { useContent, useReaderStores } from '@/screens/reader/stores/readerStores';
import { getCurrentPosition } from '@/screens/reader/stores/viewportStore';
import { BAR_FONT_SCALE } from './ToolRow';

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

/**
 * Searches the transcript as the user types, and steps through the hits. A `role` or `mode` in
 * `initialRequest` is that of the search whose hit opened the Reader, and the user can turn it off.
 */
export function SearchBar({ initialRequest }: { initialRequest: InitialSearch }): ReactNode {
  const { viewport, panels } = useReaderStores();
  const transcript = useContent((content) => content.transcript);
  const { showError } = useToast();
  const styles = useStyles();
  const { isCompact } = useSizeClass();
  const data = useData();
  const [query, setQuery] = useState(initialRequest.query);
  const [isWholeWord, setIsWholeWord] = useState(initialRequest.isWholeWord ?? false);
  const [role, setRole] = useState(initialRequest.role ?? null);
  const [mode, setMode] = useState(initialRequest.mode);
  const [chosenHit, setChosenHit] = useState<{ result: ReaderResult; index: number } | null>(null);

  const request = { query: query.trim(), isWholeWord, role, mode };
  const key = request.query === '' ? null : JSON.stringify([request, transcript.textVersion]);
  const task = useSearchTask<ReaderResult>(key, async (signal) => {
    const { hits, isCapped } = await searchTranscripts(data, [transcript], request, { signal });
    const matchesOfHits = await loadMatchedText(data, hits, signal);
    const position = getCurrentPosition(viewport.getState());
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
    chosenHit && chosenHit.result === result ? chosenHit.index : (result?.initialIndex ?? 0);

  const positionText = result && !task.isSearching ? formatPosition(result, currentIndex) : null;
  useAnnouncement(positionText);

  const showCurrentHit = useEffectEvent(() => {
    const spans = (result?.matchesOfHits ?? []).flatMap((matches, index) =>
      matches.map((match) => ({ ...match, isCurrent: index === currentIndex })),
    );
    panels.setState({ searchMatchesByLineKey: groupBy(spans, getLineKey) });
    const currentHit = result?.hits[currentIndex];
    if (currentHit) viewport.getState().jumpToRange(currentHit.range).catch(showError);
  });
  useEffect(() => showCurrentHit(), [result, chosenHit]);

  function stepHit(step: 1 | -1): void {
    Keyboard.dismiss();
    if (result)
      setChosenHit({ result, index: (Math.max(-1, currentIndex + step) + hitCount) % hitCount });
  }

  const filters = (
    <View style={[styles.filters, isCompact && styles.compactFilters]}>
      {initialRequest.mode && (
        <Chip
          label={t(`search.modes.${initialRequest.mode}`)}
          isChecked={mode !== undefined}
          onPress={() => setMode(mode ? undefined : initialRequest.mode)}
        />
      )}
      {initialRequest.role && (
        <Chip
          label={t(`search.roles.${initialRequest.role}`)}
          isChecked={role !== null}
          onPress={() => setRole(role ? null : (initialRequest.role ?? null))}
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
  const hasStepButtonsBelow = isCompact && !initialRequest.mode && !initialRequest.role;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          label={t('search.reader.field')}
          value={query}
          onChangeText={setQuery}
          autoFocus={initialRequest.query === ''}
          containerStyle={styles.field}
        />
        {!isCompact && filters}
        {!isCompact && status}
        {!hasStepButtonsBelow && stepButtons}
        <IconButton
          icon="close"
          label={t('search.reader.close')}
          onPress={() => closeSearch(panels)}
        />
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
          {/* An invalid query fails again until it is edited. */}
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
