import type { RecipeLine } from './product';
import type { QuoteLine } from './quote';

// In a row, each line is an array. Its order is a stored format, which the device's two views of lines also rely on.

export interface LineFormat<Line, Cells = unknown> {
  pack(line: Line): Cells;
  unpack(cells: Cells): Line;
}

type CellsOf<Line, Fields extends (keyof Line)[]> = { [At in keyof Fields]: Line[Fields[At]] };

export type RecipeLineCells = CellsOf<RecipeLine, ['id', 'materialId', 'qty', 'unit']>;

export const RECIPE_LINE: LineFormat<RecipeLine, RecipeLineCells> = {
  pack: ({ id, materialId, qty, unit }) => [id, materialId, qty, unit],
  unpack: (cells) => ({ id: cells[0], materialId: cells[1], qty: cells[2], unit: cells[3] }),
};

export type QuoteLineCells = CellsOf<
  QuoteLine,
  ['id', 'productId', 'nameSnapshot', 'photoSnapshot', 'qty', 'unitPrice', 'priceOverridden', 'lineTotal']
>;

export const QUOTE_LINE: LineFormat<QuoteLine, QuoteLineCells> = {
  pack: (line) => [
    line.id,
    line.productId,
    line.nameSnapshot,
    line.photoSnapshot,
    line.qty,
    line.unitPrice,
    line.priceOverridden,
    line.lineTotal,
  ],
  unpack: (cells) => ({
    id: cells[0],
    productId: cells[1],
    nameSnapshot: cells[2],
    photoSnapshot: cells[3],
    qty: cells[4],
    unitPrice: cells[5],
    priceOverridden: cells[6],
    lineTotal: cells[7],
  }),
};
