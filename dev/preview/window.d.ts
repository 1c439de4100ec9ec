import type { Services } from '../../src/lib/createServices';
import type { Phone } from '../standIns/phone';

declare global {
  interface Window {
    /** Set by phone.html, for the panel and the end-to-end tests. */
    preview: { phone: Phone; services: Services };
  }
}
