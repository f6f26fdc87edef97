import { showToast } from '@/components/toast';

export function showStorageErrorToast(): void {
  showToast("Couldn't save on this phone. Free up some space and try again.", { tone: 'danger' });
}
