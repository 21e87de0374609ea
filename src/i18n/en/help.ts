export const help = {
  title: 'Help centre',
  search: 'Search help',
  noSelection: 'Choose an article to read it here',
  contact: 'Still need help?',
  contactHint: 'Write to customer service',
  topics: {
    account: 'Your account',
    mail: 'Mail',
    drive: 'Drive',
    tools: 'Notes, AI and bills',
  },
  articles: {
    signIn: {
      title: 'Signing in with your number',
      body: `Your mobile number is both your login and your mail address, so there is no password to forget.
Tap One-tap sign-in. If your carrier can confirm your SIM, you’re in. Otherwise we text you a 6-digit code, which works for 5 minutes.
If the code doesn’t arrive, you can ask for a new one after 60 seconds, up to 10 times a day. After 5 wrong attempts you need a new code, and after 15 in a day sign-in is locked for a while.
Never give the code to anyone. Customer service doesn’t need it.`,
    },
    numberChange: {
      title: 'If your number changes owner',
      body: `Carriers give unused numbers to new people. To keep your mail from reaching them, we separate an account from its number when the carrier reports a new owner, or when the carrier can’t vouch for it and it hasn’t been used for 180 days.
Whoever signs in next gets a new, empty mailbox. The old account keeps its mail, files and notes, but its devices are signed out and its shared links stop working.
If the old account is yours, or you have changed your phone number, sign in with the number that you have now and write to customer service. After checking who you are, we can restore a separated account under that number.`,
    },
    devices: {
      title: 'A lost phone or an unknown sign-in',
      body: `When your account is signed in on a new device, your other devices tell you. To remove one:
1. Open Me → Signed-in devices.
2. Tap Sign out beside the device. It loses access at once.
If your phone was lost or stolen, also ask your carrier to block the SIM. Anyone who has it can sign in again.
A device that isn’t used for 90 days is signed out by itself.`,
    },
    privacy: {
      title: 'How your data is protected',
      body: `The connection to Dialpost is encrypted, and so is the stored content of your mail, files and notes. Dialpost holds those keys, so that it can search, sync and deliver for you. File names and sizes are not encrypted.
Vault files and their names are encrypted on your phone before they are uploaded.
Customer service sees your number, your chat and your feedback. Its tools can’t open your mail, files or notes.
The AI tools get your text only after you tap one of them. Pictures that a mail loads from the internet stay hidden until you tap Show images.`,
    },
    exportAndDelete: {
      title: 'Export your data or delete your account',
      body: `Me → Export your data downloads your mail, files or notes as a ZIP file. Mail comes as mbox files, which most mail programs can import.
An export leaves out group files and the drive’s Trash. Export vault files from the vault.
To close your account, open Me → Delete account and type your number. Your mail, files, vault, backups and notes are deleted for good, and nobody can restore them.`,
    },
    addAccount: {
      title: 'Add another mailbox',
      body: `You can add up to 20 accounts, such as QQ Mail, 163, Gmail, iCloud or a company mailbox with IMAP. Outlook and Hotmail can’t be added.
1. Open Me → Accounts → Add account.
2. Enter the address. For most providers, we fill in the servers.
3. Enter the authorisation code or app password. The form says where to get it.
4. Tap Test and add. Nothing is saved until the test passes.
Switch accounts with the avatars at the top of the Inbox. If it says that a password no longer works, tap Re-enter.
Removing an account deletes our copy of its mail. The mail stays with your provider.`,
    },
    sending: {
      title: 'Sending mail and large attachments',
      body: `Write to a mail address, or just a mobile number to reach its Dialpost mailbox. Drafts save every 10 seconds, and you have 5 seconds to undo a send.
A mail can have 100 recipients and be 50 MB in size. A file that doesn’t fit is stored in your drive and goes as a link that works for 30 days.
A mail that isn’t sent yet waits in the Outbox, which says why. From there you can try again, edit it or discard it. Trying again skips the people who already have it.`,
    },
    sharing: {
      title: 'Share mail through a messenger',
      body: `Open a mail and tap Share to pass it on as a link, as one long screenshot, or as its attachments.
To write to someone whose address you don’t know, choose Send via messenger in a new mail. You get a link to send in any chat app.
Anyone with the link can read the mail and download its attachments for 7 days. To stop that sooner, open Me → Shared links, choose the link and tap Revoke link.`,
    },
    alerts: {
      title: 'Notifications and SMS alerts',
      body: `Me → Notifications has two switches. Push notifications show the sender and subject. SMS alerts only say that there is new mail, at most once every 10 minutes for each account and 20 times a day.
Only unread mail that arrives in an Inbox sets off an alert. Spam never does.
If you get no notifications, open that screen. It tells you if your phone has turned them off, or if they only arrive while Dialpost is open. SMS alerts reach you even when the app is closed.`,
    },
    offline: {
      title: 'Using Dialpost offline',
      body: `Without a connection you can read recent mail, and the mail and notes that you have opened before.
You can also write, move, mark and delete mail. Your changes, outgoing mail and uploads wait on your phone, and are sent when you’re back online with Dialpost open.
Signing out deletes whatever hasn’t been sent yet. We warn you first.`,
    },
    storage: {
      title: 'When your storage is full',
      body: `Your drive, vault, recordings and Dialpost mailbox share one storage space. Me shows how much each uses.
An upload that doesn’t fit is refused with “Storage full”. New mail still arrives for a while, up to 1 GB over your limit. To make room:
1. In Drive, sort by size and delete large files that you don’t need.
2. Empty the drive’s Trash. Deleted files stay there for 30 days, so that you can restore them, and use storage until then.
3. Empty Trash and Spam in your mailbox.
We never limit upload or download speed, and an interrupted upload continues where it stopped.`,
    },
    backup: {
      title: 'Back up photos and free up space',
      body: `In Drive → Backup, turn on Photos and videos, Contacts or Messenger files. The copies appear in your drive, in folders of their own.
Dialpost can’t look inside other apps. To back up a file from a chat, share it to Dialpost or import it from Files.
With Wi-Fi only on, backup pauses on mobile data. Your phone decides when it may run in the background, so keep Dialpost open for a large first backup. If you see Grant access, tap it to allow the permission.
Free up space removes photos and videos from your phone only after checking that your drive has an identical copy. If you use iCloud Photos, they are also deleted from iCloud and your other devices.
To get things back, use Photo timeline and Restore contacts on the same screen.`,
    },
    vault: {
      title: 'The vault and its PIN',
      body: `Files in Drive → Vault are encrypted on your phone before they are uploaded. You open the vault with a 6-digit PIN, or with your face or fingerprint if you turn that on. Unlocking needs a connection.
The vault locks when you leave Dialpost, and after 5 minutes without a touch.
After 5 wrong PINs in a row, the vault locks for 15 minutes on all of your devices.
If you forgot your PIN, nobody can recover the files, not even customer service. “Forgot PIN?” lets you reset the vault, which deletes its files so that you can start again.
Vault files use your storage, and can’t be shared by link or put in a group. A deleted one skips the Trash, and a copy that you export isn’t encrypted.`,
    },
    groups: {
      title: 'Share files with a group',
      body: `A group is a shared folder for up to 200 people.
1. Open Drive → Groups and create a group.
2. Invite people by phone number, or share the invitation link.
Members can open every file, upload, and delete their own files. They also see each other’s phone numbers. A file uses the storage of the person who uploaded it.
Only the owner can invite or remove members, and delete the group with all of its files.`,
    },
    recording: {
      title: 'Record and transcribe a meeting',
      body: `In Notes, tap Record. The transcript appears as people talk, labelled Speaker 1, Speaker 2 and so on. You can rename the speakers at any time, and correct the text after you stop.
A recording can last 4 hours. Keep Dialpost open while you record. If it pauses, for a call or because you left the app, the audio so far is safe. Offline, the recording stays on your phone and is transcribed when you reconnect.
Speakers are told apart best when they take turns, close to the phone.
The audio is saved in your drive, under Recordings. Members of the AI tools beta can also get minutes.`,
    },
    scan: {
      title: 'Turn a photo of text into a note',
      body: `In Notes, tap Scan image, then take a photo or choose a picture of up to 25 MB. Its text becomes a note that you can edit. Offline, the scan waits until you reconnect.
Scanning reads printed Chinese and English. Hold the phone straight above the page, in even light. Handwriting and pages with several columns don’t work well.`,
    },
    ai: {
      title: 'Join the AI tools beta',
      body: `The AI tools write a mail from your prompt, summarise a mail, draft a reply and write meeting minutes.
In Me, tap Join beside AI tools beta. Once we approve you, the tools appear on all of your devices.
Your text goes to the AI only when you tap a tool, and nothing that it writes is sent without you. It can be wrong, so read it first.
You can make 60 requests an hour. If you see “AI unavailable, try later”, your own text is still there.`,
    },
    bills: {
      title: 'Bills, invoices and perks',
      body: `The Bills tab appears only if your number belongs to our carrier. We check that with the carrier every day.
It shows each month’s phone bill with its line items. Invoices download as PDF files, and are kept in your drive. Each perk can be claimed once, before it expires.
If the carrier can’t be reached, you see the last bill that we fetched, with its date. You can’t pay a bill in Dialpost.`,
    },
  },
} as const
