import { useStore } from 'zustand';

import { listNotices } from '../../../src/api/notices';
import { runBackgroundTask } from '../../../src/lib/backgroundTask';
import { tapNotification } from '../../standIns/notifier';
import { emitNoticePush } from '../../standIns/pushGateway';
import { PhoneToggle, type SectionProps } from './controls';

export function NotificationSection({ phone, services }: SectionProps) {
  const { notifications, scheduledNotifications, usesFakePush } = useStore(phone);

  async function pushNewestNotice() {
    const account = services.session.getAccount();
    const notice = account && (await listNotices(account.api)).notices[0];
    if (notice) {
      emitNoticePush(phone, notice);
    }
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <PhoneToggle phone={phone} name="usesFakePush" label="Fake push gateway (after restart)" />
      {usesFakePush && <button onClick={pushNewestNotice}>Push the newest notice</button>}
      <button onClick={() => runBackgroundTask(services)}>Run background fetch</button>
      {notifications.map(notification => (
        <button key={notification.id} onClick={() => tapNotification(phone, notification)}>
          Tap “{notification.title}”
        </button>
      ))}
      {scheduledNotifications.map(({ id, title }) => (
        <p key={id}>Scheduled: {title}</p>
      ))}
    </fieldset>
  );
}
