import { startFakeBackend } from './server';

void startFakeBackend(8080).then(({ url }) => console.log(`Fake backend: ${url}`));
