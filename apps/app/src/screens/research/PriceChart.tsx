import type { Competitor } from '@puzzle-book/engine/research/note';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Text as Label } from 'react-native-svg';
import { useCardStyle } from '../../ui/layout';
import { FONT, usePalette } from '../../ui/theme';

const HEIGHT = 220;
const EDGE = { left: 44, right: 22, top: 28, bottom: 44 };
const DOT = 4.5;
const REVIEW_MARKS = ['0', '10', '100', '1K', '10K', '100K', '1M', '10M', '100M'];

/** Reviews run from a few to many thousands, so that axis goes by tens. */
export const PriceChart = memo(function PriceChart({ competitors }: { competitors: Competitor[] }) {
  const { accent, hairline, secondary } = usePalette();
  const [width, setWidth] = useState(0);
  const highest = (field: 'price' | 'reviews') =>
    competitors.reduce((most, each) => Math.max(most, each[field]), 1);
  const tens = Math.max(1, Math.ceil(Math.log10(highest('reviews'))));
  const magnitude = 10 ** Math.floor(Math.log10(highest('price') / 4));
  const step = magnitude * ([1, 2, 5].find((factor) => highest('price') / (factor * magnitude) <= 5) ?? 10);
  const steps = Math.floor(highest('price') / step) + 1;
  const x = (power: number) => EDGE.left + (power / tens) * (width - EDGE.left - EDGE.right);
  const y = (price: number) =>
    HEIGHT - EDGE.bottom - (price / step / steps) * (HEIGHT - EDGE.top - EDGE.bottom);
  // One path for all of the dots, which stays quick with thousands.
  const dots = competitors
    .map(
      ({ price, reviews }) => `M${x(Math.log10(Math.max(1, reviews))).toFixed(1)} ${y(price).toFixed(1)}h0.1`,
    )
    .join('');
  const type = { fill: secondary, fontSize: 12, fontFamily: FONT.regular };

  return (
    <View
      role="img"
      aria-label="A chart of each competitor’s price against its reviews"
      style={[useCardStyle(), { height: HEIGHT + 2 }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2)}
    >
      {width > 0 ? (
        <Svg width={width} height={HEIGHT}>
          {Array.from({ length: steps + 1 }, (_, at) => (
            <G key={at}>
              <Line x1={x(0)} x2={x(tens)} y1={y(at * step)} y2={y(at * step)} stroke={hairline} />
              <Label {...type} x={x(0) - 8} y={y(at * step) + 4} textAnchor="end">
                {Number((at * step).toFixed(2))}
              </Label>
            </G>
          ))}
          {REVIEW_MARKS.slice(0, tens + 1).map((mark, at) => (
            <Label key={mark} {...type} x={x(at)} y={y(0) + 18} textAnchor="middle">
              {mark}
            </Label>
          ))}
          <Label {...type} x={10} y={17}>
            Price
          </Label>
          <Label {...type} x={x(tens / 2)} y={HEIGHT - 8} textAnchor="middle">
            Reviews
          </Label>
          <Path d={dots} stroke={accent} strokeWidth={2 * DOT} strokeLinecap="round" />
        </Svg>
      ) : null}
    </View>
  );
});
