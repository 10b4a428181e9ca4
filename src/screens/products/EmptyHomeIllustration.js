import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext.js';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 250;
const MAX_WINDOW_HEIGHT_SHARE = 0.28;

/** A washing machine with a dog-eared manual. */
export function EmptyHomeIllustration() {
  const { accentTint, accentFill, accentSoft, accentPink, surface, paper } = usePalette();
  const height = Math.min(VIEW_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE);
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id="manual" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={accentFill} />
            <Stop offset="1" stopColor={accentPink} />
          </LinearGradient>
        </Defs>
        <Circle cx={150} cy={125} r={122} fill={accentTint} />
        <Circle cx={24} cy={49} r={9} fill={accentPink} opacity={0.28} />
        <Circle cx={284} cy={195} r={13} fill={accentFill} opacity={0.2} />
        <Rect
          x={57}
          y={49}
          width={132}
          height={160}
          rx={22}
          fill={surface}
          stroke={accentSoft}
          strokeWidth={3}
        />
        <Path d="M57 87h132" stroke={accentSoft} strokeWidth={3} />
        <Circle cx={79} cy={69} r={6} fill={accentFill} />
        <Rect x={133} y={62} width={40} height={14} rx={7} fill={accentTint} />
        <Circle cx={123} cy={147} r={41} fill={accentTint} stroke={accentFill} strokeWidth={6} />
        <Path d="M91 152c10-10 20-6 32 0s22 6 32-3a32 32 0 0 1-64 3z" fill={accentSoft} />
        <G transform="rotate(9 208 155)">
          <Path
            d="M180 99h46l26 26v72a14 14 0 0 1-14 14h-58a14 14 0 0 1-14-14v-84a14 14 0 0 1 14-14z"
            fill="url(#manual)"
          />
          <Path d="M226 99l26 26h-16a10 10 0 0 1-10-10z" fill={paper} opacity={0.8} />
          <Path d="M186 149h46M186 166h46M186 183h26" stroke={paper} strokeWidth={7} strokeLinecap="round" />
        </G>
      </Svg>
    </View>
  );
}
