import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createStyles } from '@/design/theme';
import { ROW, SPACING, TOUCH_TARGET, type ColorName } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable, type TouchableProps } from './Touchable';
import { useFontScale } from './useFontScale';

const SUBTITLE_LINE_COUNT = 3;

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** The title's maximum number of lines. Raise it where its end matters, as in a file name. */
  titleLineCount?: number;
  /** By default a title is semibold only above a subtitle. */
  isSemibold?: boolean;
  leading?: ReactNode;
  /** Part of the row's touch target, so it holds no control. */
  trailing?: ReactNode;
  /** A control of its own, at the right edge. */
  accessory?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  indent?: number;
  isSelected?: boolean;
  hasSeparator?: boolean;
  /** Called by a long press and by a visible "…" button. */
  onShowActions?: (event: GestureResponderEvent) => void;
}

/** The "…" button that opens the action list of the row called `name`. */
export function ActionsButton({ name, onPress }: TouchableProps & { name: string }): ReactNode {
  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      color="textSecondary"
      label={t('common.actionsFor', { name })}
      onPress={onPress}
    />
  );
}

/** A flat full-width row. Without `onPress` it is not a control. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  titleLineCount = 2,
  isSemibold = subtitle !== undefined,
  leading,
  trailing,
  accessory,
  children,
  indent = 0,
  isSelected = false,
  hasSeparator = true,
  onShowActions,
  style,
  ...pressProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  // The line limits scale with fontScale, so that larger text is truncated at the same word.
  const fontScale = Math.max(useFontScale(), 1);
  const hasAccessory = Boolean(accessory ?? onShowActions);
  const contentStyle = [
    styles.content,
    { paddingLeft: SPACING.lg + indent },
    hasAccessory && styles.contentBeforeAccessory,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          isSemibold={isSemibold}
          color={titleColor}
          numberOfLines={Math.round(titleLineCount * fontScale)}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={Math.round(SUBTITLE_LINE_COUNT * fontScale)}
          >
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        hasSeparator && styles.separator,
        hasAccessory && styles.rowWithAccessory,
        isSelected && styles.selected,
        style,
      ]}
    >
      {pressProps.onPress ? (
        <Touchable onLongPress={onShowActions} {...pressProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory}
      {onShowActions && <ActionsButton name={title} onPress={onShowActions} />}
    </View>
  );
}

const useStyles = createStyles(({ borders, colors }) => ({
  row: ROW,
  rowWithAccessory: { paddingRight: SPACING.xs },
  separator: borders.bottom,
  selected: { backgroundColor: colors.primaryTint },
  content: {
    ...ROW,
    flex: 1,
    minHeight: TOUCH_TARGET,
    gap: SPACING.md,
    paddingVertical: 11,
    paddingRight: SPACING.lg,
  },
  contentBeforeAccessory: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
}));
