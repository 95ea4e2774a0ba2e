import type { help as english } from '../en/help';

export const help: typeof english = {
  marginVsMarkup: {
    title: 'Margem ou markup?',
    body: 'Margem é o lucro sobre o preço. Markup é o lucro sobre o custo do produto com a embalagem. Comprando por 50 e vendendo por 100, sem taxas, a margem é de 50% e o markup é de 100%.',
  },
  bands: {
    title: 'Faixas de taxa',
    body: 'Algumas plataformas mudam a comissão e a taxa fixa conforme o preço. O Sobra encontra o preço que atinge sua meta com as taxas cobradas naquele mesmo preço. Os dois limites fazem parte da faixa.',
  },
  weight: {
    title: 'Peso cobrado',
    body: 'A tabela de frete usa o maior entre o peso real e o peso cúbico: comprimento × largura × altura em cm ÷ 6, em gramas.',
  },
  payout: {
    title: 'Repasse não é lucro',
    body: 'O repasse é o preço menos a comissão, as taxas e o frete da plataforma. Dele ainda saem o produto, a embalagem e os impostos. O que sobra é o seu lucro.',
  },
  priceTraps: {
    title: 'Quando cobrar mais rende menos',
    body: 'As taxas dão um salto no início de uma faixa, então os preços logo acima rendem menos que o preço logo abaixo. O gráfico mostra cada queda, e o Sobra oferece o preço melhor.',
  },
  sharedPrice: {
    title: 'Por que um preço único?',
    body: 'No próprio preço sugerido, toda plataforma dá a mesma margem, e a mais cara pareceria a melhor. Comparar todas no mesmo preço mostra em qual sobra mais de verdade.',
  },
  costLines: {
    title: 'Três tipos de custo',
    body: 'O valor fixo é igual em toda venda, como a entrega. O % do preço cresce com o que você cobra, como a taxa do cartão ou um imposto. O % do custo incide sobre o custo do produto sem a embalagem, como perdas ou uma parte do aluguel.',
  },
};
