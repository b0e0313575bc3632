import { isStopFinished } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  DoubleTapGuard,
  MessageView,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../../../shared/components';
import type { StackScreenProps } from '../../../../shared/navigation/routes';
import { CallDispatchButton } from '../../../sync/components/call-dispatch-button.component';
import { StartJobButton } from '../../components/start-job-button.component';
import { SyncNotice } from '../../components/sync-notice.component';
import { AddressCard } from './address-card.component';
import { ProofRow } from './proof-card.component';
import { ProofEditor } from './proof-editor.component';
import { StatusButtons } from './status-buttons.component';
import { useStopViewModel } from './stop.view-model';

export function StopScreen({ navigation, route }: StackScreenProps<'Stop'>) {
  const { t } = useTranslation();
  const viewModel = useStopViewModel(route.params.stop);
  const { job, stop, draftProofs } = viewModel;

  if (!job || !stop) {
    return (
      <Screen
        header={
          <ScreenHeader
            title={t('job.stop.title')}
            subtitle={route.params.stop.address}
            onBack={navigation.goBack}
          />
        }
      >
        <MessageView
          icon="file-tray-outline"
          tone="neutral"
          title={t('job.stop.goneTitle')}
          message={t('job.stop.goneMessage')}
        >
          <CallDispatchButton />
        </MessageView>
      </Screen>
    );
  }
  const isCancelled = job.status === 'cancelled';
  const isEditable = !isCancelled && !isStopFinished(stop);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('job.stop.position', {
            number: stop.sequence,
            total: job.stops.length,
          })}
          subtitle={job.reference}
          onBack={navigation.goBack}
        />
      }
      footer={
        isEditable && (
          <DoubleTapGuard key={`${job.status}/${stop.status}`}>
            {job.status === 'assigned' ? (
              <StartJobButton jobId={job.id} />
            ) : (
              <StatusButtons viewModel={viewModel} />
            )}
          </DoubleTapGuard>
        )
      }
    >
      {isCancelled && <Banner tone="bad" message={t('job.stop.cancelled')} />}
      <AddressCard stop={stop} />
      {job.status === 'assigned' && (
        <Banner tone="brand" message={t('job.stop.startJobFirst')} />
      )}
      {isEditable && stop.status === 'arrived' && (
        <ProofEditor stop={route.params.stop} proofs={draftProofs} />
      )}
      {!isEditable && stop.proofs.length > 0 && (
        <>
          <SectionHeading title={t('job.proof.title')} />
          <Card>
            {stop.proofs.map(proof => (
              <ProofRow key={proof.id} proof={proof} />
            ))}
          </Card>
        </>
      )}
      <SyncNotice />
    </Screen>
  );
}
