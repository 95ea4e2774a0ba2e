import { foldText } from '../foldText';

import type { FallenPrice, Finding } from './checkPrice';

/** A product counts once, however many of its platforms have a finding. */
export interface ProductCounts {
  underTarget: number;
  /** A subset of `underTarget`. */
  losingMoney: number;
  uncheckable: number;
}

export function isFallen(finding: Finding): finding is FallenPrice {
  return finding.status === 'fallen';
}

/** Lowest margin first, which also orders prices in different currencies. Uncheckable ones last. */
export function sortFindings(findings: readonly Finding[]): Finding[] {
  return [
    ...findings.filter(isFallen).sort((left, right) => left.netMarginPct - right.netMarginPct),
    ...findings.filter((finding) => !isFallen(finding)),
  ];
}

function countDistinctProducts(findings: readonly Finding[]): number {
  const names = new Set(findings.map((finding) => finding.saved.productName));
  return new Set([...names].map(foldText)).size;
}

export function countProducts(findings: readonly Finding[]): ProductCounts {
  const fallenPrices = findings.filter(isFallen);
  return {
    underTarget: countDistinctProducts(fallenPrices),
    losingMoney: countDistinctProducts(fallenPrices.filter((finding) => finding.profit < 0)),
    uncheckable: countDistinctProducts(findings.filter((finding) => !isFallen(finding))),
  };
}
