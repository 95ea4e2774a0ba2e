import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  title: 'Comparar',
  savedTitle: 'Comparación guardada',
  question: '¿Dónde conviene venderlo?',
  cost: 'Costo de {{cost}}',
  sharedPrice: 'Precio común',
  savedOn: 'Guardada el',
  compared: 'Plataformas',
  selectedCount: '{{selected}} de {{total}}',
  chooseTitle: 'Plataformas para comparar',
  chooseHint: 'Elige de {{min}} a {{max}}.',
  save: 'Guardar comparación',
  best: 'Mejor',
  suggested: 'Sugerido',
  netMargin: 'Margen',
  feesUsed: 'Tarifas usadas',
  bandWarning:
    'Ningún tramo contiene su propio resultado, así que el sugerido es el menor precio que alcanza la meta.',
  rowsNote:
    'Sugerido es el precio que alcanza tu meta en cada plataforma. La ganancia y el margen son de una venta a {{price}}.',
  chartLabel: 'Ganancia por precio, una línea por plataforma',
  winnerByPrice: 'La mejor en cada precio',
  tooFewTitle: 'Hacen falta dos plataformas',
  tooFewMessage:
    'Agrega las otras plataformas donde vendes y mira dónde te deja más este producto.',
  verdict: {
    weightRequired: 'Ingresa el peso arriba para comparar todas las plataformas.',
    noPrice:
      'Ninguna plataforma alcanza esta meta. Escribe un precio arriba para compararlas de todos modos.',
    allLoseTitle: 'Todas las plataformas dan pérdida',
    allLose: 'A {{price}}, la menor pérdida es de {{loss}} por venta ({{name}}).',
    tieTitle: 'Empate: {{names}}',
    tie: 'A {{price}}, cada una te deja {{profit}} por venta.',
    winnerTitle: '{{name}} te deja más',
    winner: 'A {{price}}, deja {{lead}} más por venta que {{name}}.',
  },
};
