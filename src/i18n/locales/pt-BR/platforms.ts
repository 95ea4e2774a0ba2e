import type { platforms as english } from '../en/platforms';

export const platforms: typeof english = {
  add: 'Adicionar plataforma',
  createFirst: 'Crie sua primeira plataforma',
  emptyTitle: 'Onde você vende?',
  emptyMessage:
    'Adicione um marketplace uma vez e todo preço já inclui comissão, taxa fixa e frete.',
  otherCurrencies_one: '{{count}} plataforma usa outra moeda. Mude a moeda em Ajustes para vê-la.',
  otherCurrencies_other:
    '{{count}} plataformas usam outra moeda. Mude a moeda em Ajustes para vê-las.',
  lastChecked: 'Taxas conferidas em {{date}}',
  confirmFees: 'Confirmar',
  feesConfirmed: 'Taxas confirmadas.',
};
