import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '@/design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';

interface BreadcrumbProps {
  /** From the root to the current directory. */
  names: readonly string[];
  onNavigate: (depth: number) => void;
  onReload: () => void;
}

export function Breadcrumb({ names, onNavigate, onReload }: BreadcrumbProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const currentDepth = names.length - 1;
  return (
    <View style={styles.bar}>
      {currentDepth > 0 && (
        <>
          <IconButton
            icon="chevron-back"
            size={20}
            color="primary"
            label={t('storage.browser.up')}
            onPress={() => onNavigate(currentDepth - 1)}
            style={styles.upButton}
          />
          <View style={styles.divider} />
        </>
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.path}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {names.slice(0, -1).map((name, depth) => (
          <Fragment key={depth}>
            <Touchable
              aria-label={t('storage.browser.goTo', { name })}
              onPress={() => onNavigate(depth)}
              style={styles.segment}
            >
              <AppText variant="secondary" color="primary" numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
            <Icon name="chevron-forward" size={13} color="textSecondary" />
          </Fragment>
        ))}
        <View style={styles.segment}>
          <AppText variant="secondary" isSemibold aria-live="polite" numberOfLines={1}>
            {names[currentDepth]}
          </AppText>
        </View>
      </ScrollView>
      <IconButton
        icon="refresh"
        size={20}
        color="textSecondary"
        label={t('storage.browser.reload')}
        onPress={() => onReload()}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  upButton: { marginLeft: -SPACING.xs },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
  path: { alignItems: 'center' },
  segment: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
}));
