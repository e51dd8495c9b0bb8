import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Down, Label } from 'src/components/common';
import { useLettering } from 'src/hooks';
import { corners, gaps, paletteStyles, usePalette } from 'src/theme';
import { latestRead, type UsageChart } from '../usageModel';
import BarReadout from './BarReadout';

const PLOT_HEIGHT = 190;
/** Room above the top grid line, for the unit. */
const HEADROOM = 26;
const BASELINE = HEADROOM + PLOT_HEIGHT;
const SCALE_WIDTH = 34;
const WIDEST_BAR = 28;
/** A sliver, so that a reading of no use looks different from no reading. */
const SHORTEST_BAR = 2;
const OUTLINE = 1.5;
/** Axis labels have fixed room, so they grow less than other text. */
const AXIS_FONT_SCALE = 1.15;

const PINNED = { position: 'absolute' } as const;

const AxisText = ({
  children,
  top,
}: {
  children: string | number;
  top?: number;
}) => (
  <Label
    size="tiny"
    ink="soft"
    numberOfLines={1}
    maxFontSizeMultiplier={AXIS_FONT_SCALE}
    style={top !== undefined && [PINNED, { top }]}>
    {children}
  </Label>
);

const UsageBars = ({ chart }: { chart: UsageChart }) => {
  const { bars, ticks, unit } = chart;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { lineHeight } = useLettering('tiny', '', AXIS_FONT_SCALE);
  const [chosen, setChosen] = useState(latestRead(bars));
  const heightOf = (value: number) =>
    (value / Math.max(...ticks)) * PLOT_HEIGHT;

  return (
    <Down>
      <BarReadout chart={chart} chosen={chosen} onChoose={setChosen} />
      <View style={styles.chart}>
        <View aria-hidden style={PINNED}>
          <AxisText>{unit}</AxisText>
        </View>
        <View aria-hidden style={styles.scale}>
          {ticks.map(tick => (
            <AxisText
              key={tick}
              top={BASELINE - heightOf(tick) - lineHeight / 2}>
              {tick}
            </AxisText>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg
            aria-hidden
            width="100%"
            height={BASELINE + 1}
            style={styles.grid}>
            {ticks.map(tick => {
              const y = Math.round(BASELINE - heightOf(tick)) + 0.5;
              return (
                <Line
                  key={tick}
                  x1="0"
                  x2="100%"
                  y1={y}
                  y2={y}
                  stroke={palette.outline}
                  strokeDasharray={tick ? '4 4' : undefined}
                />
              );
            })}
          </Svg>
          {bars.map((bar, index) => {
            const height =
              bar.value === null
                ? 0
                : Math.max(SHORTEST_BAR, heightOf(bar.value));
            return (
              <Pressable
                key={bar.start}
                role="button"
                aria-label={t('statements.usage.barSpoken', {
                  title: bar.title,
                  figures: bar.figures,
                })}
                onPress={() => setChosen(index)}
                style={({ pressed }) => [
                  styles.column,
                  (pressed || index === chosen) && styles.shaded,
                ]}>
                <View style={styles.bar}>
                  <Svg width="100%" height={BASELINE}>
                    {bar.estimated ? (
                      <Rect
                        x="4%"
                        y={BASELINE - height}
                        width="92%"
                        height={height + OUTLINE}
                        fill={palette.accent}
                        fillOpacity={0.2}
                        stroke={palette.accent}
                        strokeWidth={OUTLINE}
                        strokeDasharray="4 3"
                      />
                    ) : (
                      <Rect
                        y={BASELINE - height}
                        width="100%"
                        height={height}
                        fill={palette.accent}
                      />
                    )}
                  </Svg>
                </View>
                <AxisText>{bar.axis[0]}</AxisText>
                <AxisText>{bar.axis[1]}</AxisText>
              </Pressable>
            );
          })}
        </View>
      </View>
    </Down>
  );
};

const useStyles = paletteStyles(palette => ({
  chart: { flexDirection: 'row' },
  scale: { width: SCALE_WIDTH },
  plot: { flex: 1, flexDirection: 'row' },
  grid: { position: 'absolute' },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingBottom: gaps.tiny,
    borderRadius: corners.block,
  },
  shaded: { backgroundColor: palette.accentWash },
  bar: { width: '62%', maxWidth: WIDEST_BAR, marginBottom: gaps.small },
}));

export default UsageBars;
