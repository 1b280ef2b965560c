import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './appContext';

/**
 * Shows a Dialog or Sheet above every screen, and resolves with the value passed to `close`.
 * `render` is called once, so the overlay's component keeps its own state and runs its own queries.
 */
export type OpenOverlay = <Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const OverlayContext = createContext<OpenOverlay | null>(null);

export function useOverlay(): OpenOverlay {
  return useRequiredContext(OverlayContext);
}
