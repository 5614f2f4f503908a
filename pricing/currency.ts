const WITHOUT_CENTS = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' '));

/** Amounts are hundredths in every currency. This is how many of them a price is rounded to. */
export function roundingStep(currency: string): bigint {
  return WITHOUT_CENTS.has(currency) ? 100n : 1n;
}
