import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { createStyles } from '@/design/theme';
import { OverlayContext, type OpenOverlay } from '@/hooks/useOverlay';

interface OverlayEntry {
  key: number;
  content: ReactNode;
}

/**
 * Draws dialogs and sheets in the view tree instead of native Modals, because iOS never retries a
 * Modal or a system picker that is presented while another Modal is closing.
 *
 * It also keeps every screen and overlay clear of the keyboard. A KeyboardAvoidingView of their own
 * would miss a keyboard that is already open when it mounts.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const nextKeyRef = useRef(0);

  const openOverlay = useCallback<OpenOverlay>(
    (render) =>
      new Promise((resolve) => {
        const key = nextKeyRef.current++;
        const content = render((result) => {
          setEntries((current) => current.filter((entry) => entry.key !== key));
          resolve(result);
        });
        Keyboard.dismiss();
        setEntries((current) => [...current, { key, content }]);
      }),
    [],
  );

  return (
    <OverlayContext value={openOverlay}>
      <KeyboardAvoidingView behavior="padding" testID="keyboard-avoider" style={styles.window}>
        <View style={styles.fill}>
          {/* collapsable keeps the native view when aria-hidden changes, so screens do not remount. */}
          <View collapsable={false} aria-hidden={entries.length > 0} style={styles.fill}>
            {children}
          </View>
          {entries.map(({ key, content }, index) => (
            <View
              key={key}
              collapsable={false}
              aria-hidden={index < entries.length - 1}
              style={StyleSheet.absoluteFill}
            >
              {content}
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </OverlayContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
}));
