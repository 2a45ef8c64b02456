import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors, typography, type ColorName } from '../../theme';

type Props = { width: number; height?: number; color: ColorName };

/** Looks like a blurred figure and holds none. It is drawn, since phones lack the blur filter. */
export function Smudge({ width, height = typography.body.lineHeight, color }: Props): ReactNode {
  const id = useId().replace(/\W/g, '');
  const reach = height / 2;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.5} />
          <Stop offset={0.5} stopColor={colors[color]} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {Array.from({ length: Math.floor((width - height) / (reach * 0.7)) + 1 }, (_, index) => (
        <Circle
          key={index}
          cx={reach * (1 + index * 0.7)}
          cy={reach}
          r={reach}
          fill={`url(#${id})`}
          opacity={index % 4 === 2 ? 0.55 : 1}
        />
      ))}
    </Svg>
  );
}
