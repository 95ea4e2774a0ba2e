import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  name: 'Sobra Premium',
  title: 'Premium',
  upgrade: 'Hazte Premium',
  upgradeDetail: 'Tus propias estructuras de costos, sin anuncios.',
  headline: 'Conoce cuánto sobra en cada canal',
  benefits: {
    structures: 'Tus costos en WhatsApp, local y web',
    compare: 'Venta directa junto a tus marketplaces',
    noAds: 'Sin anuncios',
  },
  yourPlan: 'Tu plan',
  plans: {
    yearly: {
      name: 'Anual',
      billing: 'Por año',
      terms: '{{price}} por año. Se renueva hasta que canceles.',
    },
    monthly: {
      name: 'Mensual',
      billing: 'Por mes',
      terms: '{{price}} por mes. Se renueva hasta que canceles.',
    },
    lifetime: {
      name: 'De por vida',
      billing: 'Pago único',
      terms: 'Un pago de {{price}}. Sin suscripción.',
    },
  },
  saving: 'Ahorra {{pct}}',
  subscribe: 'Suscribirme',
  buyLifetime: 'Comprar de por vida',
  restore: 'Restaurar compras',
  manage: 'Administrar suscripción',
  renewalTerms:
    'El pago se cobra a tu cuenta de {{storeName}} al confirmar. La suscripción se renueva automáticamente por el mismo período y precio, salvo que la canceles en esa cuenta al menos 24 horas antes de que termine el período. No necesitas una cuenta de Sobra.',
  loadingPrices: 'Consultando los precios de la tienda…',
  unavailable: {
    title: 'Tienda no disponible',
    message: 'Revisa tu conexión y que hayas iniciado sesión en tu cuenta de {{storeName}}.',
  },
  checkout: {
    pending: 'Esperando tu pago. Premium se activa en cuanto la tienda lo confirme.',
    purchaseCancelled: 'Compra cancelada. No se cobró nada.',
    purchaseFailed:
      'La compra no se completó. Reintenta o, si hubo un cobro, toca Restaurar compras.',
    restoring: 'Buscando tus compras…',
    nothingToRestore: 'Esta cuenta de {{storeName}} no tiene una compra activa de Premium.',
    restoreFailed: 'No se pudieron restaurar tus compras. Revisa la conexión y reintenta.',
    unsaved:
      'Tu compra está a salvo, pero no se guardó en este dispositivo. Libera espacio y toca Restaurar compras.',
  },
  welcome: 'Te damos la bienvenida a Premium.',
  activeHeadline: 'Premium activo. ¡Buenas ventas!',
  activeDetail: 'Vale en todo dispositivo con tu cuenta de {{storeName}}.',
  ads: {
    tag: 'Anuncio',
    result: 'Mira cuánto deja este producto en venta directa.',
    history: 'Calcula también para WhatsApp, tu local y tu web.',
  },
  consent: {
    question: '¿Podemos mostrar un anuncio aquí?',
    detail: 'Tú decides, y puedes cambiarlo en Ajustes.',
    placements: 'Solo en Resultado e Historial',
    granted: 'Permitir anuncios',
    denied: 'No',
  },
  about: {
    title: 'Acerca de',
    privacy: 'Política de privacidad',
    terms: 'Términos de uso',
    version: 'Sobra, versión {{version}}',
  },
};
