import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { toOffset, type Position } from '../../models/walk/geometry';
import { chooseScaleLengthM } from '../../models/walk/viewport';
import type { RouteDrawing } from '../../native/routeMap';
import { useTheme } from '../../themes/ThemeProvider';

interface Size {
  width: number;
  height: number;
}

const gridSpacing = 42;
/** Keeps the route clear of the edges, the signal label and the scale bar. */
const margin = { x: 32, y: 52 };
const maxScaleBarWidth = 90;

function describeGrid({ width, height }: Size): string {
  const listOffsets = (length: number) =>
    Array.from(
      { length: Math.floor(length / gridSpacing) },
      (_, index) => (index + 1) * gridSpacing,
    );
  return [
    ...listOffsets(width).map(x => `M${x} 0V${height}`),
    ...listOffsets(height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

/** Draws a route to scale, north up, on a blank grid. It needs no key and no connection. */
export function SvgRouteMap({ drawing }: { drawing?: RouteDrawing }) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const hasRoom = size.width > 2 * margin.x && size.height > 2 * margin.y;
  return (
    <View
      className="absolute inset-0 bg-primaryContainer"
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height}>
        <Path d={describeGrid(size)} stroke={colors.surface} strokeOpacity={0.55} />
      </Svg>
      {drawing && hasRoom && <RouteLayer drawing={drawing} size={size} />}
    </View>
  );
}

function RouteLayer({ drawing, size }: { drawing: RouteDrawing; size: Size }) {
  const { colors } = useTheme();
  const { viewport, segments, gaps, boundary, start, end } = drawing;
  const pointsPerM = Math.min(
    (size.width - 2 * margin.x) / viewport.widthM,
    (size.height - 2 * margin.y) / viewport.heightM,
  );
  const scaleLengthM = chooseScaleLengthM(maxScaleBarWidth / pointsPerM);

  function project(position: Position) {
    const { x, y } = toOffset(viewport.center, position);
    return { cx: size.width / 2 + x * pointsPerM, cy: size.height / 2 - y * pointsPerM };
  }
  const describeLines = (lines: Position[][]) =>
    lines
      .map(
        line =>
          `M${line
            .map(project)
            .map(({ cx, cy }) => `${cx.toFixed(1)} ${cy.toFixed(1)}`)
            .join('L')}`,
      )
      .join('');
  const stroke = {
    stroke: colors.primary,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View className="absolute inset-0">
      <Svg width={size.width} height={size.height}>
        {boundary && (
          <Path
            d={`${describeLines([boundary])}Z`}
            {...stroke}
            strokeOpacity={0.5}
            strokeWidth={2}
            fill={colors.surface}
            fillOpacity={0.7}
          />
        )}
        <Path
          d={describeLines(gaps)}
          {...stroke}
          strokeWidth={3}
          strokeDasharray="1 8"
          fill="none"
        />
        <Path d={describeLines(segments)} {...stroke} strokeWidth={5} fill="none" />
        {start && (
          <Circle
            {...project(start)}
            r={7}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={4}
          />
        )}
        {end && <Circle {...project(end)} r={21} fill={colors.primary} fillOpacity={0.18} />}
        {end && (
          <Circle
            {...project(end)}
            r={10}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={3.5}
          />
        )}
      </Svg>
      <View className="absolute bottom-3 right-4 items-end">
        <AppText variant="micro" tone="textMuted">
          {scaleLengthM < 1000 ? `${scaleLengthM} m` : `${scaleLengthM / 1000} km`}
        </AppText>
        <View
          className="h-1.5 border-x-2 border-b-2 border-textMuted"
          style={{ width: scaleLengthM * pointsPerM }}
        />
      </View>
    </View>
  );
}
