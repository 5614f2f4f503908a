import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { offscreen } from '@/styles/offscreen';
import { radius, space } from '@/styles/tokens';
import { IconButton } from '../buttons/IconButton';
import { RefusedContext } from '../form/FormContext';
import { Row } from '../layout/Row';
import { AppText, Hint } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { cardStyles } from '../ui/Card';

interface LineTileProps {
  name: string;
  caption?: string;
  /** A warning beside the name. */
  flag?: string;
  picture?: ReactNode;
  onRemove: () => void;
  children: ReactNode;
}

/** One line of a recipe or a quote. */
export function LineTile({ name, caption, flag, picture, onRemove, children }: LineTileProps): ReactElement {
  const outOfSight = useContext(RefusedContext) ? offscreen.laidOut : offscreen.skipped;
  return (
    <View role="group" aria-label={name} style={[cardStyles.card, styles.tile, outOfSight]}>
      <Row>
        {picture}
        <View style={styles.heading}>
          <AppText variant="strong">{name}</AppText>
          {caption ? <Hint>{caption}</Hint> : null}
          {flag ? <Badge label={flag} tint="warning" /> : null}
        </View>
        <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.sm, padding: space.md, borderRadius: radius.tile },
  heading: { flex: 1, alignItems: 'flex-start' },
});
