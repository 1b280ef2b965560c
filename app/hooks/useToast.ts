import { createContext, useEffect } from 'react';
import { useRequiredContext } from './appContext';

export interface ToastOptions {
  undo?: () => Promise<unknown>;
  /** A button for a next step. */
  action?: { label: string; run: () => unknown };
}

export interface ToastControls {
  /** A toast with a button stays longer. */
  showToast: (message: string, options?: ToastOptions) => void;
  /** Shows the user's message for `error`, or else `defaultMessage`. A cancellation shows nothing. */
  showError: (error: unknown, defaultMessage?: string) => void;
  /** Removes the toast that shows `error`, unless another has replaced it. */
  dismissError: (error: unknown) => void;
  /** With `keepsUndo`, a toast that offers Undo stays. */
  dismissToast: (options?: { keepsUndo: boolean }) => void;
  /** See useToastClearance. */
  setClearance: (height: number) => void;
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
