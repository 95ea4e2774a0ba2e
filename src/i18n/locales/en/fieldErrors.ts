export const fieldErrors = {
  required: 'Fill this in.',
  notANumber: 'This is not a valid number.',
  negative: 'It cannot be negative.',
  zero: 'It must be greater than zero.',
  notWhole: 'Use a whole number.',
  otherCurrency: 'This amount is in another currency.',
  ambiguousMark:
    'Three digits after the separator could be thousands or decimals. Type {{thousands}} or {{decimal}}.',
  tooManyDecimals_one: 'Use at most {{count}} decimal place.',
  tooManyDecimals_other: 'Use at most {{count}} decimal places.',
  tooLarge: 'The maximum is {{max}}.',
  tooLong: 'Use at most {{max}} characters.',
  belowStart: 'It cannot be below the start of the band.',
  notAscending: 'It must be above the previous one.',
  overlap: 'Overlaps band {{bandNumber}}.',
};
