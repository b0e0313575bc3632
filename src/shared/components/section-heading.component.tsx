import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/theme';
import { AppText } from './app-text.component';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.tiny },
});
