import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useState } from 'react';

import { useCurrentUserId } from '@/auth/sessionStore';
import { Banner } from '@/components/Banner';
import { formatCount } from '@/lib/text';

import { countStoredScans } from './scanBatchStore';

/** Renders nothing unless the scanner was closed with scans in its batch. */
export function UnsavedScansBanner() {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const [scanCount, setScanCount] = useState(0);

  useFocusEffect(useCallback(() => void countStoredScans(userId).then(setScanCount), [userId]));

  if (scanCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={ScanBarcode}
      message={`${formatCount(scanCount, 'scan')} not added yet.`}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('Scanner', { purpose: 'add', mode: 'batch' }),
      }}
    />
  );
}
