import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  currency: 'Moneda',
  language: 'Idioma',
  deviceLanguage: 'Igual que el dispositivo',
  rounding: 'Redondeo',
  roundings: {
    none: 'Ninguno',
    ninety: 'Termina en {{mark}}90',
    ninetyNine: 'Termina en {{mark}}99',
    whole: 'Número entero',
  },
  roundingNote: 'El precio siempre se redondea hacia arriba, para que no quedes bajo tu meta.',
  wholeUnitsNote: 'En esta moneda, el precio se redondea hacia arriba a unidades enteras.',
};
