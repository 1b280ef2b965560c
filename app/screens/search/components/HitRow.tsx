import { compact } from 'es-toolkit';
import { memo, useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { useTestimonyStatus } from '@/components/testimony/TestimonyNotices';
import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/ChoiceRow';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
import { formatCitation } from '@/data/ranges/lineRange';
import { collapseWhitespace } from '@/data/core/names';
import { createStyles } from '@/design/theme';
import { SPACING, TOUCH_TARGET } from '@/design/tokens';
import type { SearchHit } from '@/features/search/findHits';
import { formatErratum } from '@/features/testimony/errata';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { selectContext, type ResultStore } from '@/screens/search/stores/resultStore';
import { ContextLines, ContextPlaceholder } from './ContextLines';

interface HitRowProps {
  store: ResultStore;
  deponent: string;
  hit: SearchHit;
  hitIndex: number;
}

export const HitRow = memo(function HitRow(props: HitRowProps): ReactNode {
  const { store, deponent, hit, hitIndex } = props;
  const styles = useStyles();
  const { isCompact } = useTextSizeClass();
  const navigation = useAppNavigation();
  const status = useTestimonyStatus(hit.transcriptId);
  const isChecked = useStore(store, (state) => !state.uncheckedHits.has(hit));
  const context = useStore(store, (state) => selectContext(state, hitIndex));
  useEffect(() => void store.getState().loadContext(hitIndex), [store, hitIndex]);

  function openHit(): void {
    const { request } = store.getState().input;
    const { transcriptId, range } = hit;
    Keyboard.dismiss();
    navigation.navigate('Reader', { transcriptId, range, ...request });
  }

  const citation = formatCitation(hit.range);
  const hitLines = Array.isArray(context) ? context.filter((line) => line.isInHit) : [];
  const text = collapseWhitespace(hitLines.map((line) => line.text).join(' '));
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
          status?.getLegend(hit.range)?.text,
          ...(status?.findErrata(hit.range).map(formatErratum) ?? []),
        ]).join(' ')}
        accessibilityHint={t('search.hitHint')}
        onPress={openHit}
        style={[styles.content, !isCompact && styles.regularContent]}
      >
        <AppText isSemibold color="primary" style={!isCompact && styles.citationColumn}>
          {citation}
        </AppText>
        <View style={!isCompact && styles.linesColumn}>
          {Array.isArray(context) && (
            <ContextLines transcriptId={hit.transcriptId} lines={context} />
          )}
          {context === undefined && <ContextPlaceholder />}
          {context === 'failed' && (
            <AppText color="textSecondary">{t('search.contextFailed')}</AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  checkbox: { width: TOUCH_TARGET + 2, paddingLeft: SPACING.lg - 2, paddingTop: 10 },
  content: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: SPACING.lg },
  regularContent: { flexDirection: 'row', gap: SPACING.sm },
  citationColumn: { minWidth: 112 },
  linesColumn: { flex: 1 },
}));
