import type { Schemas } from '../../src/api/types';
import type { Notifier } from '../../src/native/notifier';
import type { PushGateway } from '../../src/native/pushGateway';
import { watchPhone, type Phone } from './phone';

/** Has no connection: it delivers what emitPush and emitNoticePush are given. */
export function createFakePushGateway(phone: Phone, notifier: Notifier): PushGateway {
  return {
    register: async () => 'fake-installation',
    onMessage: callback =>
      watchPhone(phone, 'pushedMessage', message => message && callback(message)),
    onOpen: notifier.onPress,
  };
}

export function emitPush(phone: Phone, message: Schemas['LiveMessage']): void {
  phone.setState({ pushedMessage: { ...message } });
}

export function emitNoticePush(
  phone: Phone,
  { id, title, excerpt }: Schemas['NoticeSummary'],
): void {
  emitPush(phone, { type: 'notice_published', id, notification: { title, body: excerpt } });
}
