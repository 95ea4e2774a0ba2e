import type { exportScreen as english } from '../en/exportScreen';

export const exportScreen: typeof english = {
  scope: 'Qué exportar',
  scopes: {
    period: 'Período',
    product: 'Producto',
    comparison: 'Comparación',
    calculation: 'Cálculo',
  },
  savedAt: 'Guardados el {{time}}',
  choose: {
    product: 'Elige un producto',
    comparison: 'Elige una comparación',
    calculation: 'Elige un cálculo',
  },
  noResults: 'No se encontró nada en tu historial.',
  resultLimit: 'La lista muestra los {{max}} más recientes. Busca para encontrar otros.',
  format: 'Formato',
  formats: {
    pdf: 'PDF',
    xlsx: 'Excel',
  },
  contents: {
    workbook:
      'Una fila por cálculo con todo el desglose, más últimos precios, comparaciones y tarifas.',
    calculation: 'Una página A4 con el precio, el desglose y las tarifas usadas.',
    comparison: 'La clasificación de las plataformas, con sus desgloses lado a lado.',
    product: 'Gráficos de precio y margen, seguidos del historial del producto.',
    period: 'Un resumen por plataforma, seguido de todos los cálculos.',
  },
  preview: 'Vista previa',
  moreRows_one: 'El archivo tiene {{count, integer}} cálculo más.',
  moreRows_other: 'El archivo tiene {{count, integer}} cálculos más.',
  nothing: 'Nada que exportar',
  noHistory: {
    title: 'Sin cálculos guardados',
    message: 'Los informes se hacen con los precios que guardas.',
    action: 'Calcular un precio',
  },
  noMatch: {
    title: 'Sin cálculos aquí',
    message: 'Nada de lo guardado coincide con lo que elegiste.',
    action: 'Usar todas las fechas',
  },
  limitTitle: 'Serán {{partCount}} archivos',
  limit:
    'Un archivo {{format}} admite hasta {{max, integer}} cálculos. Exporta una parte a la vez, de la más reciente a la más antigua.',
  file: 'Archivo',
  partRows: 'Cálculos {{first, integer}} a {{last, integer}}',
  partCount: '{{partRowCount, integer}} de {{rowCount, integer}} cálculos',
  exportPart: 'Exportar parte {{partNumber}} de {{partCount}}',
  building: 'Creando el archivo…',
  created: 'Archivo creado.',
  partCreated: 'Parte {{partNumber}} de {{partCount}} creada.',
  failedTitle: 'No se pudo crear el archivo',
  failed: 'Revisa que el dispositivo tenga espacio libre e inténtalo de nuevo.',
};
