import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';

import { toPosition, type Position } from '../../models/walk/geometry';
import type { Viewport } from '../../models/walk/viewport';
import { useTheme } from '../../themes/ThemeProvider';
import type { RouteMapProps } from '../routeMap';

const marginFactor = 1.4;
/** How long the camera stays where the resident has moved it. */
const followDelayMs = 20_000;

function toLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

function toRegion({ center, widthM, heightM }: Viewport) {
  const corner = toPosition(center, { x: widthM * marginFactor, y: heightM * marginFactor });
  return {
    ...toLatLng(center),
    longitudeDelta: corner[0] - center[0],
    latitudeDelta: corner[1] - center[1],
  };
}

/** Mount it only in a build that has a Google Maps key: without one, the native view crashes. */
export function GoogleRouteMap({ drawing, onTilesLoaded }: RouteMapProps) {
  const { viewport, segments, gaps, boundary, start, end } = drawing;
  const { colors, scheme } = useTheme();
  const map = useRef<MapView>(null);
  // A camera that moved with every fix could keep the first tiles from finishing.
  const [hasTiles, setHasTiles] = useState(false);
  const lastGestureMs = useRef(-Infinity);

  useEffect(() => {
    if (hasTiles && Date.now() - lastGestureMs.current > followDelayMs) {
      map.current?.animateToRegion(toRegion(viewport));
    }
  }, [hasTiles, viewport]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={toRegion(viewport)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(_, { isGesture }) => {
        if (isGesture) {
          lastGestureMs.current = Date.now();
        }
      }}
      onMapLoaded={() => {
        setHasTiles(true);
        onTilesLoaded();
      }}
    >
      {boundary && (
        <Polygon
          coordinates={boundary.map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={2}
          fillColor={`${colors.primary}22`}
        />
      )}
      {gaps.map((gap, index) => (
        <Polyline
          key={`gap-${index}`}
          coordinates={gap.map(toLatLng)}
          strokeColor={colors.textMuted}
          strokeWidth={2}
        />
      ))}
      {segments.map((segment, index) => (
        <Polyline
          key={`segment-${index}`}
          coordinates={segment.map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={5}
        />
      ))}
      {start && <Marker coordinate={toLatLng(start)} pinColor={colors.success} />}
      {end && <Marker coordinate={toLatLng(end)} pinColor={colors.primary} />}
    </MapView>
  );
}
