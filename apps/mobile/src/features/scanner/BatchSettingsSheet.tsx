import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { KIND_OPTIONS } from '@/features/books/labels';
import { ConditionField } from '@/features/library/form/ConditionField';

import type { ScanBatchStore } from './scanBatchStore';

interface BatchSettingsSheetProps {
  store: ScanBatchStore;
  isOpen: boolean;
  onClose: () => void;
}

export function BatchSettingsSheet({ store, isOpen, onClose }: BatchSettingsSheetProps) {
  const batch = useStore(store);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add these books to"
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SegmentedControl
        label="Shelf"
        role="radio"
        options={KIND_OPTIONS}
        value={batch.kind}
        onChange={(kind) => store.setState({ kind })}
      />
      {batch.kind === 'offered' && (
        <ConditionField
          value={batch.condition}
          onChange={(condition) => store.setState({ condition })}
        />
      )}
    </Sheet>
  );
}
