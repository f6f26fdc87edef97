import { useDeviceServices } from '@/device/DeviceServicesContext';
import { Scanner } from '@/features/scanner/Scanner';
import { useScanBatchStore } from '@/features/scanner/useScanBatchStore';
import type { RootScreenProps } from '@/navigation/types';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function ScannerScreen({ navigation, route }: RootScreenProps<'Scanner'>) {
  const { purpose, mode, kind } = route.params;
  const { vibrate } = useDeviceServices();
  const store = useScanBatchStore(kind ?? 'offered');

  function openScannedBook(isbn: string) {
    // Frames keep arriving during the transition, possibly with another book's barcode.
    if (!navigation.isFocused()) {
      return;
    }
    vibrate('success');
    if (purpose === 'search') {
      navigation.navigate('Tabs', { screen: 'Search', params: { query: isbn } }, { pop: true });
    } else {
      // Returns to an open Add Book form, or else replaces this screen with a new one.
      navigation.popTo('AddBook', { isbn, kind }, { merge: true });
    }
  }

  if (store === null) {
    return null;
  }
  const defaultMode = store.getState().scans.length > 0 ? 'batch' : 'single';

  return (
    <ThemeProvider scheme="dark">
      <Scanner
        store={store}
        initialMode={purpose === 'add' ? (mode ?? defaultMode) : null}
        onSingleScan={openScannedBook}
      />
    </ThemeProvider>
  );
}
