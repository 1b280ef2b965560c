import { compact, uniqBy } from 'es-toolkit';
import { memo, useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { useAddToOutline } from '@/components/outlines/useAddToOutline';
import { useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { ColorDot } from '@/components/ui/ColorDot';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import type { IssueCode, Transcript } from '@/data/core/entities';
import { collapseWhitespace } from '@/data/core/names';
import { formatCitation, hasOverlap, type LineRange } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { isDesignation, listAnnotations } from '@/features/annotations/annotations';
import type { SearchHit } from '@/features/search/findHits';
import type { ContextLine } from '@/features/search/loadHitContexts';
import { formatErratum } from '@/features/testimony/errata';
import { expandToQuestionAndAnswer } from '@/features/testimony/expandToQuestionAndAnswer';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { formatNamedExamination } from '@/features/witnesses/witnessLabels';
import { useData } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import type { ResultStore } from '@/screens/search/stores/resultStore';
import { ContextLines, ContextPlaceholder, type ShownLine } from './ContextLines';

/** More lines would fill a phone's screen with one hit. */
const MAX_UNABRIDGED_LINE_COUNT = 20;

interface HitRowProps {
  store: ResultStore;
  transcript: Transcript;
  hit: SearchHit;
  hitIndex: number;
  /** True for a passage with all the words, which has no transcript heading above it. */
  isPassage: boolean;
}

/**
 * Drops the lines before and after a passage. Above MAX_UNABRIDGED_LINE_COUNT, it also
 * drops each line of the hit that has no match and is not adjacent to a line with one. The first
 * and last lines of the hit stay, so that each gap lies between two shown lines.
 */
function selectShownLines(lines: ContextLine[], isPassage: boolean): ShownLine[] {
  const selectedLines = isPassage ? lines.filter(({ isInHit }) => isInHit) : lines;
  if (selectedLines.length <= MAX_UNABRIDGED_LINE_COUNT) return selectedLines;
  const shownLines: ShownLine[] = [];
  let previousIndex = -1;
  for (const [index, line] of selectedLines.entries()) {
    const nearbyLines = [selectedLines[index - 1], line, selectedLines[index + 1]];
    if (nearbyLines.every((nearby) => nearby?.isInHit && nearby.matches.length === 0)) continue;
    shownLines.push({ ...line, omittedLineCount: index - previousIndex - 1 });
    previousIndex = index;
  }
  return shownLines;
}

/** Names the witness and examination of a hit, and the codes that are already on its lines. */
function useHitLabels(
  transcript: Transcript,
  range: LineRange,
  isPassage: boolean,
): { source: string; issueCodes: IssueCode[] } {
  const annotations = useQueryValue(useQuery(listAnnotations, { id: transcript.id }));
  const issueCodes = (annotations ?? []).flatMap((annotation) =>
    isDesignation(annotation) && hasOverlap(annotation.range, range) ? [annotation.issueCode] : [],
  );
  const examination = transcript.examinations.find((item) => hasOverlap(item.range, range));
  const sourceParts = [
    isPassage && formatTranscriptLabel(transcript),
    examination && formatNamedExamination(examination),
  ];
  return {
    source: compact(sourceParts).join(' · '),
    issueCodes: uniqBy(issueCodes, ({ id }) => id),
  };
}

export const HitRow = memo(function HitRow(props: HitRowProps): ReactNode {
  const { store, transcript, hit, hitIndex, isPassage } = props;
  const { deponent } = transcript;
  const citedRange = (isPassage && hit.passage?.range) || hit.range;
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const navigation = useAppNavigation();
  const status = useTestimonyStatus(hit.transcriptId);
  const { source, issueCodes } = useHitLabels(transcript, citedRange, isPassage);
  const isChecked = useStore(store, (state) =>
    isPassage ? state.checkedPassages.has(hit) : !state.uncheckedHits.has(hit),
  );
  const loadedContext = useStore(store, (state) => state.contextByHit.get(hit));
  useEffect(() => void store.getState().loadContext(hitIndex), [store, hitIndex]);
  const context = Array.isArray(loadedContext)
    ? selectShownLines(loadedContext, isPassage)
    : loadedContext;

  function openHit(): void {
    const { request } = store.getState().input;
    const { transcriptId, range } = hit;
    Keyboard.dismiss();
    navigation.navigate('Reader', {
      transcriptId,
      range,
      ...request,
      ...(isPassage && { mode: 'allWords', query: hit.partial?.query ?? request.query }),
    });
  }

  const data = useData();
  const addToOutline = useAddToOutline();
  // A hit can be a single line, but an outline item cites the whole question and answer.
  const citeInOutline = useAction(async () => {
    Keyboard.dismiss();
    const [range = citedRange] = await expandToQuestionAndAnswer(data.database, transcript.id, [
      citedRange,
    ]);
    await addToOutline({ transcriptId: transcript.id, range });
  });

  const citation = formatCitation(citedRange);
  const hitLines = Array.isArray(context) ? context.filter((line) => line.isInHit) : [];
  const text = collapseWhitespace(
    hitLines
      .map(({ text: lineText, omittedLineCount: count }) =>
        count ? `(${t('search.omittedLines', { count })}) ${lineText}` : lineText,
      )
      .join(' '),
  );
  const citationText = (
    <AppText isSemibold color="primary" style={!isCompact && styles.citationColumn}>
      {citation}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={t('search.selectHit', { deponent, citation })}
        aria-checked={isChecked}
        onPress={() => store.getState().toggleHit(hit)}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isChecked} />
      </Touchable>
      <Touchable
        aria-label={compact([
          t('search.hit', { deponent, citation, text }),
          source,
          ...issueCodes.map(({ name }) => name),
          status?.getLegend(hit.range)?.text,
          ...(status?.findErrata(hit.range).map(formatErratum) ?? []),
        ]).join(' ')}
        accessibilityHint={t('search.hitHint')}
        onPress={openHit}
        style={[styles.content, isCompact ? styles.compactContent : styles.regularContent]}
      >
        {!isCompact && citationText}
        <View style={!isCompact && styles.linesColumn}>
          {(isCompact || source !== '' || issueCodes.length > 0) && (
            <View style={[styles.labels, isCompact && styles.compactLabels]}>
              {isCompact && citationText}
              <AppText variant="caption" color="textSecondary" style={styles.source}>
                {source}
              </AppText>
              <View style={styles.codes}>
                {issueCodes.map(({ id, name, color }) => (
                  <View key={id} style={styles.code}>
                    <ColorDot color={color} size={10} />
                    <AppText
                      variant="caption"
                      color="textSecondary"
                      numberOfLines={1}
                      style={styles.codeName}
                    >
                      {name}
                    </AppText>
                  </View>
                ))}
              </View>
            </View>
          )}
          {Array.isArray(context) && (
            <ContextLines transcriptId={hit.transcriptId} lines={context} />
          )}
          {context === undefined && <ContextPlaceholder />}
          {context === 'failed' && (
            <AppText color="textSecondary">{t('search.contextFailed')}</AppText>
          )}
        </View>
      </Touchable>
      <View style={isCompact && styles.cornerButton}>
        <IconButton
          icon="list-outline"
          size={20}
          color="textSecondary"
          label={t('outlines.issue.addOne', { citation: `${deponent} ${citation}` })}
          onPress={() => citeInOutline()}
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ borders }) => ({
  row: { ...borders.bottom, flexDirection: 'row' },
  checkbox: { width: TOUCH_TARGET + 2, paddingLeft: SPACING.lg - 2, paddingTop: 10 },
  content: { flex: 1, gap: 2, paddingVertical: 10 },
  // At compact width the button overlays the corner, since its own column would wrap most lines.
  cornerButton: { position: 'absolute', top: 0, right: 0 },
  compactContent: { paddingRight: SPACING.sm },
  compactLabels: { marginRight: TOUCH_TARGET - SPACING.sm },
  regularContent: { flexDirection: 'row', gap: SPACING.sm },
  citationColumn: { minWidth: 112 },
  linesColumn: { flex: 1 },
  labels: { ...ROW, flexWrap: 'wrap', columnGap: SPACING.sm, minHeight: 22, marginBottom: 2 },
  source: { flexGrow: 1, flexShrink: 1 },
  codes: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  code: { ...ROW, gap: SPACING.xs, maxWidth: '100%' },
  codeName: { flexShrink: 1 },
}));
