import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';
import type { DataContext } from '@/data/dataContext';
import type { SettingsState, SettingsStore } from '@/features/settings/settingsStore';
import type { AppServices } from '@/platform/services';

/** What start-up produces and every screen can use. */
export interface AppRuntime {
  services: AppServices;
  data: DataContext;
  settingsStore: SettingsStore;
}

export const AppContext = createContext<AppRuntime | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('Context value is null: the component has no provider');
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(AppContext).services;
}

export function useData(): DataContext {
  return useRequiredContext(AppContext).data;
}

export function useSettings<Value>(selectValue: (state: SettingsState) => Value): Value {
  return useStore(useRequiredContext(AppContext).settingsStore, selectValue);
}
