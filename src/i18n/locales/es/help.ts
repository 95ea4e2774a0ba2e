import type { help as english } from '../en/help';

export const help: typeof english = {
  marginVsMarkup: {
    title: '¿Margen o markup?',
    body: 'El margen es la ganancia sobre el precio. El markup es la ganancia sobre el costo del producto con su empaque. Si compras a 50 y vendes a 100, sin tarifas, el margen es 50% y el markup es 100%.',
  },
  bands: {
    title: 'Tramos de tarifa',
    body: 'Algunas plataformas cambian la comisión y el cargo fijo según el precio. Sobra encuentra el precio que alcanza tu meta con las tarifas que se cobran a ese mismo precio. Ambos extremos pertenecen al tramo.',
  },
  weight: {
    title: 'Peso facturado',
    body: 'La tabla de envíos usa el mayor entre el peso real y el volumétrico: largo × ancho × alto en cm ÷ 6, en gramos.',
  },
  payout: {
    title: 'La liquidación no es ganancia',
    body: 'La liquidación es el precio menos la comisión, los cargos y el envío de la plataforma. De ella aún salen el producto, el empaque y los impuestos. Lo que sobra es tu ganancia.',
  },
  priceTraps: {
    title: 'Cuando cobrar más deja menos',
    body: 'Las tarifas saltan donde empieza un tramo, así que los precios justo por encima dejan menos que el precio justo por debajo. El gráfico muestra cada caída y Sobra ofrece el mejor precio.',
  },
  sharedPrice: {
    title: '¿Por qué un mismo precio?',
    body: 'A su propio precio sugerido, toda plataforma da el mismo margen, y la más cara parecería ganar. Compararlas al mismo precio muestra cuál te deja más de verdad.',
  },
  costLines: {
    title: 'Tres tipos de costo',
    body: 'El monto fijo es igual en cada venta, como la entrega. El % del precio crece con lo que cobras, como la comisión de la tarjeta o un impuesto. El % del costo se aplica al costo del producto sin el empaque, como las mermas o una parte del alquiler.',
  },
};
