import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/api/showErrorToast';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';
import { KIND_LABELS } from '@/features/books/labels';
import { formatCount } from '@/lib/text';

import { saveScanBatch } from './saveScanBatch';
import type { ScanBatchStore } from './scanBatchStore';
import type { ScanStatus } from './scanStatus';

interface SaveBatchButtonProps {
  store: ScanBatchStore;
  statuses: readonly ScanStatus[];
}

export function SaveBatchButton({ store, statuses }: SaveBatchButtonProps) {
  const navigation = useNavigation();
  const readyCount = statuses.filter((status) => status === 'ready').length;
  const isAllInLibrary = statuses.length > 0 && statuses.every((status) => status === 'inLibrary');

  const saveMutation = useMutation({
    mutationFn: () => saveScanBatch(store),
    onSuccess(savedCount) {
      const { kind, scans } = store.getState();
      if (savedCount > 0) {
        showToast(`Added ${formatCount(savedCount, 'book')} to ${KIND_LABELS[kind]}`);
      }
      if (scans.length === 0) {
        navigation.navigate('Tabs', { screen: 'Library', params: { kind } }, { pop: true });
      }
    },
    onError: showErrorToast,
  });

  const addLabel = readyCount === 0 ? 'Add books' : `Add ${formatCount(readyCount, 'book')}`;

  return (
    <Button
      label={isAllInLibrary ? 'Done' : addLabel}
      isDisabled={readyCount === 0 && !isAllInLibrary}
      isBusy={saveMutation.isPending}
      onPress={() => saveMutation.mutate()}
    />
  );
}
