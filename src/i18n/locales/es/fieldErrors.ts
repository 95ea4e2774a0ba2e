import type { fieldErrors as english } from '../en/fieldErrors';

export const fieldErrors: typeof english = {
  required: 'Completa este campo.',
  notANumber: 'Este no es un número válido.',
  negative: 'No puede ser negativo.',
  zero: 'Debe ser mayor que cero.',
  notWhole: 'Usa un número entero.',
  otherCurrency: 'Este importe está en otra moneda.',
  ambiguousMark:
    'Tres dígitos tras el separador pueden ser miles o decimales. Escribe {{thousands}} o {{decimal}}.',
  tooManyDecimals_one: 'Usa como máximo {{count}} decimal.',
  tooManyDecimals_other: 'Usa como máximo {{count}} decimales.',
  tooLarge: 'El máximo es {{max}}.',
  tooLong: 'Usa como máximo {{max}} caracteres.',
  belowStart: 'No puede ser menor que el inicio del tramo.',
  notAscending: 'Debe ser mayor que el anterior.',
  overlap: 'Se superpone al tramo {{bandNumber}}.',
};
