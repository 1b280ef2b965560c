import { createContext } from 'react';
import { useRequiredContext } from './appContext';

export interface ToastControls {
  /** With `undo`, the toast has an Undo button and stays longer. */
  showToast: (message: string, options?: { undo?: () => Promise<unknown> }) => void;
  /** Shows the user's message for `error`, or else `defaultMessage`. A cancellation shows nothing. */
  showError: (error: unknown, defaultMessage?: string) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext);
}
