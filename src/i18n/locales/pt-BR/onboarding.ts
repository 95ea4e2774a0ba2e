import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Saiba quanto cobrar e quanto sobra.',
  start: 'Começar',
  features: {
    price: {
      title: 'O preço certo, no centavo',
      detail: 'Com comissão, taxa fixa e frete',
    },
    compare: {
      title: 'Onde você ganha mais',
      detail: 'Seus marketplaces, lado a lado',
    },
    history: {
      title: 'Histórico e relatórios',
      detail: 'PDF e Excel, mesmo sem internet',
    },
  },
};
