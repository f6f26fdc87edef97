import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { VibrationPattern } from '@/device/deviceServices';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { ColorName } from '@/theme/colors';

const FEEDBACK_DURATION_MS = 3_000;

export interface ScanFeedback {
  text: string;
  color: ColorName;
  vibration?: VibrationPattern;
}

const FEEDBACK = {
  accepted: { text: 'Got it. Show the next barcode.', color: 'success', vibration: 'success' },
  repeated: { text: 'You already scanned this one.', color: 'white' },
  notIsbn: {
    text: 'Not a book barcode. Look for one that starts with 978 or 979.',
    color: 'warning',
  },
  notFound: {
    text: 'Not found. Keep the book at hand to enter its details.',
    color: 'warning',
    vibration: 'warning',
  },
  cameraError: { text: 'The camera had a problem. You can type the ISBN.', color: 'warning' },
} satisfies Record<string, ScanFeedback>;

interface ScanFeedbackState {
  feedback: ScanFeedback | null;
  showFeedback: (name: keyof typeof FEEDBACK) => void;
}

export function useScanFeedback(): ScanFeedbackState {
  const { vibrate } = useDeviceServices();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  useEffect(() => {
    if (feedback === null) {
      return undefined;
    }
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  function showFeedback(name: keyof typeof FEEDBACK): void {
    // The copy restarts the timer when the same feedback repeats.
    const nextFeedback: ScanFeedback = { ...FEEDBACK[name] };
    setFeedback(nextFeedback);
    AccessibilityInfo.announceForAccessibility(nextFeedback.text);
    if (nextFeedback.vibration) {
      vibrate(nextFeedback.vibration);
    }
  }

  return { feedback, showFeedback };
}
