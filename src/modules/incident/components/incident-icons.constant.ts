import type { IncidentType } from '@vanround/contract';
import type { IconName } from '../../../shared/components';

export const INCIDENT_ICONS: Record<IncidentType, IconName> = {
  collision: 'car-outline',
  scratch_dent: 'bandage-outline',
  glass: 'browsers-outline',
  tyre: 'disc-outline',
  mechanical: 'construct-outline',
  theft_vandalism: 'lock-open-outline',
  other: 'ellipsis-horizontal-circle-outline',
};
