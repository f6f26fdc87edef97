import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { durations } from '@/theme/metrics';

import { registerOpenSheet } from './openSheetStore';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Mounts its panel above the navigator while it is open, and until it has slid out of view. */
export function Sheet(props: SheetPanelProps) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  // The portal host renders its nodes without keys, so one sheet could inherit another's state.
  const sheetId = useId();
  // Each opening has its own panel: a reused one would report the end of its previous closing.
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(props.isOpen);
  const isClosing = isMounted && !props.isOpen;

  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  useEffect(() => (props.isOpen ? registerOpenSheet() : undefined), [props.isOpen]);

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
      <SheetPanel key={`${sheetId}:${openCount}`} {...props} />
    </Portal>
  ) : null;
}
