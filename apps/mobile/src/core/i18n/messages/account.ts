export const accountMessages = {
  'account.name': 'Name',
  'account.role': 'Role',
  'account.noRole': 'Not assigned yet',
  'account.line': 'Line',
  'account.nameHint': 'Shown on orders, plans and reports.',
  'account.editName': 'Change your name',
  'account.contactPhone': 'Contact phone',
  'account.editContactPhone': 'Change your contact phone',
  'account.contactPhoneHint':
    'Used only to call you. Leave it empty to remove it.',
  'account.noContactPhone': 'Add a number for urgent calls',
  'account.contactPhoneUnavailable': 'Could not be loaded. Tap to try again.',
  'account.unsentItems': 'Unsent items',
  'account.unsentCount':
    '{count, plural, =0 {Everything has been sent} one {# item has not been sent} other {# items have not been sent}}',
  'account.signOutTitle': 'Sign out?',
  'account.confirmSignOut': 'Yes, sign out',
  'account.signOutMessage': 'You will need a connection to sign in again.',
  'account.signOutDriverMessage':
    'This device will stop sharing your train’s position and will not receive orders or warnings.',
  'account.signOutCrewMessage':
    'Your crew is still checked in, and this device will stop warning you of trains.',
  'account.signOutUnsentMessage':
    '{count, plural, one {# unsent item stays} other {# unsent items stay}} on this device until you sign in again.',

  'passkeys.title': 'Passkeys',
  'passkeys.description':
    'Sign in with your fingerprint, face or screen lock. Emailed codes keep working.',
  'passkeys.unsupported': 'Passkeys cannot be added on this device.',
  'passkeys.add': 'Add a passkey',
  'passkeys.added': 'Passkey added',
  'passkeys.addFailed':
    'The passkey could not be created. This device may already have one, or may need a screen lock.',
  'passkeys.addedOn': 'Added {createdOn}',
  'passkeys.addedAndUsedOn': 'Added {createdOn} · last used {usedOn}',
  'passkeys.remove': 'Remove',
  'passkeys.removeNamed': 'Remove passkey {name}',
  'passkeys.removeTitle': 'Remove this passkey?',
  'passkeys.removeMessage':
    'The passkey added on {name} will no longer sign you in.',
  'passkeys.offerTitle': 'Sign in faster next time',
  'passkeys.offerCaution': 'Skip this if other people can unlock this device.',
  'passkeys.notNow': 'Not now',
  'passkeys.signIn': 'Sign in with a passkey',
  'passkeys.signInFailed':
    'No passkey could be used on this device. Sign in with an emailed code.',

  'device.done': 'Done',
  'device.sharingTitle': 'Sharing your train’s position',
  'device.sharingBody': 'The dispatcher can see where your train is.',
  'device.notificationChannel': 'Orders and alarms',
};
