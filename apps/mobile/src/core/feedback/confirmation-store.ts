import { createStore, type StoreApi } from 'zustand/vanilla';

interface ConfirmationRequest {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
}

export interface ConfirmationStore {
  readonly request: ConfirmationRequest | null;
  readonly requestConfirmation: (request: ConfirmationRequest) => void;
  readonly dismissRequest: () => void;
}

export function createConfirmationStore(): StoreApi<ConfirmationStore> {
  return createStore<ConfirmationStore>()((set) => ({
    request: null,
    requestConfirmation: (request) => set({ request }),
    dismissRequest: () => set({ request: null }),
  }));
}
