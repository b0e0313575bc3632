import { Fragment, type ReactNode } from 'react';
import { ErrorNotice } from '../ui/error-notice.component';
import { Icon } from '../ui/icon.component';

interface RecordListProps<Item> {
  query: { data: Item[] | undefined; error: Error | null };
  emptyText: string;
  renderRecord(record: Item): ReactNode;
}

export function RecordList<Item extends { id: string }>({
  query: { data, error },
  emptyText,
  renderRecord,
}: RecordListProps<Item>) {
  return (
    <>
      <ErrorNotice error={error} />
      {data?.map(record => (
        <Fragment key={record.id}>{renderRecord(record)}</Fragment>
      ))}
      {!error && !data?.length && (
        <p className="empty">
          <Icon name="file-tray-outline" />
          {data ? emptyText : 'Loading…'}
        </p>
      )}
    </>
  );
}
