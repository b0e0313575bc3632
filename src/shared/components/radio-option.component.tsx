import { StyleSheet } from 'react-native';
import { useColors } from '../theme/theme';
import { AppText } from './app-text.component';
import { Card } from './card.component';
import { Icon } from './icon.component';

export function RadioOption({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
}) {
  const colors = useColors();
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.option}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? colors.brand.text : colors.softText}
      />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
