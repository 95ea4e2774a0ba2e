export const english = {
  languageName: 'English',
  layout: { pages: 'Pages', language: 'Language', operator: 'Who runs this service' },
  mail: {
    signIn: {
      subject: 'Your Sobra sign-in code',
      instruction: 'Enter this code in Sobra to sign in:',
    },
    deleteAccount: {
      subject: 'Your code to delete your Sobra account',
      instruction: 'Enter this code to delete your Sobra account and its records for good:',
    },
    describeExpiry: (minutes: number) =>
      `It works once, for ${minutes} minutes. Do not share it with anyone. If you did not ask for it, ignore this message.`,
  },
  privacy: {
    title: 'Privacy policy',
    summary: 'Your costs and prices stay on your phone. They reach our server only if you sign in.',
    sections: [
      {
        heading: 'Without an account',
        paragraphs: [
          'Your platforms, cost structures and calculations are stored only on your device. To get an exchange rate, the app sends us the two currencies and no amount.',
        ],
      },
      {
        heading: 'With an account',
        paragraphs: [
          'We store your e-mail address and a copy of your platforms, cost structures and saved calculations. We use them only to sign you in and to keep your devices in step. We do not sell them or use them for advertising.',
          'Our mail provider receives your address to deliver each code. To stop abuse, we keep each request for a code for about a day, with the e-mail address and a scrambled form of the IP address.',
        ],
      },
      {
        heading: 'Crash reports',
        paragraphs: [
          'When the app fails, it may send a report to Google’s Firebase Crashlytics. A report says where in the app the failure happened, with the device model, the system version and an installation identifier. It holds no product name or amount.',
        ],
      },
      {
        heading: 'Purchases and ads',
        paragraphs: [
          'The App Store or Google Play handles payment for Premium, and we never see your payment details. The free version shows only Sobra’s own banner, if you allow it, and nothing tracks you.',
        ],
      },
      {
        heading: 'How long we keep data',
        paragraphs: [
          'Records stay until you delete them. The contents of a deleted record are erased after 30 days, and only a marker remains so that an old device cannot bring it back. A sign-in ends after 90 days without use.',
          'Deleting your account erases your address and records at once. We keep only random identifiers that confirm the deletion. Older backups may hold a copy until they are replaced, and the deletion is applied again if one is restored.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'You can see, correct, export and delete your records in the app. To delete your account, use “Delete my data” in Settings, or the deletion page linked below. For any other request, write to us.',
        ],
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary: 'Sobra helps you work out what to charge. By using it, you accept these terms.',
    sections: [
      {
        heading: 'Prices are estimates',
        paragraphs: [
          'Each result depends on the costs and fees in the app. Marketplaces change their fees, which also vary by category and seller, and your bank may use another exchange rate. Check them before you list a product.',
          'The price you charge is your decision. Sobra gives no tax or accounting advice and is not connected to any marketplace it names.',
        ],
      },
      {
        heading: 'Your account and records',
        paragraphs: [
          'An account is optional. Anyone who can read your e-mail can sign in as you, so keep it safe and never share a code.',
          'Your records are yours. You let us store them only to back them up and sync them. We may close an account that is used to break the law or to disrupt the service.',
        ],
      },
      {
        heading: 'Premium',
        paragraphs: [
          'The App Store or Google Play charges the price shown before you buy. Monthly and yearly plans renew automatically unless you cancel in the store at least 24 hours before the period ends. The lifetime plan is one payment.',
          'Deleting the app or your account does not cancel a subscription. Refunds follow the store’s rules and the law where you live.',
        ],
      },
      {
        heading: 'Availability and liability',
        paragraphs: [
          'Sync and exchange rates may be unavailable at times, and the rest of the app works without them. As far as the law allows, Sobra is provided as it is, and we are not liable for lost profit. Nothing here limits your rights as a consumer.',
        ],
      },
      {
        heading: 'Changes',
        paragraphs: [
          'This page always shows the current terms. If you disagree with a change, you can export your calculations and delete your account at any time.',
        ],
      },
    ],
  },
  deleteAccount: {
    title: 'Delete your account',
    summary: 'You do not need the app. We send a code to your e-mail to confirm that it is you.',
    emailLabel: 'Your account’s e-mail',
    sendCode: 'Send code',
    describeSentCode: (email: string, minutes: number) =>
      `We sent a code to ${email}. It works for ${minutes} minutes.`,
    codeLabel: 'Code',
    warning: 'This cannot be undone.',
    confirm: 'Delete my account',
    startAgain: 'Ask for another code',
    deleted: 'Your account and its records were deleted.',
    noAccount: 'There is no account with this e-mail, so there is nothing to delete.',
    describeRateLimit: (minutes: number) =>
      `Wait before asking for another code. Try again in ${minutes} min.`,
    errors: {
      invalid_email: 'Enter an e-mail address such as name@example.com.',
      mail_unavailable: 'We could not send the e-mail. Check the address and try again.',
      wrong_code: 'That code is not right. Check the e-mail and try again.',
      expired_code: 'That code has expired or was already used. Ask for a new one.',
      too_many_attempts: 'Too many wrong tries. Ask for a new code, or try again tomorrow.',
    },
    sections: [
      {
        heading: 'What is deleted',
        paragraphs: [
          'Your e-mail address, your sign-ins, and every platform, cost structure and calculation on our server, at once. Older backups may hold a copy until they are replaced.',
        ],
      },
      {
        heading: 'What stays',
        paragraphs: [
          'The records on your phone stay there until you use “Delete my data” in the app’s Settings or uninstall it.',
          'A Premium subscription goes on until you cancel it in the App Store or Google Play.',
        ],
      },
    ],
  },
};
