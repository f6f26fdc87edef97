import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { BookDetailsSheet } from '@/features/books/BookDetailsSheet';
import { ConditionField } from '@/features/library/form/ConditionField';
import { useLibrary } from '@/features/library/useLibrary';

import { removeScan, type Scan, type ScanBatchStore, updateScan } from './scanBatchStore';
import { getScanStatus } from './scanStatus';

interface ScanSheetProps {
  store: ScanBatchStore;
  /** The scan to edit, or null while the sheet is closed. */
  isbn: string | null;
  onClose: () => void;
}

export function ScanSheet({ store, isbn, onClose }: ScanSheetProps) {
  const { kind, condition, scans } = useStore(store);
  const libraryItems = useLibrary();
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const scan = scans.find((candidate) => candidate.isbn === isbn);
  const status = scan && getScanStatus(scan, kind, libraryItems);

  function changeScan(changes: Partial<Scan>) {
    if (scan) {
      updateScan(store, scan.isbn, changes);
    }
  }

  function closeSheets() {
    setIsEditingDetails(false);
    onClose();
  }

  function retryLookup() {
    changeScan({ isLookupPending: true });
    closeSheets();
  }

  return (
    <>
      <Sheet
        isOpen={scan !== undefined && !isEditingDetails}
        onClose={closeSheets}
        title={scan?.book?.title ?? `ISBN ${isbn ?? ''}`}
        footer={<Button label="Done" variant="secondary" onPress={closeSheets} />}
      >
        {status === 'ready' && kind === 'offered' && (
          <ConditionField
            value={scan?.condition ?? condition}
            onChange={(value) => changeScan({ condition: value })}
          />
        )}
        {scan && (
          <ListGroup>
            <ListRow
              title={scan.book ? 'Edit details' : 'Enter details'}
              icon={Pencil}
              onPress={() => setIsEditingDetails(true)}
            />
            {status === 'notFound' && (
              <ListRow
                title="Look it up again"
                icon={RefreshCw}
                trailing={null}
                onPress={retryLookup}
              />
            )}
            {status === 'inLibrary' && kind === 'offered' && (
              <ListRow
                title="Add as another copy"
                icon={CopyPlus}
                trailing={null}
                onPress={() => changeScan({ isAdditionalCopy: true })}
              />
            )}
            <ListRow
              title="Remove from the list"
              icon={Trash}
              isDestructive
              trailing={null}
              onPress={() => {
                removeScan(store, scan.isbn);
                closeSheets();
              }}
            />
          </ListGroup>
        )}
      </Sheet>
      <BookDetailsSheet
        isOpen={isEditingDetails}
        onClose={closeSheets}
        book={scan?.book ?? undefined}
        isbn13={scan?.isbn}
        onSubmit={(book) => changeScan({ book, isLookupPending: false })}
      />
    </>
  );
}
