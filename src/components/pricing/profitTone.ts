export function getProfitTone(profit: number): 'green' | 'red' {
  return profit < 0 ? 'red' : 'green';
}
