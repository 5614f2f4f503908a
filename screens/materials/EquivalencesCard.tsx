import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Tappable } from '@/components/buttons/Tappable';
import { FieldError } from '@/components/form/FieldError';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { ALL_UNIT_GROUPS } from '@/components/form/unitGroups';
import { Pair, Row } from '@/components/layout/Row';
import { AppText, Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useAccount } from '@/hooks/core/useAccount';
import { useLineEdits, type LineEdits } from '@/hooks/core/useDraft';
import {
  blankEquivalence,
  unopenedUnit,
  type EquivalenceDraft,
  type EquivalenceReading,
} from '@/hooks/materials/materialDraft';
import type { MaterialEditor } from '@/hooks/materials/useMaterialEditor';
import { UNITS } from '@/pricing/units';
import { palette, space } from '@/styles/tokens';
import { measure } from '@/utils/display';

function sentence({ link, qty, equalsQty }: EquivalenceReading): string {
  const left = qty.value ? measure(qty.value, link.unit) : `? ${UNITS[link.unit].plural}`;
  const right = equalsQty.value ? measure(equalsQty.value, link.equalsUnit) : `? ${UNITS[link.equalsUnit].plural}`;
  return `${left} = ${right}`;
}

interface EquivalencesCardProps {
  editor: MaterialEditor;
  focusBlank: boolean;
}

export function EquivalencesCard({
  editor: { draft, change, reading },
  focusBlank,
}: EquivalencesCardProps): ReactElement {
  const { newId } = useAccount();
  const links = useLineEdits<'equivalences', EquivalenceDraft>('equivalences', change);
  const [unfolded, setUnfolded] = useState(focusBlank);
  // An error is never folded away.
  const expanded =
    unfolded || reading.equivalences.some((link) => link.unitError ?? link.qty.error ?? link.equalsQty.error);
  const nextUnit = unopenedUnit(draft);
  const summary = reading.equivalences.map(sentence).join(' · ') || 'To use it by the cup, the piece or the m²';

  return (
    <Card>
      <Tappable label={`Equivalences, ${summary}`} expanded={expanded} onPress={() => setUnfolded(!expanded)}>
        <Row spread>
          <View style={styles.heading}>
            <AppText variant="title">Equivalences</AppText>
            {expanded ? null : <Hint>{summary}</Hint>}
          </View>
          <Icon name={expanded ? 'expand-less' : 'expand-more'} />
        </Row>
      </Tappable>
      {expanded ? (
        <Hint>{`Say how ${draft.name.trim() || 'this material'} converts to another kind of unit, such as 1 cup = 120 g.`}</Hint>
      ) : null}
      {expanded
        ? reading.equivalences.map((link, index) => (
            <EquivalenceFields
              key={link.link.id}
              reading={link}
              name={`equivalence ${index + 1}`}
              links={links}
              focusBlank={focusBlank}
              onEdit={() => setUnfolded(true)}
            />
          ))
        : null}
      {expanded && nextUnit ? (
        <Button
          title="Add equivalence"
          kind="dashed"
          icon="add"
          onPress={() => links.addLine(blankEquivalence(newId(), draft.packageUnit, nextUnit))}
        />
      ) : null}
    </Card>
  );
}

interface EquivalenceFieldsProps {
  reading: EquivalenceReading;
  name: string;
  links: LineEdits<EquivalenceDraft>;
  focusBlank: boolean;
  onEdit: () => void;
}

function EquivalenceFields({ reading, name, links, focusBlank, onEdit }: EquivalenceFieldsProps): ReactElement {
  const { link, unitError } = reading;
  const edit = (changes: Partial<EquivalenceDraft>): void => {
    onEdit();
    links.changeLine(link.id, changes);
  };
  const unitProps = { of: name, groups: ALL_UNIT_GROUPS, invalid: unitError !== null };
  return (
    <View style={styles.link}>
      <Row spread>
        <AppText variant="strong" color={palette.accent}>
          {sentence(reading)}
        </AppText>
        <IconButton icon="close" label={`Remove ${name}`} onPress={() => links.removeLine(link.id)} />
      </Row>
      <Pair>
        <NumberField
          quantity
          label="Quantity"
          of={name}
          value={link.qty}
          onChange={(qty) => edit({ qty })}
          reading={reading.qty}
        />
        <SelectField {...unitProps} label="Unit" value={link.unit} onChange={(unit) => edit({ unit })} />
      </Pair>
      <Pair>
        <NumberField
          quantity
          label="Equal quantity"
          of={name}
          autoFocus={focusBlank && link.equalsQty === ''}
          value={link.equalsQty}
          onChange={(equalsQty) => edit({ equalsQty })}
          reading={reading.equalsQty}
        />
        <SelectField
          {...unitProps}
          label="Equal unit"
          value={link.equalsUnit}
          onChange={(equalsUnit) => edit({ equalsUnit })}
        />
      </Pair>
      {unitError ? <FieldError message={unitError} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  link: { gap: space.sm, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: palette.cardBorder },
});
