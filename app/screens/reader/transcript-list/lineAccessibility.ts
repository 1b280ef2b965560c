import { compact, uniq } from 'es-toolkit';
import type { AccessibilityProps } from 'react-native';
import type { Erratum } from '@/data/core/entities';
import { collapseWhitespace } from '@/data/core/names';
import { formatObjectionTag, getAnnotationName } from '@/features/annotations/annotations';
import type { LineDecoration } from '@/features/reader/lineDecorations';
import type { LineMention, LineRow } from '@/features/reader/readerRows';
import { formatErratum } from '@/features/testimony/errata';
import { t } from '@/i18n';
import type { LineActions } from './rowContext';

// Every line has these two, and each call of `t` adds to the time of a scrolled frame.
const SELECT_LABEL = t('reader.line.select');
const SELECT_EXCHANGE_LABEL = t('reader.line.selectQuestionAndAnswer');

interface LineState {
  row: LineRow;
  decoration: LineDecoration;
  errata: readonly Erratum[];
  /** The outlines that cite the line. */
  outlineTitles: readonly string[];
  links: readonly LineMention[];
  isSelected: boolean;
  actions: LineActions;
}

function describeLine({ row, decoration, errata, outlineTitles }: LineState): string {
  const line = t('reader.line.label', { ...row.position, text: collapseWhitespace(row.text) });
  if (decoration.annotations.length + errata.length + outlineTitles.length === 0) return line;
  const names = compact([
    ...decoration.annotations.map(getAnnotationName),
    decoration.hasFlag && t('reader.markup.flag'),
    decoration.hasNote && t('reader.markup.note'),
    ...decoration.objectedDesignations.map(formatObjectionTag),
    ...errata.map(formatErratum),
    ...outlineTitles.map((title) => t('outlines.add.citedIn', { title })),
  ]);
  return t('reader.line.markedLabel', { line, names: uniq(names).join(', ') });
}

/**
 * Offers every gesture on a line as a screen reader action. Designate is one too, because the
 * selection bar follows the whole list in focus order.
 */
export function getLineAccessibilityProps(state: LineState): AccessibilityProps {
  const { row, links, isSelected, actions } = state;
  const lineActions = compact([
    isSelected && {
      name: 'designate',
      label: t('reader.line.designate'),
      run: () => actions.designateSelection(),
    },
    { name: 'select', label: SELECT_LABEL, run: () => actions.selectLine(row.position) },
    {
      name: 'selectQuestionAndAnswer',
      label: SELECT_EXCHANGE_LABEL,
      run: () => actions.selectQuestionAndAnswer(row.position),
    },
    ...links.map(({ mention }, index) => ({
      name: `openExhibit${index}`,
      label: t('reader.line.openExhibit', { number: mention.number }),
      run: () => actions.openMention(mention),
    })),
  ]);
  return {
    role: 'button',
    'aria-label': describeLine(state),
    'aria-selected': isSelected,
    accessibilityActions: lineActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      lineActions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
