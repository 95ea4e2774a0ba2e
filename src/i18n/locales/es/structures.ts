import type { structures as english } from '../en/structures';

export const structures: typeof english = {
  new: 'Nueva estructura',
  emptyTitle: '¿Cómo vendes directo?',
  emptyMessage:
    'Anota los costos de una venta una vez y elige la estructura en la Calculadora, como cualquier plataforma.',
  otherCurrencies_one:
    '{{count, integer}} estructura usa otra moneda. Cambia la moneda en Ajustes para verla.',
  otherCurrencies_other:
    '{{count, integer}} estructuras usan otra moneda. Cambia la moneda en Ajustes para verlas.',
  locked: {
    title: 'El precio justo también fuera de los marketplaces',
    message: 'Arma los costos de cada forma de vender y mira cuál te deja más. Sin anuncios.',
    editorTitle: 'Las estructuras son de Premium',
    kept_one:
      'Tu estructura sigue guardada y vuelve con Premium. El historial y las exportaciones no cambian.',
    kept_other:
      'Tus {{count, integer}} estructuras siguen guardadas y vuelven con Premium. El historial y las exportaciones no cambian.',
    demoLabel: 'Ejemplo',
    demoCaption: 'Precio de ejemplo para {{pct}} de margen',
    demoNote: 'Tarifas de ejemplo. Con Premium usas las tuyas.',
  },
  startersTitle: 'Empieza con un ejemplo',
  exampleRates: 'Estas tarifas son ejemplos. Cámbialas por lo que pagas de verdad.',
  starters: {
    social: {
      name: 'WhatsApp / Instagram',
      shortName: 'WhatsApp',
    },
    shop: {
      name: 'Local físico',
      shortName: 'Local',
    },
    webStore: {
      name: 'Tienda web propia',
      shortName: 'Web',
    },
  },
  starterLines: {
    pixFee: 'Tarifa de Pix',
    transferFee: 'Transferencia',
    delivery: 'Entrega',
    exchanges: 'Cambios y mermas',
    cardMachine: 'Terminal de tarjetas',
    bag: 'Bolsa',
    rent: 'Alquiler y servicios',
    onlinePayment: 'Tarjeta',
    freeShipping: 'Envío gratis',
    advertising: 'Publicidad',
  },
  kinds: {
    fixed: 'Fijo',
    pctOfPrice: '% precio',
    pctOfCost: '% costo',
  },
  editor: {
    editTitle: 'Editar estructura',
    namePlaceholder: 'Por ejemplo, Feria del domingo',
    sample: {
      productCost: 'Prueba un costo',
      marginPct: 'Prueba un margen',
    },
    noPrice: 'Revisa los valores de abajo para ver el precio.',
    linesTitle: 'Costos de cada venta',
    line: 'Costo {{number}}',
    label: 'Nombre del costo',
    labelPlaceholder: 'Entrega, tarjeta, impuesto…',
    kind: 'Tipo de costo',
    amount: 'Monto por venta',
    percentage: 'Porcentaje',
    moveUp: 'Subir {{name}}',
    moveDown: 'Bajar {{name}}',
    addLine: 'Agregar costo',
    lineRemoved: 'Costo eliminado.',
    lineLimit: 'Una estructura admite hasta {{max}} costos.',
    noLines: 'Agrega al menos un costo.',
    saved: 'Estructura guardada. Úsala en la Calculadora.',
  },
};
