import { memoize } from 'es-toolkit/function';
import { IntlMessageFormat } from 'intl-messageformat';

import { messages } from './messages';

export type MessageId = keyof typeof messages;

const compileMessage = memoize(
  (id: MessageId) =>
    new IntlMessageFormat(messages[id], 'en', undefined, { ignoreTag: true })
);

export function formatMessage(
  id: MessageId,
  values?: Readonly<Record<string, string | number>>
): string {
  return String(compileMessage(id).format(values));
}
