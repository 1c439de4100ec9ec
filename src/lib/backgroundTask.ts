import type { Services } from './createServices';

/** The work of one background fetch. It needs no mounted component. */
export async function runBackgroundTask({ start, session }: Services): Promise<void> {
  await start();
  const account = session.getAccount();
  await Promise.all([account?.synchronize(), account?.push.catchUp()]);
}
