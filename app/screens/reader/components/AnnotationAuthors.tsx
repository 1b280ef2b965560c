import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthorLabel } from '@/components/authors/AuthorLabel';
import { SPACING } from '@/design/tokens';
import type { Annotation } from '@/features/annotations/annotations';
import { t } from '@/i18n';
import { useContent } from '@/screens/reader/stores/readerStores';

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
});
