import type { Page } from '@railhead/contracts';
import { okAsync } from 'neverthrow';

import type { AppResult } from '../errors/app-error';

export type PageLoader<Item> = (
  cursor: string | undefined
) => AppResult<Page<Item>>;

/** Follows `nextCursor` to the end, for a list that is only correct when whole. */
export function loadAllPages<Item>(
  loadPage: PageLoader<Item>,
  cursor?: string
): AppResult<readonly Item[]> {
  return loadPage(cursor).andThen(({ items, nextCursor }) =>
    nextCursor === null
      ? okAsync(items)
      : loadAllPages(loadPage, nextCursor).map((rest) => [...items, ...rest])
  );
}
