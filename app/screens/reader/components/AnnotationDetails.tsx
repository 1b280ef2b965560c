import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthorLabel } from '@/components/authors/AuthorBadge';
import { TrialRecordSummary } from '@/components/trial/TrialRecordSummary';
import { ColorDot } from '@/components/ui/ColorDot';
import { DetailLine } from '@/components/ui/DetailLine';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { MarkupKind } from '@/data/core/entities';
import { formatCitation } from '@/data/ranges/lineRange';
import { SPACING, type ColorName } from '@/design/tokens';
import {
  isDesignation,
  type Annotation,
  type CodedDesignation,
} from '@/features/annotations/annotations';
import { t } from '@/i18n';
import { useContent, useDerivedContent } from '@/screens/reader/stores/readerStores';

const SYMBOL_SIZE = 16;

const MARKUP_ICONS: Record<MarkupKind, { name: IconName; color: ColorName }> = {
  highlight: { name: 'highlight', color: 'text' },
  underline: { name: 'underline', color: 'text' },
  flag: { name: 'flag', color: 'warning' },
  note: { name: 'chatbox', color: 'primary' },
};

/** A designation's color, or the icon of a kind of markup. */
export function AnnotationSymbol({ annotation }: { annotation: Annotation }): ReactNode {
  return (
    <View style={styles.symbol}>
      {isDesignation(annotation) ? (
        <ColorDot color={annotation.issueCode.color} size={11} />
      ) : (
        <Icon {...MARKUP_ICONS[annotation.kind]} size={SYMBOL_SIZE} />
      )}
    </View>
  );
}

/** Who made an annotation and, if that is someone else, who wrote its note. Empty with one author. */
export function AnnotationAuthors({ annotation }: { annotation: Annotation }): ReactNode {
  const { authors, getAuthorship } = useContent((content) => content.authorIndex);
  if (authors.length < 2) return null;
  const { author, noteAuthor } = getAuthorship(annotation);
  return (
    <View style={styles.authors}>
      <AuthorLabel author={author} />
      {noteAuthor && noteAuthor !== author && (
        <AuthorLabel
          author={noteAuthor}
          text={t('merging.authors.noteBy', { name: noteAuthor.name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  authors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
  symbol: { width: SYMBOL_SIZE, alignItems: 'center' },
});

/** The designations that a counter-designation answers, then its objections and ruling. */
export function TrialDetails({ designation }: { designation: CodedDesignation }): ReactNode {
  const answeredDesignations = useDerivedContent(({ designations }) =>
    designation.answeredIds.flatMap(
      (answeredId) => designations.find(({ id }) => id === answeredId) ?? [],
    ),
  );
  return (
    <>
      {answeredDesignations.map(({ id, issueCode, range }) => (
        <DetailLine
          key={id}
          dotColor={issueCode.color}
          text={`${t('trial.record.counterTo', { citation: formatCitation(range) })} · ${issueCode.name}`}
        />
      ))}
      <TrialRecordSummary designation={designation} />
    </>
  );
}
