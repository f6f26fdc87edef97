import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';
import { durations, radii, spacing } from '@/theme/metrics';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { useAndroidBackHandler } from './useAndroidBackHandler';

const ANIMATION_CONFIG = { duration: durations.slow, easing: Easing.out(Easing.cubic) };
const FULL_SNAP_POINTS = ['100%'];
const HANDLE_HEIGHT = 31;

// Only a vertical drag moves the sheet, which leaves horizontal ones to sliders and chip rows.
const DRAG_THRESHOLD: [number, number] = [-8, 8];

export interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SheetPanel({ isOpen, onClose, ...contentProps }: SheetPanelProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const maxHeight = useWindowDimensions().height - topInset;
  const sheetRef = useRef<BottomSheet>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const isFull = contentProps.size === 'full';

  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  useAndroidBackHandler(isOpen, onClose);

  // Also runs after a drag, so the sheet returns if its owner keeps it open to ask a question.
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen, dragCloseCount]);

  const handleDragClose = () => {
    if (isOpen) {
      onClose();
      setDragCloseCount((count) => count + 1);
    }
  };

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={contentProps.title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        topInset={topInset}
        snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFull}
        maxDynamicContentSize={maxHeight}
        enablePanDownToClose
        enableContentPanningGesture={!isFull}
        activeOffsetY={DRAG_THRESHOLD}
        keyboardBlurBehavior="restore"
        onClose={handleDragClose}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <SheetContent
          {...contentProps}
          availableHeight={maxHeight - HANDLE_HEIGHT}
          isFrozen={!isOpen}
        />
      </BottomSheet>
    </View>
  );
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  handleBar: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.outline },
}));
