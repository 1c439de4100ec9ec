import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useDeviceFlag, useNativeViews } from '../../hooks/services';
import type { Position } from '../../models/walk/geometry';
import { splitRoute, thinRoute, type RoutePoint } from '../../models/walk/route';
import { fitViewport } from '../../models/walk/viewport';
import type { RouteDrawing } from '../../native/routeMap';
import { SvgRouteMap } from './SvgRouteMap';

interface WalkMapProps {
  route?: RoutePoint[];
  boundary?: Position[];
  /** Without it, the end of the route is marked. */
  position?: Position;
  /** Shown when there is nothing to draw. */
  emptyMessage?: string;
}

const maxDrawnPointCount = 800;
const noRoute: RoutePoint[] = [];

function useRouteDrawing({
  route = noRoute,
  boundary,
  position,
}: WalkMapProps): RouteDrawing | undefined {
  const lines = useMemo(() => splitRoute(thinRoute(route, maxDrawnPointCount)), [route]);
  return useMemo(() => {
    const end = position ?? route[route.length - 1]?.position;
    const positions = [...lines.segments.flat(), ...(boundary ?? []), ...(end ? [end] : [])];
    const viewport = fitViewport(positions);
    return viewport && { ...lines, viewport, boundary, start: route[0]?.position, end };
  }, [lines, route, boundary, position]);
}

/** The SVG view covers the tile map until that has tiles. children go in the top corner. */
export function WalkMap({ children, ...props }: PropsWithChildren<WalkMapProps>) {
  const { t } = useTranslation('walks');
  const { RouteMap } = useNativeViews();
  const isOnline = useDeviceFlag('isOnline');
  const [hasTiles, setHasTiles] = useState(false);
  const drawing = useRouteDrawing(props);

  return (
    <View className="min-h-56 grow overflow-hidden rounded-card">
      <View accessible role="img" aria-label={t('map.label')} className="absolute inset-0">
        {RouteMap && drawing && (
          <RouteMap drawing={drawing} onTilesLoaded={() => setHasTiles(true)} />
        )}
        {!(drawing && hasTiles && isOnline) && <SvgRouteMap drawing={drawing} />}
      </View>
      <View pointerEvents="none" className="grow items-start p-3">
        {children}
        {!drawing && props.emptyMessage !== undefined && (
          <AppText tone="textMuted" className="my-auto self-center p-6 text-center">
            {props.emptyMessage}
          </AppText>
        )}
      </View>
    </View>
  );
}
