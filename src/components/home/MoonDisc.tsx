import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { MoonPhase } from '../../domain/moon';
import { CELESTIAL_COLORS } from '../../theme/homeColors';

const SIZE = 44;
const RADIUS = 20;

const CRATERS = [
  { cx: -7, cy: -7, r: 5 },
  { cx: 5, cy: -9, r: 3 },
  { cx: 9, cy: -1, r: 4 },
  { cx: -9, cy: 4, r: 3.5 },
  { cx: 2, cy: 11, r: 2 },
];

/** The right limb, closed by the terminator, which is half an ellipse. */
function createLitPath(illuminatedFraction: number): string {
  const terminatorRadius = RADIUS * Math.abs(1 - 2 * illuminatedFraction);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  const limb = `M0 ${-RADIUS} A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`;
  return `${limb} A${terminatorRadius.toFixed(2)} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}Z`;
}

/** As seen from the northern hemisphere: the waxing moon is lit on the right. */
export function MoonDisc({ phase }: { phase: MoonPhase }) {
  const { moon, moonShadow } = CELESTIAL_COLORS;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RADIUS} fill={moonShadow} stroke={moon} strokeOpacity={0.35} />
        <G fill={moon} opacity={0.08}>
          {CRATERS.map(crater => (
            <Circle key={crater.cx} {...crater} />
          ))}
        </G>
        <Path
          d={createLitPath(phase.illuminatedFraction)}
          fill={moon}
          transform={`scale(${phase.isWaxing ? 1 : -1} 1)`}
        />
        <G fill={moonShadow} opacity={0.14}>
          {CRATERS.map(crater => (
            <Circle key={crater.cx} {...crater} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
