import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, reloadQueries } from './query-client';

test('a change during the first request of a query is loaded', async () => {
  let serverStatus = 'valid';
  const queryClient = createQueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['order'],
    queryFn: async () => serverStatus,
  });
  observer.subscribe(() => {});

  serverStatus = 'void';
  await reloadQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('void');
});
