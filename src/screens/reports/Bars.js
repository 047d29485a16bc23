import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { G, Line, Rect, Svg, Text } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat.js';
import { ticksUpTo } from './scale.js';

const HEIGHT = 200;
const PLOT = { top: 10, bottom: HEIGHT - 22 };
const FONT_SIZE = 11;
const LETTER_WIDTH = 6.5;
const WIDEST_BAR = 56;

const widthOf = (texts) => Math.max(...texts.map((text) => text.length)) * LETTER_WIDTH + 8;

/** A chart's picture. A touch anywhere in a column chooses it. */
export function Bars({ series, columns, chosen, onChoose }) {
  const { colors, tones, fonts } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const ticks = ticksUpTo(Math.max(...columns.flatMap(({ values }) => values)));
  const left = widthOf(ticks.map(format.number));
  const slot = (width - left) / columns.length;
  const bar = Math.min(WIDEST_BAR, (slot * 0.76) / series.length);
  const heightOf = (value) => (value / ticks.at(-1)) * (PLOT.bottom - PLOT.top);
  const labelWidth = widthOf(columns.map(({ tick }) => tick));
  const labelEvery = Math.ceil(labelWidth / slot);
  const lettering = { fill: tones.grey.color, fontSize: FONT_SIZE, fontFamily: fonts.bodySmall.fontFamily };

  function drawTick(tick) {
    const y = PLOT.bottom - heightOf(tick);
    return (
      <G key={tick}>
        <Line x1={left} x2={width} y1={y} y2={y} stroke={tick ? colors.outlineVariant : colors.outline} />
        <Text {...lettering} x={left - 6} y={y + 4} textAnchor="end">
          {format.number(tick)}
        </Text>
      </G>
    );
  }

  function drawColumn({ key, tick, tone, values }, index) {
    const middle = left + (index + 0.5) * slot;
    const margin = (tick.length * LETTER_WIDTH) / 2;
    return (
      <G key={key}>
        {values.map((value, place) => {
          const height = value > 0 ? Math.max(2, heightOf(value)) : 0;
          const x = middle + (place - series.length / 2) * bar;
          const { color, tint } = tones[tone ?? series[place].tone];
          const paint = series[place].hollow ? { fill: tint, stroke: color } : { fill: color };
          return (
            <Rect key={place} {...{ x, height }} {...paint} y={PLOT.bottom - height} width={bar} rx={2} />
          );
        })}
        {index % labelEvery === 0 && (
          <Text
            {...lettering}
            x={Math.max(margin, Math.min(middle, width - margin))}
            y={HEIGHT - 6}
            textAnchor="middle"
          >
            {tick}
          </Text>
        )}
      </G>
    );
  }

  return (
    <View aria-hidden style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {slot > 0 && (
        <Svg width={width} height={HEIGHT}>
          {chosen && (
            <Rect
              x={left + columns.indexOf(chosen) * slot}
              width={slot}
              height={PLOT.bottom}
              fill={tones.blue.tint}
            />
          )}
          {ticks.map(drawTick)}
          {columns.map(drawColumn)}
        </Svg>
      )}
      <View style={[styles.targets, { left }]}>
        {columns.map(({ key }) => (
          <Pressable
            key={key}
            testID={`column ${key}`}
            tabIndex={-1}
            onPress={() => onChoose(key)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  targets: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
