import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useLayoutEffect, useSyncExternalStore } from 'react';
import { useRequiredContext } from './appContext';

export interface ToastOptions {
  undo?: () => Promise<unknown>;
  /** A button for a next step. */
  action?: { label: string; run: () => unknown };
}

export interface ToastControls {
  /** A toast with a button stays longer. */
  showToast: (message: string, options?: ToastOptions) => void;
  /** Shows the user's message for `error`. A cancellation shows nothing. */
  showError: (error: unknown) => void;
  /** As `showError`, for a failed load. See useDeferredLoadErrors. */
  showLoadError: (error: unknown) => void;
  /** Removes the toast that shows `error`, unless another has replaced it. */
  dismissError: (error: unknown) => void;
  /** With `keepsUndo`, a toast that offers Undo stays. */
  dismissToast: (options?: { keepsUndo: boolean }) => void;
  /** See useToastClearance. */
  setClearance: (height: number) => void;
  /** See useDeferredLoadErrors. */
  setErrorStateCount: (update: (count: number) => number) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext);
}

/** Keeps toasts above controls that take up `height` points at the bottom of the screen. */
export function useToastClearance(height: number): void {
  const { setClearance } = useToast();
  useEffect(() => {
    if (height === 0) return;
    setClearance(height);
    return () => setClearance(0);
  }, [height, setClearance]);
}

/**
 * Defers the toast of a failed load while the calling error state is on the focused screen, where
 * the toast would repeat its message and could cover its Retry button.
 */
export function useDeferredLoadErrors(): void {
  // Both contexts are absent for an error state that replaces the whole app.
  const controls = use(ToastContext);
  const navigation = use(NavigationContext);
  const isFocused = useSyncExternalStore(
    (onChange) => {
      const removers = (['focus', 'blur'] as const).map((type) =>
        navigation?.addListener(type, onChange),
      );
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    () => navigation?.isFocused() !== false,
  );
  useLayoutEffect(() => {
    if (!isFocused) return;
    controls?.setErrorStateCount((count) => count + 1);
    return () => controls?.setErrorStateCount((count) => count - 1);
  }, [controls, isFocused]);
}
