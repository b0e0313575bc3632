import { ActivityIndicator, View } from 'react-native';
import { AppText, MAX_FIXED_FONT_SCALE } from '../../../shared/components';
import { FIXED_COLORS } from '../../../shared/theme/theme';
import { cameraStyles } from './camera.style';

export function CameraHint({
  text,
  isBusy = false,
}: {
  text: string;
  isBusy?: boolean;
}) {
  return (
    <View style={cameraStyles.hint}>
      {isBusy && <ActivityIndicator color={FIXED_COLORS.white} aria-hidden />}
      <AppText
        variant="strong"
        isCentered
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={cameraStyles.hintText}
      >
        {text}
      </AppText>
    </View>
  );
}
