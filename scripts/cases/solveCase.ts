import { convert } from '@/pricing/conversion';
import { exact, fractionText } from '@/pricing/exactText';
import { ENGLISH_MARKS, unitPriceShown } from '@/pricing/format';
import { isPastLimit } from '@/pricing/limits';
import { centsOf, parseNumber } from '@/pricing/parseNumber';
import { priceProduct } from '@/pricing/product';
import { discountForTotal, priceQuote } from '@/pricing/quote';
import { unitPriceOf } from '@/pricing/unitPrice';
import { baseUnitOf } from '@/pricing/units';
import type { PricingCase } from './caseFile';

/** The app's answer, in the shape of the case's `expect`. It imports only pricing, so that it also runs on Hermes. */
export function solveCase({ kind, input }: PricingCase): Record<string, unknown> {
  switch (kind) {
    case 'number': {
      const parsed = parseNumber(input.text, input.field, input.decimalMark);
      const { fault } = parsed;
      if (fault !== null) return { error: fault === 'ambiguous' || fault === 'decimals' ? fault : 'invalid' };
      if (input.field !== 'money') return { value: fractionText(exact(parsed.text)) };
      const cents = centsOf(parsed.text);
      return isPastLimit(cents) ? { error: 'invalid' } : { value: `${cents}` };
    }
    case 'unitPrice': {
      const price = unitPriceOf(input.material);
      const shown = unitPriceShown(price, baseUnitOf(input.material.packageUnit), ENGLISH_MARKS);
      return { unitPrice: fractionText(price), shown: shown.text };
    }
    case 'convert': {
      const baseQty = convert(input.material, input.qty, input.unit);
      return baseQty ? { baseQty: fractionText(baseQty) } : { error: 'mismatch' };
    }
    case 'product': {
      const price = priceProduct(input.lines, input, input.currency);
      if (price.problem) return { error: price.problem };
      const { materialsCost, totalCost, sellPrice } = price;
      return { materialsCost: fractionText(materialsCost), totalCost: fractionText(totalCost), sellPrice };
    }
    case 'quote': {
      const totals = priceQuote(input.lines, input, input.currency);
      if (!totals) return { error: 'tooLarge' };
      const { lineTotals, subtotal, discount, vat, total } = totals;
      return { lineTotals, subtotal, discount, vat, total };
    }
    case 'setTotal': {
      const totals = priceQuote(input.lines, { ...input, discountType: 'none', discountValue: '0' }, input.currency);
      return totals ? discountForTotal(totals.subtotal, input.target, input, input.currency) : { error: 'tooLarge' };
    }
  }
}
