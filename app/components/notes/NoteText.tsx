import { StackActions } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';
import { useDialogs } from '@/components/overlays/useDialogs';
import type { TextSpan } from '@/data/core/transcriptText';
import { formatCitation } from '@/data/ranges/lineRange';
import { createStyles } from '@/design/theme';
import { findRangesInProse } from '@/features/citations/findRanges';
import {
  confirmCitation,
  loadCitationLinks,
  type CitationLink,
  type CitationTarget,
  type CitingNote,
} from '@/features/citations/typedCitations';
import { formatTranscriptLabel } from '@/features/transcripts/transcriptLabels';
import { useData } from '@/hooks/appContext';
import { useQuery, useQueryValue } from '@/hooks/useQuery';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

interface NoteTextProps {
  note: CitingNote;
  /** The words that a search found. */
  matches?: readonly TextSpan[];
  /** Called before a link opens the Reader, so that an overlay can close. */
  onNavigate?: () => void;
}

/** A note's text with its citations as links. It goes inside an `AppText`, which gives its style. */
export function NoteText(props: NoteTextProps): ReactNode {
  const { text } = props.note;
  // Most notes cite nothing, and need no query.
  const hasCitation = useMemo(() => findRangesInProse(text).length > 0, [text]);
  return hasCitation ? (
    <LinkedText {...props} />
  ) : (
    <MarkedText text={text} matches={props.matches} />
  );
}

function LinkedText({ note, matches, onNavigate }: NoteTextProps): ReactNode {
  const data = useData();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const { text, transcriptId, createdAt } = note;
  const links = useQueryValue(useQuery(loadCitationLinks, { text, transcriptId, createdAt }));

  function openLink({ range, targets, isCertain }: CitationLink): void {
    const openTarget = ({ transcript }: CitationTarget): void => {
      onNavigate?.();
      // From the Reader, a new screen lets Back return to the note.
      navigation.dispatch(StackActions.push('Reader', { transcriptId: transcript.id, range }));
    };
    const outdatedTargets = targets.filter(({ isOutdated }) => isOutdated);
    Keyboard.dismiss();
    if (isCertain && outdatedTargets.length === 0) return openTarget(targets[0] as CitationTarget);
    const citation = formatCitation(range);
    void dialogs.showActions({
      title: t(`search.links.${isCertain ? 'outdatedTitle' : 'chooseTitle'}`, { citation }),
      subtitle: outdatedTargets.length > 0 ? t('search.links.outdatedMessage') : undefined,
      actions: [
        ...targets.map((target) => ({
          label: formatTranscriptLabel(target.transcript),
          icon: target.isOutdated
            ? ('warning-outline' as const)
            : ('document-text-outline' as const),
          run: () => openTarget(target),
        })),
        outdatedTargets.length > 0 && {
          label: t('search.links.confirm'),
          icon: 'checkmark',
          run: () =>
            Promise.all(
              outdatedTargets.map(({ transcript }) =>
                confirmCitation(data, note, range, transcript.id),
              ),
            ),
        },
      ],
    });
  }

  return <MarkedText text={text} matches={matches} links={links} onLinkPress={openLink} />;
}

interface MarkedTextProps {
  text: string;
  matches?: readonly TextSpan[];
  links?: readonly CitationLink[];
  onLinkPress?: (link: CitationLink) => void;
}

/** Running text with the words that a search found. It goes inside an `AppText`. */
export function MarkedText(props: MarkedTextProps): ReactNode {
  const { text, matches = [], links = [], onLinkPress } = props;
  const styles = useStyles();
  const spanOffsets = [...matches, ...links].flatMap((span) => [span.startOffset, span.endOffset]);
  const offsets = uniq([0, ...spanOffsets]).sort((first, second) => first - second);
  return offsets.map((offset, index) => {
    const segment = text.slice(offset, offsets[index + 1]);
    const coversSegment = (span: TextSpan): boolean =>
      span.startOffset <= offset && offset < span.endOffset;
    const isMatch = matches.some(coversSegment);
    const link = links.find(coversSegment);
    if (!link && !isMatch) return segment;
    const isOutdated = link?.targets.some((target) => target.isOutdated);
    return (
      <Text
        key={offset}
        role={link && 'link'}
        onPress={link && (() => onLinkPress?.(link))}
        style={[link && styles.link, isOutdated && styles.outdatedLink, isMatch && styles.match]}
      >
        {segment}
        {isOutdated && link?.endOffset === offsets[index + 1] && t('search.links.outdatedSuffix')}
      </Text>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
  outdatedLink: { color: colors.warning },
  match: { color: colors.text, backgroundColor: colors.highlight },
}));
