import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  title: 'Comparar',
  savedTitle: 'Comparação salva',
  question: 'Onde vale mais a pena?',
  cost: 'Custo de {{cost}}',
  sharedPrice: 'Preço único',
  savedOn: 'Salva em',
  compared: 'Plataformas',
  selectedCount: '{{selected}} de {{total}}',
  chooseTitle: 'Plataformas a comparar',
  chooseHint: 'Escolha de {{min}} a {{max}}.',
  save: 'Salvar comparação',
  best: 'Melhor',
  suggested: 'Sugerido',
  netMargin: 'Margem',
  feesUsed: 'Taxas usadas',
  bandWarning:
    'Nenhuma faixa contém o próprio resultado, então o sugerido é o menor preço que atinge a meta.',
  rowsNote:
    'Sugerido é o preço que atinge sua meta em cada plataforma. Lucro e margem valem para uma venda a {{price}}.',
  chartLabel: 'Lucro por preço, uma linha por plataforma',
  winnerByPrice: 'A melhor em cada preço',
  tooFewTitle: 'É preciso ter duas plataformas',
  tooFewMessage:
    'Adicione as outras plataformas em que você vende e veja onde sobra mais neste produto.',
  verdict: {
    weightRequired: 'Informe o peso acima para comparar todas as plataformas.',
    noPrice:
      'Nenhuma plataforma atinge esta meta. Digite um preço acima para comparar mesmo assim.',
    allLoseTitle: 'Todas as plataformas dão prejuízo',
    allLose: 'A {{price}}, o menor prejuízo é de {{loss}} por venda ({{name}}).',
    tieTitle: 'Empate: {{names}}',
    tie: 'A {{price}}, sobram {{profit}} por venda em cada uma.',
    winnerTitle: '{{name}} rende mais',
    winner: 'A {{price}}, rende {{lead}} a mais por venda que {{name}}.',
  },
};
