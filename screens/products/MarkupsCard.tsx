import type { ReactElement } from 'react';
import { NumberField } from '@/components/form/NumberField';
import { Pair } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import type { ProductEditor } from '@/hooks/products/useProductEditor';

interface MarkupsCardProps {
  editor: ProductEditor;
}

export function MarkupsCard({ editor: { draft, change, reading } }: MarkupsCardProps): ReactElement {
  return (
    <Card title="Overhead and margin">
      <NumberField
        label="Fixed overhead amount"
        hint="Labour, packaging or any other flat cost."
        placeholder="0"
        value={draft.overheadFixed}
        onChange={(overheadFixed) => change({ overheadFixed })}
        reading={reading.overheadFixed}
      />
      <Pair>
        <NumberField
          label="Overhead %"
          hint="On materials"
          placeholder="0"
          value={draft.overheadPct}
          onChange={(overheadPct) => change({ overheadPct })}
          reading={reading.overheadPct}
        />
        <NumberField
          label="Margin %"
          hint="On total cost"
          placeholder="0"
          value={draft.marginPct}
          onChange={(marginPct) => change({ marginPct })}
          reading={reading.marginPct}
        />
      </Pair>
    </Card>
  );
}
