import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Button, Card, SummaryRow } from '../../../shared/components';
import {
  conflictNoticesDismissed,
  selectConflictNotices,
  type ConflictNotice,
} from '../store/sync-history.slice';
import { describeReason } from '../utils/reason-text.util';

function ConflictCard({
  code,
  notices,
}: {
  code: string;
  notices: ConflictNotice[];
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const subjects = new Set(
    notices.map(({ kind, label }) => `${t(`sync.kind.${kind}`)} · ${label}`),
  );
  const isRefusedShift = notices.some(({ kind }) => kind === 'checkIn');
  return (
    <Card>
      <SummaryRow
        icon="information-circle-outline"
        tone="warning"
        title={describeReason(t, code)}
        subtitle={[...subjects].join('\n')}
      />
      <AppText>
        {isRefusedShift
          ? t('sync.conflict.shiftKept')
          : t('sync.conflict.dispatchVersionApplies')}
      </AppText>
      <Button
        variant="secondary"
        label={t('common.ok')}
        onPress={() => dispatch(conflictNoticesDismissed(code))}
      />
    </Card>
  );
}

/** One card per conflict code. */
export function ConflictNotices() {
  const notices = useSelector(selectConflictNotices);
  const codes = [...new Set(notices.map(notice => notice.code))];
  return codes.map(code => (
    <ConflictCard
      key={code}
      code={code}
      notices={notices.filter(notice => notice.code === code)}
    />
  ));
}
