import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/design/theme';
import type { Author } from '@/features/merging/authors';

const DIAMETERS = { small: 24, large: 44 };

/** `AO` for `Dr. Ada Okafor, P.E.` */
function getInitials(name: string): string {
  const words = (name.split(',')[0] ?? '')
    .replace(/^(?:Dr|Mr|Mrs|Ms|Prof)\.? /, '')
    .split(' ')
    .filter(Boolean);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

interface AuthorBadgeProps {
  author: Pick<Author, 'name' | 'kind'>;
  size?: keyof typeof DIAMETERS;
}

/** An author's initials in a circle. It is hidden from screen readers, so show the name too. */
export function AuthorBadge({ author, size = 'small' }: AuthorBadgeProps): ReactNode {
  const styles = useStyles();
  const diameter = DIAMETERS[size];
  const color = author.kind === 'other' ? 'primary' : 'text';
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        author.kind === 'other' && styles.otherBadge,
        { width: diameter, height: diameter },
      ]}
    >
      {author.kind === 'unknown' ? (
        <Icon name="person-outline" size={diameter / 2} color={color} />
      ) : (
        <AppText
          isSemibold
          color={color}
          maxFontSizeMultiplier={1}
          style={size === 'small' && styles.smallText}
        >
          {getInitials(author.name)}
        </AppText>
      )}
    </View>
  );
}

/** An author's badge, followed by `text` or the name. */
export function AuthorLabel({ author, text }: { author: Author; text?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <AuthorBadge author={author} />
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
        {text ?? author.name}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETERS.large,
    backgroundColor: colors.fill,
  },
  otherBadge: { backgroundColor: colors.primaryTint },
  smallText: { fontSize: 11, lineHeight: 14 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
}));
