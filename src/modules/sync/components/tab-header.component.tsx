import { ScreenHeader } from '../../../shared/components';
import { SyncIndicator } from './sync-indicator.component';
import { UnsentStrip } from './unsent-strip.component';

export function TabHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}) {
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        accessory={<SyncIndicator />}
      />
      <UnsentStrip />
    </>
  );
}
