import { Portal } from '@gorhom/portal';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { durations } from '@/theme/metrics';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Mounts its panel above the navigator while it is open, and until it has slid out of view. */
export function Sheet(props: SheetPanelProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  const isClosing = isMounted && !props.isOpen;

  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }

  // A keyboard would cover the opening sheet, and outlive the closing one.
  useEffect(() => {
    if (!props.isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [props.isOpen]);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), durations.slow);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return isMounted ? (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  ) : null;
}
