import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { MarkedText, NoteText } from '@/components/notes/NoteText';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { Transcript } from '@/data/core/entities';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import type { Note } from '@/data/repositories/noteRepository';
import { createStyles } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import type { OutlineText, TextMatch, UncitedText } from '@/features/search/searchOtherTexts';
import {
  formatDateAndVolume,
  formatTranscriptLabel,
} from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

interface RowTarget {
  transcript: Transcript;
  range: LineRange;
}

function useOpenTarget({ transcript, range }: RowTarget): () => void {
  const navigation = useAppNavigation();
  return () => {
    Keyboard.dismiss();
    navigation.navigate('Reader', { transcriptId: transcript.id, range });
  };
}

export function CitationRow(target: RowTarget): ReactNode {
  const { transcript, range } = target;
  return (
    <ListRow
      title={`${transcript.deponent} ${formatCitation(range)}`}
      titleColor="primary"
      subtitle={formatDateAndVolume(transcript)}
      leading={<Icon name="arrow-forward-circle-outline" color="primary" />}
      accessibilityHint={t('search.hitHint')}
      onPress={useOpenTarget(target)}
    />
  );
}

interface TextRowProps extends Pick<TouchableProps, 'onPress' | 'accessibilityHint'> {
  icon: IconName;
  caption: string;
  children: ReactNode;
}

function TextRow({ icon, caption, children, ...props }: TextRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={t('search.hitHint')} {...props} style={styles.row}>
      <Icon name={icon} size={18} color="primary" />
      <View style={styles.texts}>
        <AppText>{children}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

export function NoteResultRow(props: {
  transcript: Transcript;
  match: TextMatch<Note>;
}): ReactNode {
  const { source, matches } = props.match;
  const caption = t('search.noteAt', { citation: formatCitation(source.range) });
  return (
    <TextRow
      icon="chatbox"
      caption={`${caption} · ${formatTranscriptLabel(props.transcript)}`}
      onPress={useOpenTarget({ transcript: props.transcript, range: source.range })}
    >
      <NoteText note={source} matches={matches} />
    </TextRow>
  );
}

export function OutlineResultRow({ match }: { match: TextMatch<OutlineText> }): ReactNode {
  const navigation = useAppNavigation();
  const { outline, itemId, text } = match.source;
  return (
    <TextRow
      icon="list-outline"
      caption={`${t('outlines.add.tool')} · ${outline.title}`}
      accessibilityHint={t('outlines.openHint')}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('Outline', { outlineId: outline.id, itemId });
      }}
    >
      <MarkedText text={text} matches={match.matches} />
    </TextRow>
  );
}

export function UncitedResultRow(props: {
  transcript: Transcript;
  match: TextMatch<UncitedText>;
}): ReactNode {
  const { source, excerpt, matches } = props.match;
  const caption = t(`search.uncited.${source.side}`, { page: source.range.start.page });
  return (
    <TextRow
      icon="document-outline"
      caption={`${caption} · ${formatTranscriptLabel(props.transcript)}`}
      onPress={useOpenTarget({ transcript: props.transcript, range: source.range })}
    >
      <MarkedText text={excerpt} matches={matches} />
    </TextRow>
  );
}

const useStyles = createStyles(({ borders }) => ({
  row: {
    ...borders.bottom,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, maxWidth: 760, gap: 2 },
}));
