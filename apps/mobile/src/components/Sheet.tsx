import { Portal } from '@gorhom/portal';
import { useEffect, useState } from 'react';

import { durations } from '@/theme/metrics';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Mounts its panel above the navigator while it is open, and until it has slid out of view. */
export function Sheet(props: SheetPanelProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  const isClosing = isMounted && !props.isOpen;

  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }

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
