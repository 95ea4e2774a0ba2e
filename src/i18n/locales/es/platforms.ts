import type { platforms as english } from '../en/platforms';

export const platforms: typeof english = {
  add: 'Agregar plataforma',
  createFirst: 'Crea tu primera plataforma',
  emptyTitle: '¿Dónde vendes?',
  emptyMessage:
    'Agrega un marketplace una vez y cada precio incluirá su comisión, cargo fijo y envío.',
  otherCurrencies_one:
    '{{count}} plataforma usa otra moneda. Cambia la moneda en Ajustes para verla.',
  otherCurrencies_other:
    '{{count}} plataformas usan otra moneda. Cambia la moneda en Ajustes para verlas.',
  lastChecked: 'Tarifas revisadas el {{date}}',
  confirmFees: 'Confirmar',
  feesConfirmed: 'Tarifas confirmadas.',
};
