import { createContext, useContext } from 'react';
import type { AppContext } from '../stores/appContext';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const app = useContext(AppReactContext);
  if (!app) throw new Error('useAppContext must be called below an AppReactContext provider');
  return app;
}
