export const product = {
  title: 'Product',
  latestPrice: 'Latest price · {{date}}',
  feesChanged: 'The fees have changed since. Today this price leaves {{profit}} ({{margin}}).',
  delete: 'Delete product',
  deleted: 'Product deleted.',
  rename: {
    action: 'Rename',
    hint: 'Every entry of this product gets the new name.',
    done: 'Product renamed.',
  },
  merge: {
    title: 'Merge the two products?',
    message:
      'History already has “{{name}}”. The entries of both become one product, and this cannot be undone.',
    confirm: 'Merge',
  },
  chart: {
    title: 'Over time',
    price: {
      title: 'Price ({{symbol}})',
      label: 'Price over time, one line per platform',
    },
    margin: {
      title: 'Net margin',
      label: 'Net margin over time, one line per platform',
    },
    dayPattern: 'MMM d',
    onePointHint: 'Save this product again to see a trend.',
    isolateHint: 'Tap a platform to see only its line.',
  },
  saved: {
    title: 'Saved calculation',
    feesTitle: 'Fees used then',
    feesNote: 'Changing or deleting these fees never changes this calculation.',
    date: 'Saved on',
  },
  sideBySide: {
    title: 'Side by side',
    pickFirst: 'Pick two entries',
    pickSecond: 'Pick one more',
    differentCurrencies:
      'These two are in different currencies, so only their margins can be compared.',
  },
  changes: {
    title: 'What changed',
    total: 'Change in profit per sale',
    note: 'From the left entry to the right one. Each line is what one change did to the profit, after the changes above it.',
    none: 'Nothing that affects the profit has changed.',
    causes: {
      goods: 'Product cost',
      otherCosts: 'Other costs',
      fees: 'Fees',
      price: 'New price',
      target: 'New target',
      repricing: 'Price to keep the old target',
    },
  },
  rerun: {
    action: 'Re-run with today’s inputs',
    draftReplaced: 'This replaced what you had typed.',
    chooseAnother: 'Choose another platform',
    deleted: {
      title: '{{name}} was deleted',
      message: 'Re-run with the fees saved in this calculation, or on another platform.',
      confirm: 'Use the saved fees',
    },
    locked: {
      title: '{{name}} needs Premium',
      message:
        'Cost structures are part of Premium. You can still re-run this product on a platform.',
      confirm: 'See Premium',
    },
    otherCurrency: {
      title: 'Switch to {{saved}}?',
      message:
        'This calculation is in {{saved}}, and you are pricing in {{current}}. You can switch back in Settings.',
      confirm: 'Switch to {{saved}}',
    },
  },
  latestComparison: 'Latest comparison · {{date}}',
};
