import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserDependencies } from '../dependencies/user-dependencies';
import type { Outbox } from './outbox';
import type { OutboxItem } from './outbox-item';

export function useOutbox(): Outbox {
  return useUserDependencies().outbox;
}

/** The unsent items of one `kind`, or all of them; oldest first. */
export function useOutboxItems(kind?: string): readonly OutboxItem[] {
  return useStore(
    useOutbox().store,
    useShallow(({ items }) =>
      items.filter((item) => kind === undefined || item.kind === kind)
    )
  );
}

/** Calls `listener` each time the server accepts an item. */
export function useSentItemListener(
  listener: (item: OutboxItem, responseBody: unknown) => void
): void {
  const outbox = useOutbox();
  const handleSentItem = useEffectEvent(listener);
  useEffect(
    () =>
      outbox.watchSentItems((item, responseBody) =>
        handleSentItem(item, responseBody)
      ),
    [outbox]
  );
}
