import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../theme/theme';

const WHEEL_CENTERS_X = [29, 67];

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={FIXED_COLORS.logo} />
        <Path
          fill={FIXED_COLORS.white}
          d="M37.5 30H78a4 4 0 0 1 4 4v25a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3v-6.6a5 5 0 0 1 3.2-4.7L24 45l8.7-12.5a5.8 5.8 0 0 1 4.8-2.5z"
        />
        <Path
          fill={FIXED_COLORS.logo}
          d="M37.5 35H43a1 1 0 0 1 1 1v8a1 1 0 0 1-1 1H31a.8.8 0 0 1-.7-1.3l5.5-7.8a2 2 0 0 1 1.7-.9z"
        />
        {WHEEL_CENTERS_X.map(centerX => (
          <G key={centerX}>
            <Circle cx={centerX} cy={62} r={8.5} fill={FIXED_COLORS.logo} />
            <Circle
              cx={centerX}
              cy={62}
              r={4.2}
              fill="none"
              stroke={FIXED_COLORS.accent}
              strokeWidth={4.2}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
