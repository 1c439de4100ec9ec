import { addFakeEvent } from './routes/events';
import { startFakeBackend } from './server';

void startFakeBackend(8080).then(({ url, state }) => {
  addFakeEvent(state);
  console.log(`Fake backend: ${url}`);
});
