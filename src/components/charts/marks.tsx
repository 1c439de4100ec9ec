import Svg, { Circle, G, Polygon, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '../../themes/ThemeProvider';
import type { Plot, Series, SeriesStyle } from './geometry';

interface MarksProps {
  series: Series;
  plot: Plot;
  selectedDay: number;
}

const barWidthRatio = 0.66;
const minBarHeight = 2;

export function Bars({ series, plot, selectedDay }: MarksProps) {
  const { colors } = useTheme();
  const width = plot.dayWidth * barWidthRatio;
  return series.points.map(({ day, value }) => {
    const height = Math.max(plot.bottom - plot.getY(value), minBarHeight);
    return (
      <Rect
        key={day}
        x={plot.getX(day) - width / 2}
        y={plot.bottom - height}
        width={width}
        height={height}
        rx={width / 2}
        fill={day === selectedDay ? colors.primary : colors[series.color]}
      />
    );
  });
}

export function MarkedLine({ series, plot, selectedDay }: MarksProps) {
  const { colors } = useTheme();
  return (
    <G>
      <Polyline
        points={series.points
          .map(({ day, value }) => `${plot.getX(day)},${plot.getY(value)}`)
          .join(' ')}
        fill="none"
        stroke={colors[series.color]}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={series.isDashed ? '3 4' : undefined}
      />
      {series.points.map(({ day, value, isHollow }) => (
        <Marker
          key={day}
          seriesStyle={series}
          x={plot.getX(day)}
          y={plot.getY(value)}
          radius={day === selectedDay ? 5.5 : 3}
          isHollow={isHollow}
        />
      ))}
    </G>
  );
}

interface MarkerProps {
  seriesStyle: SeriesStyle;
  x: number;
  y: number;
  radius: number;
  isHollow?: boolean;
}

function Marker({ seriesStyle, x, y, radius, isHollow = false }: MarkerProps) {
  const { colors } = useTheme();
  const color = colors[seriesStyle.color];
  const paint = { stroke: color, strokeWidth: 1.5, fill: isHollow ? colors.surface : color };
  switch (seriesStyle.marker) {
    case 'circle':
      return <Circle cx={x} cy={y} r={radius} {...paint} />;
    case 'square':
      return (
        <Rect x={x - radius} y={y - radius} width={2 * radius} height={2 * radius} {...paint} />
      );
    case 'diamond':
      return (
        <Polygon
          points={`${x},${y - radius} ${x + radius},${y} ${x},${y + radius} ${x - radius},${y}`}
          {...paint}
        />
      );
  }
}

export function LegendMarker(props: Pick<MarkerProps, 'seriesStyle' | 'isHollow'>) {
  return (
    <Svg width={12} height={12}>
      <Marker x={6} y={6} radius={4.5} {...props} />
    </Svg>
  );
}
