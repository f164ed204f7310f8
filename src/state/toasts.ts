import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  detail?: string;
  isError?: boolean;
  undo?: () => void;
}

export type Toasts = ReturnType<typeof createToasts>;

export function createToasts() {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    show: (toast: Toast) => store.setState({ toast }),
    fail: (message: string, detail?: string) => store.setState({ toast: { message, detail, isError: true } }),
    dismiss: () => store.setState({ toast: null }),
  };
}
