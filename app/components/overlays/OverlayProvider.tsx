import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext, type OpenOverlay } from '../../hooks/useOverlay';

interface OverlayEntry {
  key: number;
  content: ReactNode;
}

/**
 * Draws dialogs and sheets in the view tree instead of native Modals, because iOS never retries a
 * Modal or a system picker that is presented while another Modal is closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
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
      {/* collapsable keeps the native view when aria-hidden changes, so screens do not remount. */}
      <View collapsable={false} aria-hidden={entries.length > 0} style={styles.screens}>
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
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
