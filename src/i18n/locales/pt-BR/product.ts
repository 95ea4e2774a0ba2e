import type { product as english } from '../en/product';

export const product: typeof english = {
  title: 'Produto',
  latestPrice: 'Último preço · {{date}}',
  feesChanged: 'As taxas mudaram desde então. Hoje este preço deixa {{profit}} ({{margin}}).',
  delete: 'Excluir produto',
  deleted: 'Produto excluído.',
  rename: {
    action: 'Renomear',
    hint: 'Todos os registros deste produto recebem o novo nome.',
    done: 'Produto renomeado.',
  },
  merge: {
    title: 'Juntar os dois produtos?',
    message:
      'O histórico já tem “{{name}}”. Os registros dos dois viram um só produto, e não dá para desfazer.',
    confirm: 'Juntar',
  },
  chart: {
    title: 'Ao longo do tempo',
    price: {
      title: 'Preço ({{symbol}})',
      label: 'Preço ao longo do tempo, uma linha por plataforma',
    },
    margin: {
      title: 'Margem líquida',
      label: 'Margem líquida ao longo do tempo, uma linha por plataforma',
    },
    dayPattern: 'd MMM',
    onePointHint: 'Salve este produto de novo para ver a evolução.',
    isolateHint: 'Toque em uma plataforma para ver só a linha dela.',
  },
  saved: {
    title: 'Cálculo salvo',
    feesTitle: 'Taxas usadas na época',
    feesNote: 'Alterar ou excluir essas taxas nunca muda este cálculo.',
    date: 'Salvo em',
  },
  sideBySide: {
    title: 'Lado a lado',
    pickFirst: 'Escolha dois registros',
    pickSecond: 'Escolha mais um',
    differentCurrencies:
      'Os dois estão em moedas diferentes, então só dá para comparar as margens.',
  },
  changes: {
    title: 'O que mudou',
    total: 'Mudança no lucro por venda',
    note: 'Do registro da esquerda para o da direita. Cada linha é o efeito de uma mudança no lucro, depois das mudanças acima dela.',
    none: 'Nada que afete o lucro mudou.',
    causes: {
      goods: 'Custo do produto',
      otherCosts: 'Outros custos',
      fees: 'Taxas',
      price: 'Novo preço',
      target: 'Nova meta',
      repricing: 'Preço para manter a meta antiga',
    },
  },
  rerun: {
    action: 'Refazer com dados de hoje',
    draftReplaced: 'Isto substituiu o que você digitou.',
    chooseAnother: 'Escolher outra plataforma',
    deleted: {
      title: '{{name}} não existe mais',
      message: 'Refaça com as taxas salvas neste cálculo ou em outra plataforma.',
      confirm: 'Usar as taxas salvas',
    },
    locked: {
      title: '{{name}} precisa do Premium',
      message:
        'As estruturas de custo fazem parte do Premium. Você ainda pode refazer este produto em uma plataforma.',
      confirm: 'Conhecer o Premium',
    },
    otherCurrency: {
      title: 'Mudar para {{saved}}?',
      message:
        'Este cálculo está em {{saved}}, e você está usando {{current}}. Dá para voltar em Ajustes.',
      confirm: 'Mudar para {{saved}}',
    },
  },
  latestComparison: 'Última comparação · {{date}}',
};
