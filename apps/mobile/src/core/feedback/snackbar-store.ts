import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarStore {
  readonly message: string | null;
  readonly showMessage: (message: string) => void;
  readonly dismissMessage: () => void;
}

export function createSnackbarStore(): StoreApi<SnackbarStore> {
  return createStore<SnackbarStore>()((set) => ({
    message: null,
    showMessage: (message) => set({ message }),
    dismissMessage: () => set({ message: null }),
  }));
}
