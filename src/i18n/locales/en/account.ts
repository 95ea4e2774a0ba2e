export const account = {
  section: 'Backup and sync',
  signIn: 'Sign in',
  signInAgain: 'Sign in again',
  signInBenefit: 'Back up your data and use it on other devices',
  signedInAs: 'Signed in as {{email}}',
  signedOutNote: 'The data on this device belongs to {{email}}.',
  sessionExpired: 'Your sign-in ended. Your data is still on this device.',
  unavailable: {
    title: 'Sign-in is not available',
    message: 'This version of Sobra keeps your data only on this device.',
  },
  sync: {
    syncing: 'Syncing…',
    synced: 'Synced',
    offline: 'Offline',
    updateRequired: 'Update Sobra to keep syncing',
    lastSync: 'Last sync: {{time}}',
    never: 'Not synced yet',
    waiting_one: '{{count, integer}} change waiting',
    waiting_other: '{{count, integer}} changes waiting',
    rejected_one:
      '{{count, integer}} item was not accepted by the server. It stays on this device, without a backup.',
    rejected_other:
      '{{count, integer}} items were not accepted by the server. They stay on this device, without a backup.',
    now: 'Sync now',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays on this device, and stops syncing until you sign in again.',
    unsent_one:
      '{{count, integer}} change has no backup yet. It stays on this device, and is sent when you sign in again.',
    unsent_other:
      '{{count, integer}} changes have no backup yet. They stay on this device, and are sent when you sign in again.',
  },
  email: {
    title: 'Keep your prices safe',
    message: 'Sign in with a code that we send to your e-mail.',
    deletionTitle: 'Confirm that it is you',
    deletionMessage: 'Sign in to finish deleting your account and data.',
    label: 'E-mail',
    hint: 'No password needed. Your first code creates the account.',
    invalid: 'Enter an address like name@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a code to {{email}}',
    label: '{{length}}-digit code',
    hint: 'It works for {{minutes}} minutes. If it does not arrive, look in your spam.',
    incomplete: 'Enter all {{length}} digits.',
    paste: 'Paste code',
    nothingToPaste: 'Copy the code from the e-mail first, or type it.',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'New code sent.',
    changeEmail: 'Use another e-mail',
  },
  errors: {
    wrongCode: 'That code is not right. Check the latest e-mail and try again.',
    expiredCode: 'That code has expired or was already used. Ask for a new one.',
    tooManyAttempts:
      'Too many wrong tries. Ask for a new code. If that one is refused too, try tomorrow.',
    rateLimited: 'A code was sent recently. You can ask for another in {{wait}}.',
    mailUnavailable: 'We could not send the e-mail. Check the address and try again.',
    unreachable: 'No connection. Check your internet and try again.',
    server: 'Something went wrong on our side. Try again in a moment.',
  },
  conflict: {
    title: 'Data from another account',
    message: 'The data on this device belongs to {{owner}}. Nothing has been sent to {{email}}.',
    sameEmailMessage:
      'The data on this device belongs to an earlier account of {{email}}, which no longer exists. It has no backup.',
    copy: 'Copy to this account',
    copyDetail: 'Keeps everything, and adds it to the account you are signing in to.',
    erase: 'Erase from this device',
    eraseDetail: 'Every change was already sent to the other account.',
    eraseAllDetail: 'All of it is lost for good.',
    eraseUnsent_one: '{{count, integer}} change was never sent, and is lost for good.',
    eraseUnsent_other: '{{count, integer}} changes were never sent, and are lost for good.',
  },
  deletion: {
    title: 'Delete my data',
    warning: 'This cannot be undone.',
    exportFirst: 'Export your history first',
    listTitle: 'What is deleted',
    accountItem: 'Your account and its backup',
    deviceItem: 'Your data on this device',
    deviceItemDetail: 'Platforms, structures, history, drafts and Sobra’s copies of exported files',
    otherDevicesNote: 'They are signed out, and keep their own copy until you delete it there.',
    signedOutNote: 'You are signed out, so its copy remains. Sign in first to delete that too.',
    subscriptionNote: 'If you subscribe, you are charged until you cancel in your app store.',
    word: 'DELETE',
    confirmLabel: 'Type {{word}} to confirm',
    submitAccount: 'Delete account and data',
    submitDevice: 'Delete from this device',
    pending: {
      title: 'Deletion pending',
      running: 'Deleting…',
      summary: 'Sync is off until the server confirms.',
      message:
        'Sobra keeps trying until the server confirms. Then it clears this device, including anything you save in the meantime.',
      signInMessage:
        'Your sign-in ended before the server confirmed. Sign in as {{email}} to finish.',
    },
    deviceOnly: {
      action: 'Clear only this device',
      message:
        'The request to delete {{email}} is dropped, and the account’s copy remains on the server.',
    },
    done: {
      title: 'Your data was deleted',
      accountDeleted: 'Your account is gone from the server, and this device was cleared.',
      newerAccountKept:
        'The account had already been deleted, and this device was cleared. A newer account with the same e-mail was kept.',
      deviceErased: 'This device was cleared. If you have an account, its copy remains.',
    },
    keptTitle: 'What stays',
    otherDevices: 'Data on your other devices',
    accountCopy: 'Your account, if you have one',
    subscription: 'A Premium subscription',
  },
  benefits: {
    backup: {
      title: 'Automatic backup',
      detail: 'Platforms, structures and history',
    },
    devices: {
      title: 'The same on every device',
      detail: 'What you save offline is sent later',
    },
  },
};
