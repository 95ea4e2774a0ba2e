export const premium = {
  name: 'Sobra Premium',
  title: 'Premium',
  upgrade: 'Upgrade to Premium',
  upgradeDetail: 'Your own cost structures, and no ads.',
  headline: 'Know what is left, wherever you sell',
  benefits: {
    structures: 'Your own costs for WhatsApp, shop and site',
    compare: 'Direct sales next to your marketplaces',
    noAds: 'No ads',
  },
  yourPlan: 'Your plan',
  plans: {
    yearly: {
      name: 'Yearly',
      billing: 'Per year',
      terms: '{{price}} per year. Renews until you cancel.',
    },
    monthly: {
      name: 'Monthly',
      billing: 'Per month',
      terms: '{{price}} per month. Renews until you cancel.',
    },
    lifetime: {
      name: 'Lifetime',
      billing: 'Pay once',
      terms: 'One payment of {{price}}. No subscription.',
    },
  },
  saving: 'Save {{pct}}',
  subscribe: 'Subscribe',
  buyLifetime: 'Buy lifetime',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  renewalTerms:
    'Payment is charged to your {{storeName}} account when you confirm. A subscription renews automatically for the same period and price unless you cancel it in that account at least 24 hours before the period ends. You do not need a Sobra account.',
  loadingPrices: 'Getting the store’s prices…',
  unavailable: {
    title: 'The store is unavailable',
    message: 'Check your connection and that you are signed in to your {{storeName}} account.',
  },
  checkout: {
    pending: 'Waiting for your payment. Premium turns on by itself once the store confirms it.',
    purchaseCancelled: 'Purchase cancelled. You were not charged.',
    purchaseFailed:
      'The purchase did not go through. Try again, or tap Restore purchases if you were charged.',
    restoring: 'Looking for your purchases…',
    nothingToRestore: 'This {{storeName}} account has no active Premium purchase.',
    restoreFailed: 'Could not restore your purchases. Check your connection and try again.',
    unsaved:
      'Your purchase is safe, but this device could not save it. Free some space, then tap Restore purchases.',
  },
  welcome: 'Welcome to Premium.',
  activeHeadline: 'Premium is on. Happy selling!',
  activeDetail: 'Works on every device that uses your {{storeName}} account.',
  ads: {
    tag: 'Ad',
    result: 'See what this product leaves when you sell it direct.',
    history: 'Price your WhatsApp, shop and site sales too.',
  },
  consent: {
    question: 'May we show an ad here?',
    detail: 'Your choice. You can change it in Settings.',
    placements: 'Only on Result and History',
    granted: 'Allow ads',
    denied: 'No, thanks',
  },
  about: {
    title: 'About',
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    version: 'Sobra, version {{version}}',
  },
};
