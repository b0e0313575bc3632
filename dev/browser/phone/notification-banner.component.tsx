import type { PushMessage } from '@vanround/contract';
import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';
import logoUrl from '../../../docs/images/logo.svg';
import { NOTIFICATION_TEXT } from '../../push/notification-text';
import { Icon } from '../ui/icon.component';

const DISPLAY_DURATION_MS = 12_000;

interface NotificationBannerProps {
  notification: StoreApi<PushMessage | null>;
  onOpen(message: PushMessage): void;
}

export function NotificationBanner({
  notification,
  onOpen,
}: NotificationBannerProps) {
  const message = useStore(notification);

  useEffect(() => {
    const timer = setTimeout(
      () => notification.setState(null),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, notification]);

  if (!message) {
    return null;
  }
  const { title, body } = NOTIFICATION_TEXT[message.type];
  return (
    <aside className="notification" aria-label="Push message">
      <button
        className="notification-content"
        onClick={() => {
          notification.setState(null);
          onOpen(message);
        }}
      >
        <img src={logoUrl} alt="" />
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      <button
        aria-label="Swipe away"
        onClick={() => notification.setState(null)}
      >
        <Icon name="close" />
      </button>
    </aside>
  );
}
