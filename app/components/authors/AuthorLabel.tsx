import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Author } from '@/features/merging/authors';
import { AuthorBadge } from './AuthorBadge';

/** An author's badge, followed by `text` or the name. */
export function AuthorLabel({ author, text }: { author: Author; text?: string }): ReactNode {
  return (
    <View style={styles.label}>
      <AuthorBadge author={author} />
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
        {text ?? author.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
