import type { history as english } from '../en/history';

export const history: typeof english = {
  search: 'Buscar produtos',
  clearSearch: 'Limpar busca',
  filters: 'Filtros',
  allSources: 'Todas as plataformas',
  deletedSource: 'Excluída',
  productCount_one: '{{count, integer}} produto',
  productCount_other: '{{count, integer}} produtos',
  entryCount_one: '{{count, integer}} registro',
  entryCount_other: '{{count, integer}} registros',
  latestOf: 'Últimos {{shown}} de {{total, integer}} registros',
  seeDetails: 'Ver detalhes',
  calculationDeleted: 'Cálculo excluído.',
  comparisonDeleted: 'Comparação excluída.',
  undoFailed: 'Não foi possível desfazer.',
  comparison: {
    title: 'Comparação de {{sourceCount}}',
    best: 'Melhor: {{name}}',
    shown: 'Valores de {{name}}',
  },
  empty: {
    title: 'Nada salvo ainda',
    message: 'Salve um cálculo para acompanhar o preço e a margem ao longo do tempo.',
    action: 'Precificar um produto',
  },
  noMatch: {
    title: 'Nada encontrado',
    message: 'Tente outro nome, plataforma ou período.',
  },
  clearFilters: 'Limpar filtros',
};
