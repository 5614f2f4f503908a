import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { FigureRow, NO_FIGURE } from '@/components/data/FigureRow';
import { LineTile } from '@/components/data/LineTile';
import { FieldError } from '@/components/form/FieldError';
import { NumberField } from '@/components/form/NumberField';
import { Pair, Row } from '@/components/layout/Row';
import { Hint } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { LineEdits } from '@/hooks/core/useDraft';
import type { QuoteLineDraft, QuoteLineReading } from '@/hooks/quotes/quoteDraft';
import { isPriced, PROBLEM_TEXT } from '@/models/quoteRules';
import { stepped } from '@/pricing/exactText';
import { lineTotalOf } from '@/pricing/quote';
import { palette, size, space } from '@/styles/tokens';
import { amount } from '@/utils/display';
import { amountFieldText, fieldText, ruled } from '@/utils/readings';

/** The characters that each field shows whole while the two share a row on a small phone. */
const FITS = { qty: 8, price: 10 };

interface QuoteLineTileProps {
  reading: QuoteLineReading;
  currency: string;
  edits: LineEdits<QuoteLineDraft>;
}

export const QuoteLineTile = memo(function QuoteLineTile({
  reading,
  currency,
  edits,
}: QuoteLineTileProps): ReactElement {
  const { draft, product, qty, override, input } = reading;
  const name = product?.name ?? draft.nameSnapshot;
  const livePrice = product ? product.sellPrice : draft.unitPrice;
  const priceText = draft.override ?? (livePrice === null ? '' : amountFieldText(livePrice, currency));
  const lineTotal = input && isPriced(input) ? lineTotalOf(input, currency) : undefined;
  const problem = lineTotal === null ? 'tooLarge' : override ? null : product?.problem;
  const edit = (changes: Partial<QuoteLineDraft>): void => edits.changeLine(draft.id, changes);

  const stepper = (by: 1 | -1): ReactElement => {
    const next = qty.value ? stepped(qty.value, by) : by === 1 ? '1' : null;
    const label = `${by === 1 ? 'One more' : 'One fewer'} ${name}`;
    return (
      <IconButton
        filled
        icon={by === 1 ? 'add' : 'remove'}
        label={label}
        disabled={next === null}
        onPress={() => next && edit({ qty: fieldText(next) })}
      />
    );
  };

  return (
    <LineTile
      name={name}
      flag={product?.deleted ? 'Deleted product' : undefined}
      picture={<Thumbnail mediaId={product ? product.photoPath : draft.photoSnapshot} size={size.tap} />}
      onRemove={() => edits.removeLine(draft.id)}
    >
      <Pair shares={[3, 2]} stacked={priceText.length > FITS.price || draft.qty.length > FITS.qty}>
        <NumberField
          quantity
          label="Quantity"
          of={name}
          value={draft.qty}
          onChange={(text) => edit({ qty: text })}
          reading={qty}
          before={stepper(-1)}
          after={stepper(1)}
        />
        <NumberField
          label="Unit price"
          of={name}
          value={priceText}
          onChange={(text) => edit({ override: text })}
          reading={override ?? ruled(livePrice)}
        />
      </Pair>
      {override ? (
        <Row spread wrap>
          <View style={styles.override}>
            <Badge label="Overridden" tint="warning" />
            <Hint>{`Current price ${livePrice === null ? NO_FIGURE : amount(livePrice, currency)}`}</Hint>
          </View>
          <Button
            title="Reset"
            label={`Reset price of ${name}`}
            kind="outline"
            icon="undo"
            onPress={() => edit({ override: null })}
          />
        </Row>
      ) : null}
      {problem ? <FieldError message={PROBLEM_TEXT[problem]} /> : null}
      <FigureRow
        label="Line total"
        value={typeof lineTotal === 'number' ? amount(lineTotal, currency) : NO_FIGURE}
        color={palette.accent}
      />
    </LineTile>
  );
});

const styles = StyleSheet.create({
  override: { flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
});
