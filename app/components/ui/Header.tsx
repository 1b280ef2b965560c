import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/design/theme';
import { HEADER_HEIGHT, ROW, SPACING } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText, HEADER_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  /** Without a title, `children` get the whole width. */
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Shown between the back button and the title. */
  leading?: ReactNode;
  /** The controls on the right. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  hasBackButton = true,
  leading,
  children,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {leading}
      {title !== undefined && (
        <View style={[styles.titles, !hasBackButton && styles.rootTitles]}>
          <HeaderTitles title={title} subtitle={subtitle} />
        </View>
      )}
      {children}
    </View>
  );
}

interface HeaderTitlesProps extends Pick<HeaderProps, 'title' | 'subtitle'> {
  /** A pane's title is smaller than a screen's, and can wrap. */
  isInPane?: boolean;
}

export function HeaderTitles({ title, subtitle, isInPane }: HeaderTitlesProps): ReactNode {
  return (
    <>
      <AppText
        variant={isInPane ? 'body' : 'title'}
        isSemibold={isInPane}
        role="heading"
        numberOfLines={isInPane ? 2 : 1}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  header: {
    ...ROW,
    ...borders.bottom,
    minHeight: HEADER_HEIGHT,
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.background,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
  rootTitles: { paddingLeft: SPACING.sm },
}));
