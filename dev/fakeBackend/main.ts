import { addFakeEvent } from './routes/events';
import { publishNotice } from './routes/notices';
import { startFakeBackend } from './server';

void startFakeBackend(8080).then(({ url, state }) => {
  addFakeEvent(state);
  publishNotice(state, 'A new walking course');
  console.log(`Fake backend: ${url}`);
});
