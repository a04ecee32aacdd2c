import { Fragment, type ReactNode } from 'react';

import { QueryView, Screen } from '@/core/components';
import type { AppResult } from '@/core/errors/app-error';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

interface ScreenLoaderProps<Data> {
  readonly title: string;
  readonly query: ApiQuery<Data>;
  readonly children: (data: Data) => ReactNode;
}

interface RecordLoaderProps<Item> extends Omit<
  ScreenLoaderProps<Item>,
  'query'
> {
  readonly id: string;
  readonly loadRecord: () => AppResult<Item>;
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

/** Loads the record of a form, and restarts the form when the stored record changes. */
export function RecordLoader<Item>({
  title,
  id,
  loadRecord,
  children: renderForm,
}: RecordLoaderProps<Item>): ReactNode {
  const query = useApiQuery({
    queryKey: ['admin', 'record', id],
    loadData: loadRecord,
  });
  return (
    <ScreenLoader title={title} query={query}>
      {(record) => (
        <Fragment key={JSON.stringify(record)}>{renderForm(record)}</Fragment>
      )}
    </ScreenLoader>
  );
}
