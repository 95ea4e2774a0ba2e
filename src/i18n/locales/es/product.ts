import type { product as english } from '../en/product';

export const product: typeof english = {
  title: 'Producto',
  latestPrice: 'Último precio · {{date}}',
  feesChanged:
    'Las tarifas cambiaron desde entonces. Hoy este precio deja {{profit}} ({{margin}}).',
  delete: 'Eliminar producto',
  deleted: 'Producto eliminado.',
  rename: {
    action: 'Renombrar',
    hint: 'Todos los registros de este producto reciben el nuevo nombre.',
    done: 'Producto renombrado.',
  },
  merge: {
    title: '¿Unir los dos productos?',
    message:
      'El historial ya tiene “{{name}}”. Los registros de ambos pasan a ser un solo producto, y no se puede deshacer.',
    confirm: 'Unir',
  },
  chart: {
    title: 'En el tiempo',
    price: {
      title: 'Precio ({{symbol}})',
      label: 'Precio en el tiempo, una línea por plataforma',
    },
    margin: {
      title: 'Margen neto',
      label: 'Margen neto en el tiempo, una línea por plataforma',
    },
    dayPattern: 'd MMM',
    onePointHint: 'Guarda este producto de nuevo para ver su evolución.',
    isolateHint: 'Toca una plataforma para ver solo su línea.',
  },
  saved: {
    title: 'Cálculo guardado',
    feesTitle: 'Tarifas usadas entonces',
    feesNote: 'Cambiar o eliminar estas tarifas nunca cambia este cálculo.',
    date: 'Guardado el',
  },
  sideBySide: {
    title: 'Lado a lado',
    pickFirst: 'Elige dos registros',
    pickSecond: 'Elige uno más',
    differentCurrencies:
      'Están en monedas distintas, así que solo se pueden comparar los márgenes.',
  },
  changes: {
    title: 'Qué cambió',
    total: 'Cambio en la ganancia por venta',
    note: 'Del registro de la izquierda al de la derecha. Cada línea es el efecto de un cambio en la ganancia, después de los cambios anteriores.',
    none: 'No cambió nada que afecte la ganancia.',
    causes: {
      goods: 'Costo del producto',
      otherCosts: 'Otros costos',
      fees: 'Tarifas',
      price: 'Nuevo precio',
      target: 'Nueva meta',
      repricing: 'Precio para mantener la meta anterior',
    },
  },
  rerun: {
    action: 'Rehacer con datos de hoy',
    draftReplaced: 'Esto reemplazó lo que escribiste.',
    chooseAnother: 'Elegir otra plataforma',
    deleted: {
      title: '{{name}} ya no existe',
      message: 'Rehazlo con las tarifas guardadas en este cálculo o en otra plataforma.',
      confirm: 'Usar las tarifas guardadas',
    },
    locked: {
      title: '{{name}} necesita Premium',
      message:
        'Las estructuras de costos son parte de Premium. Aún puedes rehacer este producto en una plataforma.',
      confirm: 'Ver Premium',
    },
    otherCurrency: {
      title: '¿Cambiar a {{saved}}?',
      message:
        'Este cálculo está en {{saved}} y estás usando {{current}}. Puedes volver a cambiar en Ajustes.',
      confirm: 'Cambiar a {{saved}}',
    },
  },
  latestComparison: 'Última comparación · {{date}}',
};
