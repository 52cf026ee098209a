import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Daylight } from '../../domain/daylight';
import { CELESTIAL_COLORS, SKY_COLORS } from '../../theme/homeColors';

const WIDTH = 360;
const HEIGHT = 124;
const SHORE_Y = 78;
const ARC = { startX: 44, width: 272, baseY: 66, height: 48 };

const HILLS = 'M0 62Q40 50 84 62T168 66Q214 54 256 63T360 58V78H0Z';
const RIPPLES = 'M62 92h30M104 101h18M246 90h26M270 104h22M84 112h24M226 114h14';
const REED_STEMS =
  'M10 124Q9 98 14 76M19 124Q20 104 27 86M4 124Q4 106 0 92M26 124Q30 110 40 101M15 124Q15 108 20 98' +
  'M350 124Q351 102 345 84M341 124Q339 108 330 98M356 124Q356 108 360 97';
const REED_HEADS = 'M13 81l2.4-10M25.5 90l3.4-8M346 88l-2.6-9';
const STARS =
  'M28 20h0M66 8h0M104 32h0M142 6h0M176 38h0M214 8h0M248 34h0M296 12h0M334 28h0M16 44h0';

/** The heights of the conifers on the far bank, from left to right. */
// prettier-ignore
const TREE_HEIGHTS = [
  15, 20, 14, 18, 11, 8, 6, 9, 12, 8, 6, 4, 3, 3, 4, 3, 3, 5, 4, 3,
  4, 6, 5, 8, 11, 8, 13, 16, 11, 14, 9, 6, 5, 7, 6, 10, 15, 12, 19, 15,
];

function createForestPath(): string {
  const spacing = WIDTH / TREE_HEIGHTS.length;
  const trees = TREE_HEIGHTS.map(
    (height, index) => `M${index * spacing - 2} -2l6.5 ${-height}l6.5 ${height}Z`,
  );
  return `M0 0V-3H${WIDTH}V0Z${trees.join('')}`;
}

function getArcPoint(dayFraction: number) {
  return {
    cx: ARC.startX + dayFraction * ARC.width,
    cy: ARC.baseY - 4 * ARC.height * dayFraction * (1 - dayFraction),
  };
}

const FOREST = createForestPath();
const SUN_PATH = `M${ARC.startX} ${ARC.baseY}q${ARC.width / 2} ${-2 * ARC.height} ${ARC.width} 0`;

/** A river bank under the current sky, with the sun on its path from sunrise to sunset. */
export const Landscape = memo(function Landscape({
  skyPhase,
  dayFraction,
}: Pick<Daylight, 'skyPhase' | 'dayFraction'>) {
  const colors = SKY_COLORS[skyPhase];
  const { sun, moon } = CELESTIAL_COLORS;
  const sunPoint = dayFraction === null ? null : getArcPoint(dayFraction);
  return (
    <View aria-hidden style={styles.landscape}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.horizon} stopOpacity={0} />
            <Stop offset={0.35} stopColor={colors.horizon} stopOpacity={0.22} />
            <Stop offset={0.9} stopColor={colors.horizon} />
          </LinearGradient>
          <LinearGradient id="water" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.water} />
            <Stop offset={1} stopColor={colors.deepWater} />
          </LinearGradient>
          <RadialGradient id="glow">
            <Stop offset={0.3} stopColor={sun} stopOpacity={0.55} />
            <Stop offset={1} stopColor={sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={SHORE_Y} fill="url(#sky)" />
        <G fill="none" stroke={moon} strokeLinecap="round" strokeWidth={1.5}>
          {skyPhase === 'night' ? (
            <Path d={STARS} opacity={0.8} />
          ) : (
            <Path d={SUN_PATH} strokeDasharray={[1, 6]} opacity={0.7} />
          )}
        </G>
        {sunPoint && <Circle {...sunPoint} r={18} fill="url(#glow)" />}
        {sunPoint && <Circle {...sunPoint} r={8.5} fill={sun} />}
        <Path d={HILLS} fill={colors.hills} />
        <Rect y={SHORE_Y} width={WIDTH} height={HEIGHT - SHORE_Y} fill="url(#water)" />
        <G fill={colors.forest} transform={`translate(0 ${SHORE_Y})`}>
          <Path d={FOREST} />
          <Path d={FOREST} transform="scale(1 -0.6)" opacity={0.35} />
        </G>
        <G fill="none" strokeLinecap="round">
          <Path d={RIPPLES} stroke={colors.horizon} opacity={0.35} />
          <Path d={REED_STEMS} stroke={colors.reeds} strokeWidth={1.4} />
          <Path d={REED_HEADS} stroke={colors.reeds} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ landscape: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
