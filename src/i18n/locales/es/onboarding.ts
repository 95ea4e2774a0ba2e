import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Cuánto cobrar y cuánto te sobra.',
  start: 'Empezar',
  features: {
    price: {
      title: 'El precio justo, al centavo',
      detail: 'Con comisión, cargo fijo y envío',
    },
    compare: {
      title: 'Dónde ganas más',
      detail: 'Tus marketplaces, lado a lado',
    },
    history: {
      title: 'Historial e informes',
      detail: 'PDF y Excel, incluso sin conexión',
    },
  },
};
