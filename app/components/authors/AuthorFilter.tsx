import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/design/tokens';
import type { Author } from '@/features/merging/authors';
import { t } from '@/i18n';

interface AuthorFilterProps {
  authors: readonly Author[];
  /** Null for everyone. */
  authorKey: string | null;
  onChange: (authorKey: string | null) => void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A row of chips that limits a list or a report to one author's work. */
export function AuthorFilter({
  authors,
  authorKey,
  onChange,
  contentStyle,
}: AuthorFilterProps): ReactNode {
  const options = [{ key: null, name: t('merging.authors.everyone') }, ...authors];
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('merging.authors.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.chips, contentStyle]}
    >
      {options.map(({ key, name }) => (
        <Chip
          key={key ?? ''}
          label={name}
          isChecked={key === authorKey}
          onPress={() => onChange(key)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm },
});
