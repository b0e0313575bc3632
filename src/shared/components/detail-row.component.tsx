import { View } from 'react-native';
import { AppText } from './app-text.component';
import { WrapRow } from './wrap-row.component';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <WrapRow>
        <AppText tone="neutral">{label}</AppText>
        <AppText variant="strong">{value}</AppText>
      </WrapRow>
    </View>
  );
}
