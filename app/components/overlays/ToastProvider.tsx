import {
  createContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/components/ui/useFontScale';
import { CancellationError, getUserMessage } from '@/data/core/errors';
import { createStyles } from '@/design/theme';
import { OVERLAY_SHADOW, RADIUS, ROW, SPACING, TOUCH_TARGET } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { useRequiredContext } from '@/hooks/appContext';
import { useExclusiveCallback } from '@/hooks/useSubmit';
import { ToastContext, type ToastControls, type ToastOptions } from '@/hooks/useToast';
import { t } from '@/i18n';

/** Enough to read one line. */
const SHORT_DURATION_MS = 3500;
/** Enough to read an error, or to decide on a button and reach it. */
const LONG_DURATION_MS = 9000;
/** Clears a screen's FooterBar, which at compact width has its status above its buttons. */
const BOTTOM_OFFSETS = { compact: 104, regular: 76 };
/** The factor by which a FooterBar's height grows at the largest text size. */
const MAX_OFFSET_SCALE = 1.4;

interface Toast extends ToastOptions {
  message: string;
  isError?: boolean;
  isLoadError?: boolean;
  /** The argument of `showError` or `showLoadError`, by which `dismissError` finds the toast. */
  error?: unknown;
}

interface ToastLayout {
  /** The height that a toast takes at the top of the window, and otherwise 0. */
  topInset: number;
  setOverlayCount: (update: (count: number) => number) => void;
}

const ToastLayoutContext = createContext<ToastLayout | null>(null);

/**
 * Moves toasts to the top of the window while the calling dialog or sheet is mounted, and returns
 * insets that exclude the toast. With `isCentered`, both grow so that the card does not move.
 */
export function useOverlayInsets(isCentered: boolean): EdgeInsets {
  const { topInset, setOverlayCount } = useRequiredContext(ToastLayoutContext);
  const insets = useSafeAreaInsets();
  const { isShort } = useSizeClass();
  useLayoutEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
  const bottomInset = isCentered && !isShort ? topInset : 0;
  return { ...insets, top: insets.top + topInset, bottom: insets.bottom + bottomInset };
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomOffset = BOTTOM_OFFSETS[useSizeClass().isCompact ? 'compact' : 'regular'];
  const [clearance, setClearance] = useState(0);
  const footerOffset = bottomOffset * useFontScale(MAX_OFFSET_SCALE);
  const insets = useSafeAreaInsets();
  const [latestToast, setToast] = useState<Toast | null>(null);
  const [errorStateCount, setErrorStateCount] = useState(0);
  const [toastHeight, setToastHeight] = useState(0);
  const [overlayCount, setOverlayCount] = useState(0);
  const isAtTop = overlayCount > 0;
  const toast = latestToast?.isLoadError && errorStateCount > 0 && !isAtTop ? null : latestToast;
  const margins = isAtTop
    ? { marginTop: insets.top + SPACING.xs }
    : { marginBottom: insets.bottom + Math.max(footerOffset, clearance + SPACING.sm) };
  const topInset = toast && isAtTop ? toastHeight : 0;
  const layout = useMemo(() => ({ topInset, setOverlayCount }), [topInset]);

  const controls = useMemo<ToastControls>(
    () => ({
      setClearance,
      setErrorStateCount,
      dismissToast: (options) =>
        setToast((current) => (options?.keepsUndo && current?.undo ? current : null)),
      dismissError: (error) => setToast((current) => (current?.error === error ? null : current)),
      showToast: (message, options) => setToast({ message, ...options }),
      showError: (error) => {
        if (error instanceof CancellationError) return;
        setToast({ message: getUserMessage(error), isError: true, error });
      },
      showLoadError: (error) => {
        if (error instanceof CancellationError) return;
        const message = getUserMessage(error, t('common.errors.partialLoad'));
        setToast({ message, isError: true, isLoadError: true, error });
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration =
      toast.undo || toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const runUndo = useExclusiveCallback(async ({ undo }: Toast) => {
    setToast(null);
    // The error toast offers `undo` again, since no other control can revert the change.
    await undo?.().catch((error: unknown) =>
      setToast({ message: getUserMessage(error), isError: true, undo }),
    );
  });

  async function runAction({ action }: Toast): Promise<void> {
    setToast(null);
    try {
      await action?.run();
    } catch (error) {
      controls.showError(error);
    }
  }

  const renderButton = (label: string, onPress: () => void): ReactNode => (
    <Touchable feedback="fade" onPress={onPress} style={styles.button}>
      <AppText isSemibold color="inversePrimary">
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <ToastContext value={controls}>
      <ToastLayoutContext value={layout}>{children}</ToastLayoutContext>
      {/* Always mounted: KeyboardAvoidingView misses a keyboard that is open when it mounts. */}
      <KeyboardAvoidingView
        behavior="padding"
        testID="toast-layer"
        style={[StyleSheet.absoluteFill, styles.layer, isAtTop && styles.topLayer]}
      >
        {toast && (
          <View
            onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
            style={[styles.toast, margins]}
          >
            {toast.isError && <Icon name="alert-circle" size={20} color="inverseText" />}
            <AppText
              color="inverseText"
              role={toast.isError ? 'alert' : undefined}
              style={styles.message}
            >
              {toast.message}
            </AppText>
            {toast.action && renderButton(toast.action.label, () => runAction(toast))}
            {toast.undo && renderButton(t('common.undo'), () => runUndo(toast))}
            <IconButton
              icon="close"
              size={18}
              color="inverseText"
              label={t('common.dismiss')}
              onPress={() => setToast(null)}
            />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  topLayer: { justifyContent: 'flex-start' },
  toast: {
    ...ROW,
    maxWidth: 520,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.overlay,
    backgroundColor: colors.inverseBackground,
    boxShadow: OVERLAY_SHADOW,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md, paddingHorizontal: 6 },
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
  },
}));
