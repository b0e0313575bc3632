import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Banner,
  Button,
  DoubleTapGuard,
  Card,
  Icon,
  LinkCard,
  MessageView,
  Screen,
  WrapRow,
  type IconName,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/context/language.context';
import { useAnnouncement } from '../../../../shared/hooks/use-announcement.hook';
import {
  useStackNavigation,
  type StackScreenProps,
} from '../../../../shared/navigation/routes';
import { useColors, type Tone } from '../../../../shared/theme/theme';
import { CallDispatchButton } from '../../../sync/components/call-dispatch-button.component';
import {
  selectIncidentReports,
  type IncidentReport,
} from '../../store/incident.selector';
import { incidentStatusStyles as styles } from './incident-status.style';
import {
  useIncidentStatusViewModel,
  type ProgressStep,
} from './incident-status.view-model';

const STEP_ICONS: Record<
  ProgressStep['status'],
  { icon: IconName; tone: Tone }
> = {
  done: { icon: 'checkmark-circle', tone: 'good' },
  active: { icon: 'sync-circle', tone: 'brand' },
  waiting: { icon: 'ellipse-outline', tone: 'neutral' },
  skipped: { icon: 'remove-circle', tone: 'warning' },
};

function StepRow({ label, detail, status }: ProgressStep) {
  const { icon, tone } = STEP_ICONS[status];
  const colors = useColors();
  return (
    <View accessible testID="incident-step" style={styles.step}>
      <Icon name={icon} color={colors[tone].text} size={26} />
      <View style={styles.stepText}>
        <WrapRow>
          <AppText
            variant="strong"
            tone={status === 'waiting' ? 'neutral' : undefined}
          >
            {label}
          </AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </WrapRow>
      </View>
    </View>
  );
}

function ReportProgress({ report }: { report: IncidentReport }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const { steps, isSent, hasParkedItem, isWaitingForSignal } =
    useIncidentStatusViewModel(report);
  const title = isSent ? t('incident.status.sent') : t('incident.status.saved');
  useAnnouncement(title);

  return (
    <MessageView
      icon={isSent ? 'checkmark' : 'phone-portrait-outline'}
      tone={isSent ? 'good' : 'brand'}
      title={title}
      message={`${t(`incident.type.${report.type}`)} · ${report.plate} · ${formatDateTime(report.occurredAt)}`}
    >
      {isWaitingForSignal && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('incident.status.waitingForSignal')}
        />
      )}
      {hasParkedItem && (
        <LinkCard
          icon="alert-circle"
          tone="bad"
          title={t('incident.status.parkedTitle')}
          subtitle={t('incident.status.parkedMessage')}
          onPress={() => navigation.navigate('Uploads')}
        />
      )}
      <Card>
        {steps.map(step => (
          <StepRow key={step.label} {...step} />
        ))}
      </Card>
      {report.description ? (
        <Card>
          <AppText variant="label" tone="neutral">
            {t('incident.status.description')}
          </AppText>
          <AppText>{report.description}</AppText>
        </Card>
      ) : null}
      {isWaitingForSignal && !isSent && <CallDispatchButton />}
    </MessageView>
  );
}

export function IncidentStatusScreen({
  navigation,
  route,
}: StackScreenProps<'IncidentStatus'>) {
  const { t } = useTranslation();
  const report = useSelector(selectIncidentReports).find(
    ({ id }) => id === route.params.incidentId,
  );
  return (
    <Screen
      footer={
        <DoubleTapGuard>
          <Button
            isMainAction
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </DoubleTapGuard>
      }
    >
      {report ? (
        <ReportProgress report={report} />
      ) : (
        <MessageView
          icon="document-text-outline"
          title={t('incident.status.missingTitle')}
          message={t('incident.status.missingMessage')}
        />
      )}
    </Screen>
  );
}
