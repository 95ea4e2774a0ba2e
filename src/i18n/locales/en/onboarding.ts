export const onboarding = {
  tagline: 'Know what to charge and what is left.',
  start: 'Get started',
  features: {
    price: {
      title: 'The right price, to the cent',
      detail: 'With commission, fixed fees and shipping',
    },
    compare: {
      title: 'Where you earn most',
      detail: 'Your marketplaces, side by side',
    },
    history: {
      title: 'History and reports',
      detail: 'PDF and Excel, even offline',
    },
  },
};
