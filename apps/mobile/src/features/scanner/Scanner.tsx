import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';

import { Sheet } from '@/components/Sheet';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { parseIsbn } from '@/features/books/isbn';
import { useIsForeground } from '@/lib/useIsForeground';
import { createStyles } from '@/theme/createStyles';

import { BatchSettingsSheet } from './BatchSettingsSheet';
import { CameraNotice } from './CameraNotice';
import { IsbnForm } from './IsbnForm';
import { ManualEntry } from './ManualEntry';
import { ScanBatchPanel } from './ScanBatchPanel';
import { addScan, type ScanBatchStore } from './scanBatchStore';
import { type ScanMode, ScannerHeader } from './ScannerHeader';
import { ScanSheet } from './ScanSheet';
import { useBarcodeFilter } from './useBarcodeFilter';
import { useCameraAccess } from './useCameraAccess';
import { useScanFeedback } from './useScanFeedback';
import { useScanLookups } from './useScanLookups';
import { Viewfinder } from './Viewfinder';

type OpenSheet = { name: 'isbn' | 'settings' } | { name: 'scan'; isbn: string } | null;

interface ScannerProps {
  store: ScanBatchStore;
  /** Null when scanning to search, which takes one book and has no modes. */
  initialMode: ScanMode | null;
  onSingleScan: (isbn: string) => void;
}

export function Scanner({ store, initialMode, onSingleScan }: ScannerProps) {
  const styles = useStyles();
  const { BarcodeView } = useDeviceServices().camera;
  const { status, hasTorch, requestPermission } = useCameraAccess();
  const { feedback, showFeedback } = useScanFeedback();
  const isNewBarcode = useBarcodeFilter();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [mode, setMode] = useState(initialMode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isPanelExpanded, setIsPanelExpanded] = useState(false);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const hasScans = useStore(store, ({ scans }) => scans.length > 0);
  const hasPanel = mode === 'batch' && (status === 'granted' || hasScans);
  const isCameraCovered = hasPanel && isPanelExpanded;

  const closeSheet = () => setOpenSheet(null);
  const openScanSheet = useCallback((isbn: string) => setOpenSheet({ name: 'scan', isbn }), []);

  useScanLookups(store, () => mode === 'batch' && showFeedback('notFound'));

  function submitIsbn(isbn: string) {
    closeSheet();
    if (mode === 'batch') {
      showFeedback(addScan(store, isbn) ? 'accepted' : 'repeated');
    } else {
      onSingleScan(isbn);
    }
  }

  function handleBarcode(value: string) {
    if (!isNewBarcode(value)) {
      return;
    }
    const isbn = parseIsbn(value);
    if (isbn === null) {
      showFeedback('notIsbn');
    } else {
      submitIsbn(isbn);
    }
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {status === 'granted' && (
        <BarcodeView
          isActive={isFocused && isForeground && openSheet === null && !isCameraCovered}
          isTorchOn={isTorchOn}
          onBarcode={handleBarcode}
          onError={() => showFeedback('cameraError')}
        />
      )}
      <ScannerHeader
        mode={mode}
        onModeChange={setMode}
        hasTorch={hasTorch}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
      />
      {!isCameraCovered && (
        <View style={styles.body}>
          {status === 'granted' && (
            <Viewfinder feedback={feedback} onTypeIsbn={() => setOpenSheet({ name: 'isbn' })} />
          )}
          {status !== 'granted' && status !== 'loading' && (
            <ManualEntry
              notice={
                <CameraNotice
                  status={status}
                  isCompact={hasPanel}
                  onRequestPermission={requestPermission}
                />
              }
              warning={feedback?.color === 'success' ? undefined : feedback?.text}
              onSubmit={submitIsbn}
            />
          )}
        </View>
      )}
      {hasPanel && (
        <ScanBatchPanel
          store={store}
          isExpanded={isPanelExpanded}
          onExpandedChange={setIsPanelExpanded}
          onOpenSettings={() => setOpenSheet({ name: 'settings' })}
          onOpenScan={openScanSheet}
        />
      )}
      <Sheet isOpen={openSheet?.name === 'isbn'} onClose={closeSheet} title="Type the ISBN">
        <IsbnForm autoFocus onSubmit={submitIsbn} />
      </Sheet>
      <BatchSettingsSheet
        store={store}
        isOpen={openSheet?.name === 'settings'}
        onClose={closeSheet}
      />
      <ScanSheet
        store={store}
        isbn={openSheet?.name === 'scan' ? openSheet.isbn : null}
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, pointerEvents: 'box-none' },
}));
