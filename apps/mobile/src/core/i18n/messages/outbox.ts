export const outboxMessages = {
  'outbox.title': 'Unsent items',
  'outbox.subtitle': 'Stored on this device',
  'outbox.empty.title': 'Everything is sent',
  'outbox.empty.message':
    'Anything that you send without a connection waits here until there is one.',
  'outbox.sendNow': 'Send now',
  'outbox.discard': 'Discard',
  'outbox.discard.confirm': 'Yes, discard',
  'outbox.discard.title': 'Discard this item?',
  'outbox.discard.message':
    '{title} will not be sent.{dependantCount, plural, =0 {} one { One item that belongs to it is discarded too.} other { # items that belong to it are discarded too.}}',
  'outbox.unreadable':
    '{count, plural, one {# stored item} other {# stored items}} cannot be read by this version of the app. Update the app.',
  'outbox.banner.problems':
    '{count, plural, one {# item} other {# items}} could not be sent',

  'outbox.status.queued': 'Queued',
  'outbox.status.failing': 'Retrying',
  'outbox.status.rejected': 'Refused',
  'outbox.waitsFor': 'Waits for: {title}',

  'outbox.error.storage':
    'This could not be saved on the device. Free some storage and try again.',
  'outbox.error.fileMissing': 'The file is no longer on this device.',
  'outbox.error.otherLine':
    'This was written for a line that you are no longer assigned to.',
};
