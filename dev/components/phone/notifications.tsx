import { useState } from 'react';

import { useNotifications, type VisibleNotification } from './use-notifications';

interface NotificationCardProps {
  notification: VisibleNotification;
  onHide?(): void;
}

function NotificationCard({ notification, onHide }: NotificationCardProps) {
  const { title, body, action, open } = notification;
  return (
    <article className="notification">
      <button className="notification-content" onClick={open}>
        <small>Rousebell</small>
        <strong>{title}</strong>
        <span dir="auto">{body}</span>
      </button>
      {action && (
        <button className="text-button" onClick={action.run}>
          {action.label}
        </button>
      )}
      {onHide && (
        <button className="text-button" onClick={onHide}>
          Hide
        </button>
      )}
    </article>
  );
}

export function NotificationList() {
  return (
    <section className="notification-list" aria-label="Notifications">
      {useNotifications().map((notification) => (
        <NotificationCard key={notification.key} notification={notification} />
      ))}
    </section>
  );
}

export function HeadsUpNotification() {
  const [hiddenKey, setHiddenKey] = useState<string>();
  const notification = useNotifications().find(({ isHeadsUp }) => isHeadsUp);
  if (!notification || notification.key === hiddenKey) return null;
  return (
    <section className="heads-up" aria-label="Notifications">
      <NotificationCard notification={notification} onHide={() => setHiddenKey(notification.key)} />
    </section>
  );
}

/** Any click closes the shade, including one that a notification has handled. */
export function NotificationShade({ onClose }: { onClose(): void }) {
  const isEmpty = useNotifications().length === 0;
  return (
    <div className="system-screen shade" onClick={onClose}>
      {isEmpty ? <p>No notifications</p> : <NotificationList />}
    </div>
  );
}
