import type { history as english } from '../en/history';

export const history: typeof english = {
  search: 'Buscar productos',
  clearSearch: 'Borrar búsqueda',
  filters: 'Filtros',
  allSources: 'Todas las plataformas',
  deletedSource: 'Eliminada',
  productCount_one: '{{count, integer}} producto',
  productCount_other: '{{count, integer}} productos',
  entryCount_one: '{{count, integer}} registro',
  entryCount_other: '{{count, integer}} registros',
  latestOf: 'Últimos {{shown}} de {{total, integer}} registros',
  seeDetails: 'Ver detalles',
  calculationDeleted: 'Cálculo eliminado.',
  comparisonDeleted: 'Comparación eliminada.',
  undoFailed: 'No se pudo deshacer.',
  comparison: {
    title: 'Comparación de {{sourceCount}}',
    best: 'Mejor: {{name}}',
    shown: 'Valores de {{name}}',
  },
  empty: {
    title: 'Aún no hay nada guardado',
    message: 'Guarda un cálculo para seguir su precio y su margen en el tiempo.',
    action: 'Calcular un precio',
  },
  noMatch: {
    title: 'Sin resultados',
    message: 'Prueba otro nombre, plataforma o período.',
  },
  clearFilters: 'Quitar filtros',
};
