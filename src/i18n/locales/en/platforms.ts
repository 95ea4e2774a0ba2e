export const platforms = {
  add: 'Add platform',
  createFirst: 'Create your first platform',
  emptyTitle: 'Where do you sell?',
  emptyMessage:
    'Add a marketplace once, and every price will include its commission, fixed fee and shipping.',
  otherCurrencies_one:
    '{{count}} platform uses another currency. Change the currency in Settings to see it.',
  otherCurrencies_other:
    '{{count}} platforms use another currency. Change the currency in Settings to see them.',
  lastChecked: 'Fees checked {{date}}',
  confirmFees: 'Still right',
  feesConfirmed: 'Fees confirmed.',
};
