import { type ReactElement, useSyncExternalStore } from 'react';

import { createNow } from '@/domain/time';
import type { ScheduledNotification } from '@/services/notification-service';

import type { PreviewController } from './preview-controller';

export function ReminderList({ controller }: { controller: PreviewController }): ReactElement {
  const { notifications, clock } = controller.services;
  const scheduled = useSyncExternalStore(
    notifications.addScheduleListener,
    () => notifications.scheduled,
  );
  const { timeZone } = useSyncExternalStore(clock.addListener, clock.getNow);

  function tapNotification(notification: ScheduledNotification): void {
    controller.setAppState('active');
    notifications.tapNotification(notification);
  }

  return (
    <section>
      <h2>Scheduled notifications ({scheduled.length})</h2>
      <div className="reminder-list">
        {scheduled.map((notification) => (
          <button key={notification.id} onClick={() => tapNotification(notification)}>
            <time>{createNow(notification.instant, timeZone).dateTime.replace('T', ' ')}</time>
            {notification.text}
          </button>
        ))}
      </div>
    </section>
  );
}
