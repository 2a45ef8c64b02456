import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { useCalculator } from '../../context/CalculatorContext';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { roiCurve } from '../../domain/roiCurve';
import { colors, layout, radius, spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import type { DrawingProps } from './Trailing';

const HEIGHT = 128;
const LABEL = { width: 64, height: typography.caption.lineHeight };
const INSET = { top: 26, bottom: 18, left: 8, right: 48 };

export const RoiChart = memo(function RoiChart({ outcome }: DrawingProps): ReactNode {
  const { t, money, percent } = useWords();
  const { floors } = useCalculator();
  const { card: width } = useFrame();
  const { figures, ceiling } = outcome;
  const { from, to, points } = roiCurve(figures, floors.minBid, ceiling);
  const target = figures.targetRoiPct / 100;
  const levels = [0, target, ...points.map(({ roi }) => roi)];
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const edge = width - INSET.right;
  const x = (bid: number): number =>
    INSET.left + ((bid - from) / (to - from)) * (edge - 2 * INSET.left);
  const y = (roi: number): number =>
    INSET.top + ((high - roi) / (high - low || 1)) * (HEIGHT - INSET.top - INSET.bottom);
  const bid = outcome.roi !== null &&
    figures.winningBid >= from && { x: x(figures.winningBid), y: y(outcome.roi) };
  const zeroLabelTop = Math.max(y(0), y(target) + LABEL.height) - LABEL.height / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={t('ceiling.chart', { from: money(from), to: money(to) })}
      testID="roi-chart"
    >
      <Svg width={width} height={HEIGHT}>
        {ceiling !== null && ceiling > floors.minBid && (
          <Rect
            x={x(floors.minBid)}
            width={x(ceiling) - x(floors.minBid)}
            height={HEIGHT}
            rx={radius.bar}
            fill={colors.actionWash}
          />
        )}
        <Line x2={edge} y1={y(0)} y2={y(0)} stroke={colors.muted} />
        <Line x2={edge} y1={y(target)} y2={y(target)} stroke={colors.star} strokeDasharray="4 4" />
        <Polyline
          points={points.map((point) => `${x(point.bid)},${y(point.roi)}`).join(' ')}
          fill="none"
          stroke={colors.action}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {bid && (
          <Circle
            cx={bid.x}
            cy={bid.y}
            r={6}
            fill={colors.action}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </Svg>
      <AppText
        variant="caption"
        color="pro"
        allowFontScaling={false}
        style={[styles.level, { top: y(target) - 1.5 * LABEL.height }]}
      >{`${t('ceiling.target')}\n${percent(target)}`}</AppText>
      <AppText
        variant="caption"
        color="secondary"
        allowFontScaling={false}
        style={[styles.level, { top: zeroLabelTop }]}
      >
        {percent(0)}
      </AppText>
      {bid && (
        <AppText
          variant="tag"
          color="action"
          allowFontScaling={false}
          style={[
            styles.bid,
            { top: bid.y - INSET.top, left: Math.min(bid.x - INSET.left, edge - LABEL.width) },
          ]}
        >
          {t('ceiling.yourBid')}
        </AppText>
      )}
      <View style={[layout.spread, styles.axis]}>
        <AppText variant="caption" color="secondary">
          {from === floors.minBid ? t('ceiling.minimum', { amount: money(from) }) : money(from)}
        </AppText>
        <AppText variant="caption" color="secondary" style={layout.atEnd}>
          {money(to)}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  level: { position: 'absolute', right: 0, textAlign: 'right' },
  bid: { position: 'absolute', paddingLeft: spacing.xs },
  axis: { marginTop: spacing.xs, paddingRight: INSET.right },
});
