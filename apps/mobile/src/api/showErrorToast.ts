import { showToast } from '@/components/toast';

import { getErrorText } from './errorText';

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), { tone: 'danger' });
}
