import { useStore } from 'zustand';

import type { OutboxEntry } from '../lib/outbox/entries';
import { useAccount } from './services';

/** The writes that the server does not have yet, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useAccount().outbox.store, state => state.entries);
}
