import type { SenderFilter, SenderFilterEntry } from '@/types/alarm-device';

import type { FakeContext } from './fake-process';
import { assertStorageAvailable } from './fake-storage';

const expressionsByEntries = new WeakMap<SenderFilterEntry[], RegExp[]>();

export function isSenderAccepted(entries: SenderFilterEntry[] | null, sender: string): boolean {
  if (entries === null) return true;
  const expressions =
    expressionsByEntries.get(entries) ??
    entries.map(({ pattern }) => new RegExp(`^(?:${pattern})$`));
  expressionsByEntries.set(entries, expressions);
  const lowercaseSender = sender.toLowerCase();
  return expressions.some((expression) => expression.test(lowercaseSender));
}

export function createFakeSenderFilter({ store }: FakeContext): SenderFilter {
  return {
    async setEntries(entries) {
      assertStorageAvailable(store);
      store.setState({ senderFilterEntries: [...entries] });
    },
  };
}
