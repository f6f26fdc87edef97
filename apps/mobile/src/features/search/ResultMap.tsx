import { memo, useMemo, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { getErrorText } from '@/api/errorText';
import type { MapCell } from '@/api/generated';
import { useCurrentUser } from '@/api/hooks/me';
import { useSearchMap } from '@/api/hooks/search';
import { Banner } from '@/components/Banner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useBottomPadding } from '@/components/useBottomPadding';
import { ClusterMap } from '@/features/map/ClusterMap';
import { type Coordinates, isSamePosition } from '@/lib/geo';
import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { CellResultsCard } from './CellResultsCard';
import { EmptyMapCard } from './EmptyMapCard';
import { buildSearchCriteria, type SearchViewProps } from './searchFilters';

const NO_CELLS: MapCell[] = [];

interface ResultMapProps extends SearchViewProps {
  /** The height of the controls that cover the top of the map. */
  topInset: number;
}

export const ResultMap = memo(function ResultMap({ topInset, ...search }: ResultMapProps) {
  const { text, filters } = search;
  const ownPosition = useCurrentUser().position;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const bottomClearance = useBottomPadding();
  const criteria = buildSearchCriteria(text, filters);
  const mapQuery = useSearchMap(criteria);
  const [selectedPositions, setSelectedPositions] = useState<Coordinates[]>([]);
  const [overlayHeight, setOverlayHeight] = useState(0);

  const center = filters.city ?? ownPosition;
  const cells = (isOnline && mapQuery.data?.cells) || NO_CELLS;
  // Derived from the current cells, so that the selection follows a change of filters.
  const selectedCells = useMemo(
    () => cells.filter((cell) => selectedPositions.some((point) => isSamePosition(point, cell))),
    [cells, selectedPositions],
  );

  const selectPositions = (positions: Coordinates[]) => {
    Keyboard.dismiss();
    setSelectedPositions(positions);
  };

  return (
    <View style={styles.container}>
      {center && (
        <ClusterMap
          center={center}
          radiusKm={filters.radiusKm}
          points={cells}
          selectedPoints={selectedCells}
          onSelect={selectPositions}
          insets={{ top: topInset, bottom: bottomClearance + overlayHeight }}
        />
      )}
      {isOnline && mapQuery.isLoading && (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.accentText}
          style={[styles.spinner, { top: topInset + spacing.lg }]}
        />
      )}
      <View
        style={[styles.overlay, { bottom: bottomClearance }]}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        <OfflineBanner message="The map shows books when you're connected again." />
        {isOnline && mapQuery.isError && (
          <Banner
            tone="danger"
            message={getErrorText(mapQuery.error)}
            action={{ label: 'Retry', onPress: () => void mapQuery.refetch() }}
          />
        )}
        {isOnline && mapQuery.isSuccess && cells.length === 0 && <EmptyMapCard {...search} />}
        {selectedCells.length > 0 && <CellResultsCard criteria={criteria} cells={selectedCells} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  spinner: { position: 'absolute', alignSelf: 'center' },
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.sm },
});
