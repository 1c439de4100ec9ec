import type { Services } from '../../src/lib/createServices';
import type { GpsFeed } from '../standIns/gpsFeed';
import type { Phone } from '../standIns/phone';

declare global {
  interface Window {
    /** Set by phone.html, for the panel and the end-to-end tests. */
    preview: { phone: Phone; gpsFeed: GpsFeed; services: Services };
  }
}
