import { Fragment, type ReactNode } from 'react';
import { Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/design/theme';
import { getTint, RADIUS, SPACING } from '@/design/tokens';
import type { ExcerptPart } from '@/features/transcript-replace/compareExcerpts';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';

interface MarkedWordsProps {
  parts: readonly {
    text: string;
    isChanged: boolean;
    isContext?: boolean;
    startsParagraph?: boolean;
  }[];
  /** How changed words are marked: struck through or underlined, besides their tint. */
  change: 'removed' | 'added';
  /** The text before a part that starts a paragraph. */
  paragraphSeparator?: string;
}

export function MarkedWords({
  parts,
  change,
  paragraphSeparator = ' ',
}: MarkedWordsProps): ReactNode {
  const styles = useStyles();
  return parts.map(({ text, isChanged, isContext, startsParagraph }, index) => (
    <Fragment key={index}>
      {index > 0 && (startsParagraph ? paragraphSeparator : ' ')}
      <Text style={[isContext && styles.context, isChanged && styles[change]]}>{text}</Text>
    </Fragment>
  ));
}

interface ExcerptProps {
  label: string;
  /** Null if the version does not have the testimony. */
  parts: readonly ExcerptPart[] | null;
  change: MarkedWordsProps['change'];
  /** With a limit, turns share lines, so that more words fit. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Excerpt({ label, parts, change, numberOfLines, style }: ExcerptProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.excerpt, style]} accessible>
      <AppText variant="caption" isSemibold color="textSecondary">
        {label}
      </AppText>
      {parts && parts.length > 0 ? (
        <AppText variant="secondary" numberOfLines={numberOfLines}>
          <MarkedWords
            parts={parts}
            change={change}
            paragraphSeparator={numberOfLines === undefined ? '\n' : ' '}
          />
        </AppText>
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {t(parts ? 'replace.item.blankLines' : 'replace.item.notFound')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  excerpt: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  context: { color: colors.textSecondary },
  removed: {
    color: colors.text,
    backgroundColor: getTint(colors.danger, 0.18),
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.text,
    backgroundColor: getTint(colors.success, 0.2),
    textDecorationLine: 'underline',
  },
}));
