import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { usualDecimals } from '@/logic/numbers/currencies';
import { createFormatter } from '@/logic/numbers/format';
import type { DataKey, UserSettings } from '@/logic/records/data';
import type { Workspace } from './workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('The app was mounted without its services.');
  return workspace;
}

export const useStored = <Key extends DataKey>(key: Key) =>
  useStore(useWorkspace().contents, ({ data }) => data[key]);

export const useSetting = <Key extends keyof UserSettings>(key: Key) =>
  useStore(useWorkspace().contents, ({ data }) => data.settings[key]);

export const useUnreadable = () => useStore(useWorkspace().contents, ({ unreadable }) => unreadable);

export function useIsPro(): boolean {
  const proUnlocked = useSetting('proUnlocked');
  return useStore(useWorkspace().purchases.store, ({ owned }) => owned) ?? proUnlocked;
}

/** The decimals setting belongs to the chosen currency; any other shows its usual decimals. */
export function useFormatterFor() {
  const { notation } = useWorkspace();
  const currency = useSetting('currency');
  const decimals = useSetting('decimals');
  return useMemo(() => {
    const own = createFormatter(notation, currency, decimals);
    return (code?: string) =>
      !code || code === currency ? own : createFormatter(notation, code, usualDecimals(code));
  }, [notation, currency, decimals]);
}

export function useFormatter(currency?: string) {
  const formatFor = useFormatterFor();
  return useMemo(() => formatFor(currency), [formatFor, currency]);
}
