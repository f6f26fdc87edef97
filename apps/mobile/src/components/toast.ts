import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(
  message: string,
  { tone = 'success', action }: Partial<Omit<Toast, 'message'>> = {},
): void {
  useToastStore.setState({ toast: { message, tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
