import { register } from '../../api/profile';
import type { Schemas } from '../../api/types';
import type { Services } from '../createServices';

/** Creates an account, unless a transfer whose response was lost has moved one to this phone. */
export async function registerAccount(
  { session, transfer, publicApi }: Services,
  registration: Schemas['Registration'],
): Promise<void> {
  await transfer.resolvePending();
  await session.signIn('registration', key => register(publicApi, registration, key));
}
