import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColor } from '@/components/useColor';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const STROKE_RATIO = 0.095;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** Centred inside the ring. */
  children: ReactNode;
}

/** A 270° arc that is open at the bottom. */
export function ProgressRing({ size, progress, accessibilityLabel, children }: ProgressRingProps) {
  const trackColor = useColor('surface-secondary');
  const progressColor = useColor('accent');
  const strokeWidth = size * STROKE_RATIO;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const endOffset = radius * Math.SQRT1_2;
  const arcLength = 1.5 * Math.PI * radius;
  const arcProps = {
    d: `M ${center - endOffset} ${center + endOffset} A ${radius} ${radius} 0 1 1 ${center + endOffset} ${center + endOffset}`,
    fill: 'none',
    strokeLinecap: 'round',
    strokeWidth,
  } as const;

  const shownProgress = useSharedValue(progress);
  useEffect(() => shownProgress.set(withTiming(progress)), [progress, shownProgress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - shownProgress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ width: size, height: center + endOffset + strokeWidth / 2 }}
    >
      <View className="absolute">
        <Svg width={size} height={size}>
          <Path {...arcProps} stroke={trackColor} />
          {progress > 0 && (
            <AnimatedPath
              {...arcProps}
              stroke={progressColor}
              strokeDasharray={[arcLength, 2 * arcLength]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
        {children}
      </View>
    </View>
  );
}
