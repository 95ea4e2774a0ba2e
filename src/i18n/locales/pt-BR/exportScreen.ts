import type { exportScreen as english } from '../en/exportScreen';

export const exportScreen: typeof english = {
  scope: 'O que exportar',
  scopes: {
    period: 'Período',
    product: 'Produto',
    comparison: 'Comparação',
    calculation: 'Cálculo',
  },
  savedAt: 'Salvos em {{time}}',
  choose: {
    product: 'Escolha um produto',
    comparison: 'Escolha uma comparação',
    calculation: 'Escolha um cálculo',
  },
  noResults: 'Nada encontrado no seu histórico.',
  resultLimit: 'A lista mostra os {{max}} itens mais recentes. Busque para achar outros.',
  format: 'Formato',
  formats: {
    pdf: 'PDF',
    xlsx: 'Excel',
  },
  contents: {
    workbook:
      'Uma linha por cálculo com todo o detalhamento, mais últimos preços, comparações e taxas.',
    calculation: 'Uma página A4 com o preço, o detalhamento e as taxas usadas.',
    comparison: 'A classificação das plataformas, com os detalhamentos lado a lado.',
    product: 'Gráficos de preço e margem, seguidos do histórico do produto.',
    period: 'Um resumo por plataforma, seguido de todos os cálculos.',
  },
  preview: 'Prévia',
  moreRows_one: 'O arquivo tem mais {{count, integer}} cálculo.',
  moreRows_other: 'O arquivo tem mais {{count, integer}} cálculos.',
  nothing: 'Nada para exportar',
  noHistory: {
    title: 'Nenhum cálculo salvo',
    message: 'Os relatórios são feitos com os preços que você salva.',
    action: 'Precificar um produto',
  },
  noMatch: {
    title: 'Nenhum cálculo aqui',
    message: 'Nada do que foi salvo corresponde à sua escolha.',
    action: 'Usar todas as datas',
  },
  limitTitle: 'Serão {{partCount}} arquivos',
  limit:
    'Um arquivo {{format}} comporta até {{max, integer}} cálculos. Exporte uma parte por vez, da mais recente à mais antiga.',
  file: 'Arquivo',
  partRows: 'Cálculos {{first, integer}} a {{last, integer}}',
  partCount: '{{partRowCount, integer}} de {{rowCount, integer}} cálculos',
  exportPart: 'Exportar parte {{partNumber}} de {{partCount}}',
  building: 'Gerando o arquivo…',
  created: 'Arquivo gerado.',
  partCreated: 'Parte {{partNumber}} de {{partCount}} gerada.',
  failedTitle: 'Não foi possível gerar o arquivo',
  failed: 'Veja se o aparelho tem espaço livre e tente de novo.',
};
