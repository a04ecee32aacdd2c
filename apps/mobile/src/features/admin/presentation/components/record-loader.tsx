import { Fragment, type ReactNode } from 'react';

import { ScreenLoader, type ScreenLoaderProps } from '@/core/components';
import type { AppResult } from '@/core/errors/app-error';
import { useApiQuery } from '@/core/queries/use-api-query';

interface RecordLoaderProps<Item> extends Omit<
  ScreenLoaderProps<Item>,
  'query'
> {
  readonly id: string;
  readonly loadRecord: () => AppResult<Item>;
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
