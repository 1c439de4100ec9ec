import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { maxStepPointsPerDay, stepsPerPoint } from '../../models/points';
import { useTheme } from '../../themes/ThemeProvider';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const size = 212;
const strokeWidth = 15;
const radius = (size - strokeWidth) / 2;
const segmentAngle = (2 * Math.PI) / maxStepPointsPerDay;
const gapAngle = 0.23;
const segmentLength = (segmentAngle - gapAngle) * radius;
const fillDurationMs = 900;

function describePoint(angle: number): string {
  return `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
}

const segmentPaths = Array.from({ length: maxStepPointsPerDay }, (_, index) => {
  const start = describePoint(index * segmentAngle + gapAngle / 2);
  const end = describePoint((index + 1) * segmentAngle - gapAngle / 2);
  return `M ${start} A ${radius} ${radius} 0 0 1 ${end}`;
});

/** A ring with one segment per step point, around children. */
export function StepRing({ steps, children }: PropsWithChildren<{ steps: number }>) {
  const filledSegments = useSharedValue(0);
  useEffect(() => {
    filledSegments.set(
      withTiming(Math.min(steps / stepsPerPoint, maxStepPointsPerDay), {
        duration: fillDurationMs,
      }),
    );
  }, [filledSegments, steps]);

  return (
    <View className="self-center">
      <Svg width={size} height={size}>
        {segmentPaths.map((path, index) => (
          <Segment key={path} path={path} index={index} filledSegments={filledSegments} />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center px-6">{children}</View>
    </View>
  );
}

function Segment({
  path,
  index,
  filledSegments,
}: {
  path: string;
  index: number;
  filledSegments: SharedValue<number>;
}) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const fraction = Math.min(Math.max(filledSegments.get() - index, 0), 1);
    return {
      strokeDashoffset: segmentLength * (1 - fraction),
      strokeOpacity: fraction > 0 ? 1 : 0,
    };
  });
  const shape = { d: path, fill: 'none', strokeWidth, strokeLinecap: 'round' } as const;
  const color = interpolateColor(
    index,
    [0, maxStepPointsPerDay - 1],
    [colors.graphic, colors.graphicEnd],
  );
  return (
    <>
      <Path {...shape} stroke={colors.primaryContainer} />
      <AnimatedPath
        {...shape}
        stroke={color}
        strokeDasharray={[segmentLength, 2 * segmentLength]}
        animatedProps={animatedProps}
      />
    </>
  );
}
