export const signInMessages = {
  'signIn.tagline': 'Dispatch for lines under construction',
  'signIn.email': 'Email address',
  'signIn.emailHint': 'We will email you a 6-digit code.',
  'signIn.sendCode': 'Email me a code',
  'signIn.code': '6-digit code',
  'signIn.codeHint': 'Sent to {email}. It is valid for 10 minutes.',
  'signIn.submit': 'Sign in',
  'signIn.resendCode': 'Send a new code',
  'signIn.codeResent': 'A new code is on its way.',
  'signIn.changeEmail': 'Use another address',
  'signIn.awaitingTitle': 'Awaiting assignment',
  'signIn.awaitingMessage':
    'Ask your administrator to give {email} a role and a line. Railhead opens as soon as they do.',
};
