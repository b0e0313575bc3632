import { Icon, type IconName } from './icon.component';

export type Tone = 'neutral' | 'brand' | 'good' | 'warning' | 'bad';

export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Pill({ tone, icon, label }: Status) {
  return (
    <span className="pill" data-tone={tone}>
      <Icon name={icon} />
      {label}
    </span>
  );
}
