import type { Stop } from '@vanround/contract';
import { memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  MAX_FIXED_FONT_SCALE,
  WrapRow,
} from '../../../../shared/components';
import { useColors } from '../../../../shared/theme/theme';
import {
  STOP_APPEARANCES,
  StopStatusPill,
} from '../../components/status-pill.component';
import { useJobDetailStyles } from './job-detail.style';

interface StopCardProps {
  stop: Stop;
  onOpenStop(stopId: string): void;
}

export const StopCard = memo(({ stop, onOpenStop }: StopCardProps) => {
  const colors = useColors();
  const styles = useJobDetailStyles();
  const { tone } = STOP_APPEARANCES[stop.status];
  return (
    <Card onPress={() => onOpenStop(stop.id)} style={styles.stop}>
      <View style={[styles.sequence, { backgroundColor: colors[tone].tint }]}>
        <AppText
          variant="heading"
          tone={tone}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {stop.sequence}
        </AppText>
      </View>
      <View style={styles.stopText}>
        <AppText variant="strong">{stop.address}</AppText>
        <WrapRow>
          <StopStatusPill status={stop.status} />
        </WrapRow>
      </View>
      <Icon name="chevron-forward" color={colors.softText} />
    </Card>
  );
});
