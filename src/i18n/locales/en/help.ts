export const help = {
  marginVsMarkup: {
    title: 'Margin or markup?',
    body: 'Margin is profit as a share of the price. Markup is profit as a share of the product and packaging cost. Buy for 50 and sell for 100 with no fees: the margin is 50% and the markup is 100%.',
  },
  bands: {
    title: 'Fee bands',
    body: 'Some platforms change their commission and fixed fee with the price. Sobra finds the price that reaches your target under the fees charged at that very price. Both ends of a band belong to it.',
  },
  weight: {
    title: 'Billed weight',
    body: 'A shipping table uses the greater of the real weight and the box’s size: length × width × height in cm ÷ 6, in grams.',
  },
  payout: {
    title: 'Payout is not profit',
    body: 'The payout is the price less the platform’s commission, fees and shipping. Your product, packaging and taxes still come out of it. What is left is your profit.',
  },
  priceTraps: {
    title: 'When a higher price earns less',
    body: 'Fees jump where a band starts, so prices just above that point earn less than the price just below it. The chart shows each drop, and Sobra offers the better price.',
  },
  sharedPrice: {
    title: 'Why one shared price?',
    body: 'At its own suggested price, every platform gives you the same margin, so the most expensive one would seem to win. Ranking them all at one price shows which really leaves you more.',
  },
  costLines: {
    title: 'Three kinds of cost',
    body: 'A fixed amount is the same on every sale, like delivery. A % of the price grows with what you charge, like a card fee or a tax. A % of the cost applies to the product cost without packaging, like losses or a share of the rent.',
  },
};
