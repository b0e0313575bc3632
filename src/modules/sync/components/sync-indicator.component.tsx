import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Pill, Touchable, type PillProps } from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { TOUCH_SIZE } from '../../../shared/theme/theme';
import { selectUnsentCount } from '../store/outbox.slice';
import { selectReachability } from '../store/sync-status.slice';

function useSyncPill(): PillProps {
  const { t } = useTranslation();
  const reachability = useSelector(selectReachability);
  const unsentCount = useSelector(selectUnsentCount);
  if (reachability === 'offline') {
    return {
      label: t('sync.offline'),
      icon: 'cloud-offline-outline',
      tone: 'warning',
    };
  }
  if (unsentCount > 0) {
    return {
      label: t('sync.pending', { count: unsentCount }),
      icon: 'cloud-upload-outline',
      tone: 'warning',
    };
  }
  if (reachability === 'unknown') {
    return {
      label: t('sync.connecting'),
      icon: 'cloud-outline',
      tone: 'neutral',
    };
  }
  return { label: t('sync.synced'), icon: 'cloud-done-outline', tone: 'good' };
}

export function SyncIndicator() {
  const navigation = useStackNavigation();
  return (
    <Touchable
      testID="sync-indicator"
      onPress={() => navigation.navigate('Uploads')}
      style={styles.target}
    >
      <Pill {...useSyncPill()} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '55%',
    minHeight: TOUCH_SIZE.minimum,
    justifyContent: 'center',
  },
});
