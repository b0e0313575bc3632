import type { Tip } from '@vanround/contract';
import { formatTimestamp, joinDetails } from '../ui/format.util';
import type { Status } from '../ui/pill.component';
import { useDriverName, useList } from './dispatch.hook';
import { DriverForm } from './driver-form.component';
import { RecordCard } from './record-card.component';
import { RecordList } from './record-list.component';

function getStatus({ acknowledgedAt }: Tip): Status {
  return acknowledgedAt
    ? {
        tone: 'good',
        icon: 'checkmark-done',
        label: `Read ${formatTimestamp(acknowledgedAt)}`,
      }
    : { tone: 'warning', icon: 'mail-unread-outline', label: 'Unread' };
}

function TipCard({ tip }: { tip: Tip }) {
  const driverName = useDriverName(tip.driverId);
  return (
    <RecordCard
      icon="bulb-outline"
      title={tip.title}
      subtitle={joinDetails(driverName, formatTimestamp(tip.sentAt))}
      status={getStatus(tip)}
    >
      <p className="user-text">{tip.body}</p>
    </RecordCard>
  );
}

export function TipsTab() {
  return (
    <>
      <DriverForm
        path="/tips"
        submitLabel="Send tip"
        createBody={values => ({
          title: values.get('title'),
          body: values.get('body'),
        })}
      >
        <label>
          Title
          <input name="title" defaultValue="Switch off at stops" required />
        </label>
        <label className="wide">
          Text
          <textarea
            name="body"
            defaultValue="The engine idled for 40 minutes yesterday. Switch it off whenever you leave the van."
            required
          />
        </label>
      </DriverForm>
      <RecordList
        query={useList<Tip>('/tips')}
        emptyText="No tips yet. Send one above."
        renderRecord={tip => <TipCard tip={tip} />}
      />
    </>
  );
}
