export const alerts = {
  title: 'Notifications',
  newMail: 'New mail',
  push: 'Push notifications',
  pushHint: 'Show the sender and subject',
  sms: 'SMS alerts',
  smsHint: 'Sent to {{phone}}',
  limits:
    'You get at most one text every 10 minutes for each account, and 20 a day. A text never shows what the mail says, and spam never sets off an alert.',
  permissionDenied: 'Notifications are turned off for Dialpost on this phone.',
  pushUnavailable:
    'On this phone, notifications only arrive while Dialpost is open. SMS alerts reach you at any time.',
} as const
