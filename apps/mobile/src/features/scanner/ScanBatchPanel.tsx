import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBottomBarOffset } from '@/components/useBottomPadding';
import { useCompactWindow } from '@/components/useCompactWindow';
import { CONDITION_LABELS, KIND_LABELS } from '@/features/books/labels';
import { useLibrary } from '@/features/library/useLibrary';
import { formatCount, joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import { SaveBatchButton } from './SaveBatchButton';
import type { ScanBatchStore } from './scanBatchStore';
import { ScanRow } from './ScanRow';
import { getScanStatus } from './scanStatus';

// FlashList would otherwise keep the old first row in place and insert a new scan out of view.
const SCROLL_ANCHORING = { disabled: true };

interface ScanBatchPanelProps {
  store: ScanBatchStore;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onOpenSettings: () => void;
  onOpenScan: (isbn: string) => void;
}

export function ScanBatchPanel({
  store,
  isExpanded,
  onExpandedChange,
  onOpenSettings,
  onOpenScan,
}: ScanBatchPanelProps) {
  const styles = useStyles();
  const paddingBottom = useBottomBarOffset();
  const { kind, condition, scans } = useStore(store);
  const libraryItems = useLibrary();
  const rows = useMemo(
    () => scans.map((scan) => ({ scan, status: getScanStatus(scan, kind, libraryItems) })),
    [scans, kind, libraryItems],
  );
  const listRef = useRef<FlashListRef<(typeof rows)[number]>>(null);
  const { isNarrow } = useCompactWindow();
  const newestIsbn = scans[0]?.isbn;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestIsbn]);

  const title =
    scans.length === 0 ? 'No books yet' : `${formatCount(scans.length, 'book')} scanned`;

  return (
    <View
      style={[styles.panel, isExpanded ? styles.expanded : styles.collapsed, { paddingBottom }]}
    >
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.title}
        >
          <Text
            variant={isNarrow ? 'control' : 'subheading'}
            maxFontSizeMultiplier={1.3}
            style={styles.titleText}
          >
            {title}
          </Text>
          <Icon icon={isExpanded ? ChevronDown : ChevronUp} size={18} color="textSecondary" />
        </Touchable>
        <Chip
          label={joinDetails([
            KIND_LABELS[kind],
            kind === 'offered' ? CONDITION_LABELS[condition] : null,
          ])}
          trailingIcon={ChevronDown}
          onPress={onOpenSettings}
        />
      </View>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={({ scan }) => scan.isbn}
          renderItem={({ item }) => (
            <ScanRow
              {...item}
              conditionOverride={kind === 'offered' ? item.scan.condition : undefined}
              onPress={onOpenScan}
            />
          )}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <OfflineBanner message="Keep scanning. Your list is saved on this phone." />
          }
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.emptyText}>
              Scan one book after another, then add them all at once.
            </Text>
          }
        />
      </View>
      <SaveBatchButton store={store} statuses={rows.map(({ status }) => status)} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  collapsed: { height: '44%' },
  expanded: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
  list: { flex: 1 },
  emptyText: { padding: spacing.xl },
}));
