// The preview's entry point: the app with stand-ins for everything that needs a phone.
import '../../global.css';
import './phone.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createServices } from '../../src/lib/createServices';
import { createStandInDevice } from '../standIns/device';
import { createGpsFeed } from '../standIns/gpsFeed';
import { createPhone } from '../standIns/phone';
import { createObjectStorage } from '../standIns/storage';
import { createStandInViews } from '../standIns/views';

const serverUrl = new URLSearchParams(location.search).get('server') ?? 'http://127.0.0.1:8080';

const phone = createPhone({
  languageTag: navigator.language,
  usesFakePush: false,
  ...JSON.parse(localStorage.phone ?? '{}'),
  isForeground: true,
});
phone.subscribe(state => localStorage.setItem('phone', JSON.stringify(state)));

const services = createServices(
  createStandInDevice(phone, createObjectStorage(localStorage), serverUrl),
);
window.preview = { phone, gpsFeed: createGpsFeed(phone), services };

function applyLanguage() {
  document.documentElement.lang = services.i18n.language;
}
applyLanguage();
services.i18n.on('languageChanged', applyLanguage);

function applyTextSize() {
  document.documentElement.classList.toggle('large-text', phone.getState().isLargeText);
}
applyTextSize();
phone.subscribe(applyTextSize);

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} views={createStandInViews(phone)} />,
);
