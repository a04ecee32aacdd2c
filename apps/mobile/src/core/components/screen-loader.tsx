import type { ReactNode } from 'react';

import type { ApiQuery } from '../queries/use-api-query';
import { QueryView } from './query-view';
import { Screen } from './screen';

export interface ScreenLoaderProps<Data> {
  readonly title: string;
  readonly query: ApiQuery<Data>;
  readonly children: (data: Data) => ReactNode;
}

/** Shows the loading and error states in place of a screen that needs its data first. */
export function ScreenLoader<Data>({
  title,
  query,
  children: renderScreen,
}: ScreenLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return renderScreen(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{renderScreen}</QueryView>
    </Screen>
  );
}
