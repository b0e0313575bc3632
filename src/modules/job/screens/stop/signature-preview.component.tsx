import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../../../shared/theme/theme';
import { createSignatureOutline } from '../../utils/signature.util';
import { useStopStyles } from './stop.style';

export const SignaturePreview = memo(({ svg }: { svg: string }) => {
  const styles = useStopStyles();
  const { pathData, viewBox } = createSignatureOutline(svg);
  return (
    <View aria-hidden style={styles.signature}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path
          d={pathData}
          fill="none"
          stroke={FIXED_COLORS.ink}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
