import type { structures as english } from '../en/structures';

export const structures: typeof english = {
  new: 'Nova estrutura',
  emptyTitle: 'Como você vende direto?',
  emptyMessage:
    'Liste os custos de uma venda uma vez e escolha a estrutura na Calculadora, como qualquer plataforma.',
  otherCurrencies_one:
    '{{count, integer}} estrutura usa outra moeda. Mude a moeda em Ajustes para vê-la.',
  otherCurrencies_other:
    '{{count, integer}} estruturas usam outra moeda. Mude a moeda em Ajustes para vê-las.',
  locked: {
    title: 'O preço certo também fora dos marketplaces',
    message: 'Monte os custos de cada jeito de vender e veja em qual sobra mais. Sem anúncios.',
    editorTitle: 'As estruturas são do Premium',
    kept_one:
      'Sua estrutura está guardada e volta com o Premium. O histórico e as exportações continuam iguais.',
    kept_other:
      'Suas {{count, integer}} estruturas estão guardadas e voltam com o Premium. O histórico e as exportações continuam iguais.',
    demoLabel: 'Exemplo',
    demoCaption: 'Exemplo de preço para {{pct}} de margem',
    demoNote: 'Taxas de exemplo. No Premium, você usa as suas.',
  },
  startersTitle: 'Comece por um exemplo',
  exampleRates: 'Estas taxas são exemplos. Troque pelo que você paga de verdade.',
  starters: {
    social: {
      name: 'WhatsApp / Instagram',
      shortName: 'WhatsApp',
    },
    shop: {
      name: 'Loja física',
      shortName: 'Loja',
    },
    webStore: {
      name: 'Site próprio',
      shortName: 'Site',
    },
  },
  starterLines: {
    pixFee: 'Taxa do Pix',
    transferFee: 'Taxa de transferência',
    delivery: 'Entrega',
    exchanges: 'Trocas e perdas',
    cardMachine: 'Maquininha',
    bag: 'Sacola',
    rent: 'Aluguel e contas',
    onlinePayment: 'Cartão',
    freeShipping: 'Frete grátis',
    advertising: 'Tráfego pago',
  },
  kinds: {
    fixed: 'Valor fixo',
    pctOfPrice: '% do preço',
    pctOfCost: '% do custo',
  },
  editor: {
    editTitle: 'Editar estrutura',
    namePlaceholder: 'Por exemplo, Feira de domingo',
    sample: {
      productCost: 'Teste um custo',
      marginPct: 'Teste uma margem',
    },
    noPrice: 'Confira os valores abaixo para ver o preço.',
    linesTitle: 'Custos de cada venda',
    line: 'Custo {{number}}',
    label: 'Nome do custo',
    labelPlaceholder: 'Entrega, cartão, imposto…',
    kind: 'Tipo de custo',
    amount: 'Valor por venda',
    percentage: 'Porcentagem',
    moveUp: 'Mover {{name}} para cima',
    moveDown: 'Mover {{name}} para baixo',
    addLine: 'Adicionar custo',
    lineRemoved: 'Custo removido.',
    lineLimit: 'Uma estrutura tem no máximo {{max}} custos.',
    noLines: 'Adicione pelo menos um custo.',
    saved: 'Estrutura salva. Use na Calculadora.',
  },
};
