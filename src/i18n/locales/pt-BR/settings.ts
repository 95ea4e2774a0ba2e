import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  currency: 'Moeda',
  language: 'Idioma',
  deviceLanguage: 'Igual ao do aparelho',
  rounding: 'Arredondar',
  roundings: {
    none: 'Não',
    ninety: 'Final {{mark}}90',
    ninetyNine: 'Final {{mark}}99',
    whole: 'Valor inteiro',
  },
  roundingNote: 'O preço é sempre arredondado para cima, para você não ficar abaixo da meta.',
  wholeUnitsNote: 'Nesta moeda, o preço é arredondado para cima em valores inteiros.',
};
