export const accountData = {
  export: {
    title: 'Export your data',
    introduction: 'Each export is one ZIP file. When it has downloaded, you choose where it goes.',
    mail: { title: 'Mail', contents: 'All your accounts, as one mbox file per folder' },
    files: { title: 'Files', contents: 'Your drive, in its folders' },
    notes: { title: 'Notes', contents: 'Text files, with transcripts and minutes' },
    action: 'Export',
    actionLabel: 'Export {{name}}',
    progress: 'Downloading, {{size}} so far',
    omissions:
      'Not included: group files and the drive’s Trash. Export vault files from the vault.',
    offline: 'Offline. Connect to export your data.',
    failed: 'The export didn’t finish. Check your connection and the free space on this phone.',
    stop: { title: 'Stop the export?', message: 'It hasn’t finished downloading.', action: 'Stop' },
  },
  deletion: {
    title: 'Delete account',
    heading: 'This deletes everything, for good',
    explanation: 'Nobody can bring it back, not even customer service. You lose:',
    losses: {
      mail: 'All mail at {{address}}, with your drafts and unsent mail',
      files: 'Your drive, vault and backups, including photos that you removed from your phone',
      notes: 'Your notes, recordings and transcripts',
      sharing: 'Your shared links, and the files that you uploaded to groups',
      accounts: 'The accounts that you added. Their mail stays with their providers',
    },
    groups:
      'A group that you own passes to its longest-standing member. Your phone plan doesn’t change.',
    exportFirst: 'Export your data first',
    phone: 'Your phone number',
    phoneHint: 'Type it to confirm that you mean this account.',
    phoneMismatch: 'That isn’t this account’s number.',
    action: 'Delete my account',
    done: 'Your account has been deleted',
  },
} as const
