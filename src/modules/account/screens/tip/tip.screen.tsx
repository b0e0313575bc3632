import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  AppText,
  Banner,
  Button,
  Card,
  DoubleTapGuard,
  MissingRecordView,
  Screen,
  ScreenHeader,
  SummaryRow,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { useSaveAction } from '../../../../shared/hooks/use-save-action.hook';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { useDriverContext } from '../../../sync/context/driver.context';
import type { SyncState } from '../../../sync/store/sync-store.interface';
import { acknowledgeTip } from '../../services/account.service';
import { selectTipById } from '../../store/account.selector';

export function TipScreen({ navigation, route }: StackScreenProps<'Tip'>) {
  const { tipId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const context = useDriverContext();
  const tip = useSelector((state: SyncState) => selectTipById(state, tipId));
  const [confirmTip, isSaving] = useSaveAction(async () => {
    await acknowledgeTip(context, tipId);
    navigation.goBack();
  });
  const header = (
    <ScreenHeader
      title={t('account.tips.detailTitle')}
      onBack={navigation.goBack}
    />
  );

  if (!tip) {
    return (
      <Screen header={header}>
        <MissingRecordView
          recordId={tipId}
          refreshSnapshot={context.refreshSnapshot}
          goneTitle={t('account.tips.goneTitle')}
          goneMessage={t('account.tips.goneMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        !tip.acknowledgedAt && (
          <DoubleTapGuard>
            <Button
              isMainAction
              icon="checkmark"
              label={t('account.tips.acknowledge')}
              isBusy={isSaving}
              onPress={confirmTip}
            />
          </DoubleTapGuard>
        )
      }
    >
      <Card>
        <SummaryRow
          icon="bulb-outline"
          title={t('account.tips.source')}
          subtitle={formatDateTime(tip.sentAt)}
        />
        <AppText variant="title" role="heading">
          {tip.title}
        </AppText>
        <AppText>{tip.body}</AppText>
      </Card>
      {tip.acknowledgedAt !== null && (
        <Banner
          tone="good"
          message={t('account.tips.acknowledged', {
            time: formatDateTime(tip.acknowledgedAt),
          })}
        />
      )}
    </Screen>
  );
}
