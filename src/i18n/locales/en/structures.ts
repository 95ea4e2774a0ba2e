export const structures = {
  new: 'New structure',
  emptyTitle: 'How do you sell direct?',
  emptyMessage:
    'List the costs of a sale once, then pick that structure in the Calculator like any platform.',
  otherCurrencies_one:
    '{{count, integer}} structure uses another currency. Change the currency in Settings to see it.',
  otherCurrencies_other:
    '{{count, integer}} structures use another currency. Change the currency in Settings to see them.',
  locked: {
    title: 'The right price outside the marketplaces too',
    message: 'Set up the costs of each way you sell, and see which leaves you more. No ads.',
    editorTitle: 'Structures are part of Premium',
    kept_one:
      'Your structure is kept, and comes back with Premium. History and exports still work.',
    kept_other:
      'Your {{count, integer}} structures are kept, and come back with Premium. History and exports still work.',
    demoLabel: 'Example',
    demoCaption: 'Example price for a {{pct}} margin',
    demoNote: 'Example rates. With Premium you set your own.',
  },
  startersTitle: 'Start from an example',
  exampleRates: 'These rates are examples. Replace them with what you really pay.',
  starters: {
    social: {
      name: 'WhatsApp / Instagram',
      shortName: 'WhatsApp',
    },
    shop: {
      name: 'Physical shop',
      shortName: 'Shop',
    },
    webStore: {
      name: 'Own web store',
      shortName: 'Site',
    },
  },
  starterLines: {
    pixFee: 'Pix fee',
    transferFee: 'Transfer fee',
    delivery: 'Delivery',
    exchanges: 'Exchanges and losses',
    cardMachine: 'Card machine',
    bag: 'Bag',
    rent: 'Rent and bills',
    onlinePayment: 'Card fee',
    freeShipping: 'Free shipping',
    advertising: 'Advertising',
  },
  kinds: {
    fixed: 'Fixed',
    pctOfPrice: '% of price',
    pctOfCost: '% of cost',
  },
  editor: {
    editTitle: 'Edit structure',
    namePlaceholder: 'For example, Sunday market',
    sample: {
      productCost: 'Try a product cost',
      marginPct: 'Try a margin',
    },
    noPrice: 'Check the values below to see the price.',
    linesTitle: 'Costs of each sale',
    line: 'Cost {{number}}',
    label: 'Name of the cost',
    labelPlaceholder: 'Delivery, card fee, tax…',
    kind: 'Kind of cost',
    amount: 'Amount per sale',
    percentage: 'Percentage',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    addLine: 'Add cost',
    lineRemoved: 'Cost removed.',
    lineLimit: 'A structure holds up to {{max}} costs.',
    noLines: 'Add at least one cost.',
    saved: 'Structure saved. Use it in the Calculator.',
  },
};
