import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Resolves to false when the user cancels, dismisses the sheet, or another request replaces it. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}
