import { useMemo, useState } from 'react';

import { Text } from '@/components/Text';
import type { MapCamera, MapMarker, MapSize } from '@/device/mapSurface';
import { type Coordinates, isSamePosition } from '@/lib/geo';
import { formatCount, formatNumber } from '@/lib/text';
import { useTheme } from '@/theme/ThemeProvider';

import { BaseMap } from './BaseMap';
import {
  buildClusterIndex,
  centerCamera,
  type Cluster,
  CLUSTER_MAX_ZOOM,
  fitCamera,
  getClusters,
  getRadiusCorners,
  type MapInsets,
  type WeightedPoint,
} from './clusters';
import { MapBubble } from './MapBubble';
import { MapFrame } from './MapFrame';
import { findTilePackAt } from './tilePacks';

interface ClusterMapProps<Point> {
  center: Coordinates;
  radiusKm: number;
  /** `count` is the number of books at a point. */
  points: readonly Point[];
  selectedPoints: readonly Coordinates[];
  /** Receives the points of a cluster that cannot split, or none for a tap on the background. */
  onSelect: (points: Point[]) => void;
  /** Heights that other views cover. */
  insets?: MapInsets;
}

interface UserView {
  areaKey: string;
  camera: MapCamera;
  /** Keeps the camera's center between the insets, which grow when a cluster's card opens. */
  isOnCluster: boolean;
}

export function ClusterMap<Point extends WeightedPoint>(props: ClusterMapProps<Point>) {
  return <MapFrame>{(size) => <MeasuredClusterMap {...props} size={size} />}</MapFrame>;
}

function MeasuredClusterMap<Point extends WeightedPoint>({
  center: { lat, lng },
  radiusKm,
  points,
  selectedPoints,
  onSelect,
  insets: { top, bottom } = { top: 0, bottom: 0 },
  size,
}: ClusterMapProps<Point> & { size: MapSize }) {
  const { scheme } = useTheme();

  // The camera follows the results until the user moves it, and again when the area changes.
  const areaKey = `${lat},${lng},${radiusKm}`;
  const [userView, setUserView] = useState<UserView>();
  const camera = useMemo(() => {
    const insets = { top, bottom };
    if (userView?.areaKey !== areaKey) {
      const positions = points.length > 0 ? points : getRadiusCorners({ lat, lng }, radiusKm);
      return fitCamera(positions, size, insets);
    }
    const { center, zoom } = userView.camera;
    return userView.isOnCluster ? centerCamera(center, zoom, insets) : userView.camera;
  }, [userView, areaKey, points, lat, lng, radiusKm, size, top, bottom]);

  const index = useMemo(() => buildClusterIndex(points), [points]);
  const clusters = useMemo(() => getClusters(index, camera, size), [index, camera, size]);

  function moveCamera(nextCamera: MapCamera) {
    setUserView({ areaKey, camera: nextCamera, isOnCluster: false });
  }

  function openCluster(cluster: Cluster<Point>) {
    const zoom = cluster.expansionZoom ?? camera.zoom;
    setUserView({ areaKey, camera: { center: cluster.position, zoom }, isOnCluster: true });
    onSelect(cluster.expansionZoom === undefined ? cluster.points : []);
  }

  function buildMarker(cluster: Cluster<Point>): MapMarker {
    const { position, count } = cluster;
    const isSelected = selectedPoints.some((selectedPoint) =>
      cluster.points.some((point) => isSamePosition(point, selectedPoint)),
    );
    const actionText = cluster.expansionZoom === undefined ? 'here' : 'in this area';
    return {
      id: `cluster:${position.lat},${position.lng}:${count}:${isSelected}:${scheme}`,
      position,
      view: (
        <MapBubble isSelected={isSelected}>
          <Text
            variant="rowTitle"
            color={isSelected ? 'page' : 'onAccent'}
            maxFontSizeMultiplier={1.3}
            selectable={false}
          >
            {formatNumber(count)}
          </Text>
        </MapBubble>
      ),
      action: {
        accessibilityLabel: `${formatCount(count, 'book')} ${actionText}`,
        onPress: () => openCluster(cluster),
      },
    };
  }

  return (
    <BaseMap
      camera={camera}
      size={size}
      maxZoom={CLUSTER_MAX_ZOOM}
      ringCenter={findTilePackAt({ lat, lng }) ? undefined : { lat, lng }}
      markers={clusters.map(buildMarker)}
      bottomInset={bottom}
      onCameraChange={moveCamera}
      onPress={() => onSelect([])}
    />
  );
}
