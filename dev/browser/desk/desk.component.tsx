import type { Fleet } from '@vanround/contract';
import type { DispatchIncident } from '@vanround/contract/dispatch';
import { useState } from 'react';
import { joinDetails } from '../ui/format.util';
import { Pill } from '../ui/pill.component';
import {
  ActivityTab,
  ReviewTab,
  useReviewQueue,
} from './activity-tab.component';
import {
  useDrivers,
  useEventStream,
  useList,
  useRecord,
} from './dispatch.hook';
import { DriversTab, hasDeletionRequest } from './drivers-tab.component';
import { JobsTab } from './jobs-tab.component';
import { TipsTab } from './tips-tab.component';

function useTabs() {
  const incidents = useList<DispatchIncident>('/incidents').data;
  return [
    {
      name: 'Activity',
      Content: ActivityTab,
      badgeCount: incidents?.filter(({ state }) => state === 'submitted')
        .length,
    },
    {
      name: 'Review',
      Content: ReviewTab,
      badgeCount: useReviewQueue().data?.length,
    },
    { name: 'Jobs', Content: JobsTab },
    { name: 'Tips', Content: TipsTab },
    {
      name: 'Drivers',
      Content: DriversTab,
      badgeCount: useDrivers().data?.filter(hasDeletionRequest).length,
    },
  ];
}

export function Desk() {
  const isLive = useEventStream();
  const fleet = useRecord<Fleet>('/fleet').data;
  const tabs = useTabs();
  const [selectedName, setSelectedName] = useState('Activity');
  const selectedTab = tabs.find(({ name }) => name === selectedName);

  return (
    <section className="panel desk" aria-label="Dispatcher's desk">
      <header className="row">
        <div className="grow">
          <h2>Dispatcher's desk</h2>
          <p className="caption">
            {joinDetails(fleet?.name, 'stands in for the dashboard')}
          </p>
        </div>
        {isLive ? (
          <Pill tone="good" icon="radio-outline" label="Live" />
        ) : (
          <Pill
            tone="warning"
            icon="cloud-offline-outline"
            label="Connecting"
          />
        )}
      </header>
      <div role="tablist">
        {tabs.map(({ name, badgeCount = 0 }) => (
          <button
            key={name}
            role="tab"
            aria-selected={name === selectedName}
            onClick={() => setSelectedName(name)}
          >
            {name}{' '}
            {badgeCount > 0 && <span className="badge">{badgeCount}</span>}
          </button>
        ))}
      </div>
      <div
        key={selectedName}
        role="tabpanel"
        aria-label={selectedName}
        tabIndex={0}
      >
        {selectedTab && <selectedTab.Content />}
      </div>
    </section>
  );
}
