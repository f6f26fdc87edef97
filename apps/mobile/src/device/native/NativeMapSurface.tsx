import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import MapView, {
  Circle,
  type LatLng,
  LocalTile,
  type MapPressEvent,
  Marker,
  type Region,
  UrlTile,
} from 'react-native-maps';

import type { MapCamera, MapSize, MapSurfaceProps } from '@/device/mapSurface';
import type { Coordinates } from '@/lib/geo';
import {
  getCameraForBounds,
  getVisibleBounds,
  getWorldSize,
  projectPosition,
  TILE_SIZE,
} from '@/lib/mercator';
import { durations } from '@/theme/metrics';

const TILE_PIXEL_SIZE = TILE_SIZE * 2;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const TOLERANCE_POINTS = 2;
const TOLERANCE_ZOOM = 0.05;

/** MapKit on iOS and Google Maps on Android, with the bundled tiles in place of their content. */
export function NativeMapSurface({
  camera,
  size,
  minZoom,
  maxZoom,
  colorScheme,
  tilePack,
  markers,
  circles,
  isInteractive,
  onCameraChange,
  onPress,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  const displayedCameraRef = useRef(camera);

  useEffect(() => {
    if (!areCamerasClose(camera, displayedCameraRef.current)) {
      displayedCameraRef.current = camera;
      mapRef.current?.animateToRegion(convertToRegion(camera, size), durations.slow);
    }
  }, [camera, size]);

  // This event also follows animations, and MapKit does not report whether a gesture caused it.
  function handleRegionChangeComplete(region: Region) {
    const nextCamera = convertToCamera(region, size);
    if (isInteractive && !areCamerasClose(nextCamera, displayedCameraRef.current)) {
      displayedCameraRef.current = nextCamera;
      onCameraChange(nextCamera);
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
    }
  }

  // LocalTile cannot enlarge tiles beyond the pack's last zoom level.
  const canOverzoom = Platform.OS === 'ios' || !tilePack;

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(camera, size)}
      mapType="none"
      userInterfaceStyle={colorScheme}
      minZoomLevel={minZoom}
      maxZoomLevel={canOverzoom ? maxZoom : Math.min(maxZoom, tilePack.maxZoom)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={handlePress}
    >
      {/* A path with no placeholders repeats one image, which hides the platform's own map. */}
      {renderTileOverlay(`background/${colorScheme}.png`, -2)}
      {tilePack &&
        renderTileOverlay(
          `${tilePack.cityId}/${colorScheme}/{z}/{x}/{y}.png`,
          -1,
          tilePack.maxZoom,
        )}
      {circles.map((circle) => (
        <Circle
          key={circle.radiusKm}
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor ?? 'transparent'}
        />
      ))}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker.position)}
          anchor={MARKER_ANCHOR}
          zIndex={index}
          accessibilityLabel={marker.action?.accessibilityLabel}
          onPress={marker.action?.onPress}
          stopPropagation
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}

/** Keyed by path, because Android reads an overlay's options only when it creates the overlay. */
function renderTileOverlay(path: string, zIndex: number, maxNativeZoom?: number) {
  if (Platform.OS === 'android') {
    return (
      <LocalTile
        key={path}
        pathTemplate={`tiles/${path}`}
        tileSize={TILE_PIXEL_SIZE}
        zIndex={zIndex}
        useAssets
      />
    );
  }
  return (
    <UrlTile
      key={path}
      urlTemplate={`file://${encodeURI(ReactNativeBlobUtil.fs.dirs.MainBundleDir)}/tiles/${path}`}
      tileSize={TILE_PIXEL_SIZE}
      maximumNativeZ={maxNativeZoom}
      shouldReplaceMapContent={maxNativeZoom === undefined}
    />
  );
}

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(camera: MapCamera, size: MapSize): Region {
  const { west, south, east, north } = getVisibleBounds(camera, size);
  return {
    ...convertToLatLng(camera.center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToCamera(region: Region, size: MapSize): MapCamera {
  const bounds = {
    west: region.longitude - region.longitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
  return {
    center: { lat: region.latitude, lng: region.longitude },
    zoom: getCameraForBounds(bounds, size).zoom,
  };
}

function areCamerasClose(first: MapCamera, second: MapCamera): boolean {
  const firstCenter = projectPosition(first.center);
  const secondCenter = projectPosition(second.center);
  const distance = Math.hypot(firstCenter.x - secondCenter.x, firstCenter.y - secondCenter.y);
  return (
    distance * getWorldSize(first.zoom) < TOLERANCE_POINTS &&
    Math.abs(first.zoom - second.zoom) < TOLERANCE_ZOOM
  );
}
