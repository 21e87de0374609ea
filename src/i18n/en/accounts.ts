export const accounts = {
  title: 'Accounts',
  detailsTitle: 'Account',
  introduction: 'Add your other mailboxes to read, search and send their mail here.',
  add: 'Add account',
  manage: 'Manage accounts',
  homeName: 'My number',
  accountCount_one: '{{count}} account',
  accountCount_other: '{{count}} accounts',
  switchFrom: 'Switch account, now {{label}}',
  switchTo_one: 'Switch to {{address}}, {{count}} unread',
  switchTo_other: 'Switch to {{address}}, {{count}} unread',
  reenter: 'Re-enter',
  importing: 'Importing mail, newest first',
  connectionTitle: 'Connection',
  editConnection: 'Password and servers',
  checkNow: 'Check for mail now',
  checking: 'Checking for mail',
  lastChecked: 'Last checked {{time}}',
  saved: 'Saved',
  reconnected: 'Connected',
  removedElsewhere: 'This account has been removed.',
  status: { authFailed: 'Password no longer works', unreachable: 'Can’t reach the mail server' },
  banner: {
    authFailed: 'The password for {{address}} no longer works.',
    unreachable: 'Can’t reach {{address}}. We’ll keep trying.',
  },
  identity: {
    title: 'When you write',
    displayName: 'Your name',
    displayNameHint: 'People see this beside your address.',
    signature: 'Signature',
    signatureHint: 'Added to the end of mail you write from this account.',
  },
  remove: {
    action: 'Remove account',
    inProgress: 'Removing…',
    title: 'Remove {{address}}?',
    message:
      'Dialpost deletes its copy of this mail, the saved password, and the account’s drafts, unsent mail and share links. Your mail stays with your provider.',
    done: 'Account removed',
  },
  form: {
    address: 'Mail address',
    introductionTitle: 'All your mail in one app',
    introduction:
      'Add QQ Mail, 163, Gmail, iCloud or your company mailbox. Your mail stays there too.',
    provider: 'Provider',
    otherProvider: 'Other (IMAP)',
    username: 'User name',
    usernameRequired: 'Enter your user name. It’s usually your address.',
    passwordHint: 'Stored encrypted, and used only for this mailbox.',
    passwordRequired: 'Enter this to connect.',
    serverSettings: 'Server settings',
    host: 'Server',
    hostRequired: 'Enter the server’s name.',
    port: 'Port',
    portInvalid: 'Use 1 to 65535.',
    imap: {
      title: 'Incoming mail (IMAP)',
      name: 'incoming server',
      host: 'Incoming server',
      port: 'Incoming port',
    },
    smtp: {
      title: 'Outgoing mail (SMTP)',
      name: 'outgoing server',
      host: 'Outgoing server',
      port: 'Outgoing port',
    },
    testing: 'Testing the connection…',
    submitNew: 'Test and add',
    submitChanges: 'Test and save',
  },
  credentials: {
    password: { label: 'Password', helpTitle: 'Which password to use' },
    authorizationCode: { label: 'Authorisation code', helpTitle: 'Get an authorisation code' },
    appPassword: { label: 'App password', helpTitle: 'Get an app password' },
    clientPassword: { label: 'Client password', helpTitle: 'Get a client password' },
    oauth: { helpTitle: 'Outlook can’t be added' },
  },
  failures: {
    loginRefused: 'The {{server}} didn’t accept this user name or password. Nothing was saved.',
    hostNotFound: 'We couldn’t find the {{server}}. Check how its name is spelt.',
    addressNotAllowed: 'The {{server}} is on a private network that Dialpost can’t connect to.',
    certificateInvalid:
      'The {{server}} couldn’t prove its identity, so your password wasn’t sent to it. Check its name.',
    tlsFailed:
      'The {{server}} didn’t offer a secure connection. Check its port and security setting.',
    timedOut: 'The {{server}} didn’t answer in time. Check its name, port and security setting.',
    mailboxRefused:
      'Your password works, but the provider won’t open your inbox. Turn on IMAP in its settings.',
    connectionFailed:
      'We couldn’t connect to the {{server}}. Check its name and port, or try later.',
  },
  providers: {
    qq: {
      name: 'QQ Mail',
      help: 'Your QQ password won’t work here. In QQ Mail on the web, open Settings → Account, turn on IMAP/SMTP and generate a code.',
    },
    netease: {
      name: 'NetEase Mail',
      help: 'Your usual password won’t work here. In 163, 126 or Yeah Mail on the web, open Settings → POP3/SMTP/IMAP, turn on IMAP/SMTP and copy the code.',
    },
    gmail: {
      name: 'Gmail',
      help: 'Your Google password won’t work here. Turn on 2-Step Verification, then create an app password at myaccount.google.com/apppasswords.',
    },
    icloud: {
      name: 'iCloud Mail',
      help: 'Your Apple password won’t work here. At account.apple.com, open Sign-In and Security → App-Specific Passwords and create one.',
    },
    outlook: {
      name: 'Outlook',
      help: 'Outlook, Hotmail and Microsoft 365 accept only Microsoft’s own sign-in, which Dialpost doesn’t have. You can have Outlook forward your mail to your Dialpost address instead.',
    },
    exmail: {
      name: 'Tencent Exmail',
      help: 'In Exmail on the web, turn on IMAP/SMTP under Settings. If secure login is on, generate a client password there; otherwise use your mail password.',
    },
    neteaseEnterprise: {
      name: 'NetEase Enterprise',
      help: 'Use your mail password. If your company requires an authorisation code, create one under Settings in the web mailbox and use that.',
    },
    chinaMobile: {
      name: '139 Mail',
      help: 'In 139 Mail on the web, open Settings, turn on IMAP/SMTP and get an authorisation code.',
    },
    chinaTelecom: {
      name: '189 Mail',
      help: 'In 189 Mail on the web, open Settings, turn on IMAP/SMTP and generate a client password.',
    },
    sina: {
      name: 'Sina Mail',
      help: 'In Sina Mail on the web, open Settings, turn on IMAP/SMTP and copy the authorisation code.',
    },
    sohu: {
      name: 'Sohu Mail',
      help: 'In Sohu Mail on the web, open Settings, turn on IMAP/SMTP and generate a separate password for mail apps.',
    },
    aliyun: {
      name: 'Aliyun Mail',
      help: 'In Aliyun Mail on the web, open the security settings and generate a password for other mail apps.',
    },
    yahoo: {
      name: 'Yahoo Mail',
      help: 'Your Yahoo password won’t work here. On Yahoo’s Account Security page, generate an app password.',
    },
    fastmail: {
      name: 'Fastmail',
      help: 'In Fastmail, open Settings → Privacy & Security and create an app password with access to mail.',
    },
    zoho: {
      name: 'Zoho Mail',
      help: 'Turn on IMAP in Zoho Mail’s settings, then create an app password under Security in your Zoho account.',
    },
  },
  errors: {
    invalidAccountAddress: 'Enter the whole address, such as name@company.example.',
    invalidHost: 'A server name looks wrong. It should be like imap.company.example.',
    homeAddressNotAddable: 'That’s a Dialpost address. Sign in with its number to use it.',
    duplicateAccount: 'You’ve already added this address.',
    tooManyAccounts: 'You can add up to 20 accounts. Remove one first.',
    tooManyConnectionTests: 'Too many attempts. Try again in an hour.',
    tooManySyncRequests: 'We’ve only just checked. Try again in a few minutes.',
  },
} as const
