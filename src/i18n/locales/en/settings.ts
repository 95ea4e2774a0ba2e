export const settings = {
  currency: 'Currency',
  language: 'Language',
  deviceLanguage: 'Same as the device',
  rounding: 'Rounding',
  roundings: {
    none: 'None',
    ninety: 'Ends in {{mark}}90',
    ninetyNine: 'Ends in {{mark}}99',
    whole: 'Whole number',
  },
  roundingNote: 'Prices are always rounded up, so you never fall under your target.',
  wholeUnitsNote: 'Prices in this currency are rounded up to whole units.',
};
