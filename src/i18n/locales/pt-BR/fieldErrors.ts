import type { fieldErrors as english } from '../en/fieldErrors';

export const fieldErrors: typeof english = {
  required: 'Preencha este campo.',
  notANumber: 'Este não é um número válido.',
  negative: 'Não pode ser negativo.',
  zero: 'Precisa ser maior que zero.',
  notWhole: 'Use um número inteiro.',
  otherCurrency: 'Este valor está em outra moeda.',
  ambiguousMark:
    'Três dígitos depois do separador podem ser milhares ou decimais. Digite {{thousands}} ou {{decimal}}.',
  tooManyDecimals_one: 'Use no máximo {{count}} casa decimal.',
  tooManyDecimals_other: 'Use no máximo {{count}} casas decimais.',
  tooLarge: 'O máximo é {{max}}.',
  tooLong: 'Use no máximo {{max}} caracteres.',
  belowStart: 'Não pode ser menor que o início da faixa.',
  notAscending: 'Precisa ser maior que o anterior.',
  overlap: 'Sobrepõe a faixa {{bandNumber}}.',
};
