import { localDateSchema } from '@railhead/contracts';
import { router, useLocalSearchParams } from 'expo-router';

import { useLineDate } from '../time/use-line-time';

/** The `date` parameter of the route and its setter. Defaults to today on the line. */
export function useDateParam(): [string, (date: string) => void] {
  const today = useLineDate();
  const { date } = useLocalSearchParams();
  return [
    localDateSchema.catch(today).parse(date),
    (newDate) => router.setParams({ date: newDate }),
  ];
}
