import type { ReactNode } from 'react';
import { Icon, type IconName } from '../ui/icon.component';
import { Pill, type Status, type Tone } from '../ui/pill.component';

interface RecordCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  status: Status;
  children?: ReactNode;
}

export function RecordCard({
  icon,
  tone = 'brand',
  title,
  subtitle,
  status,
  children,
}: RecordCardProps) {
  return (
    <article className="card" aria-label={title}>
      <header className="row">
        <span className="icon-circle" data-tone={tone}>
          <Icon name={icon} />
        </span>
        <div className="grow">
          <h3>{title}</h3>
          <p className="caption">{subtitle}</p>
        </div>
        <Pill {...status} />
      </header>
      {children}
    </article>
  );
}
