import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/styles/text';
import { palette, size, space, type Tint } from '@/styles/tokens';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { cardStyles } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { FigureText } from './FigureText';

export interface BadgeSpec {
  label: string;
  tint: Tint;
}

export interface CardFace {
  title: string;
  badges: BadgeSpec[];
  detail: { icon: IconName; text: string };
  /** The figure that the row is about, or why there is none. */
  figure: { text: string; problem?: boolean };
  picture?: ReactNode;
}

function spokenFace({ title, badges, detail, figure }: CardFace): string {
  return [title, ...badges.map(({ label }) => label), detail.text, figure.text].join(', ');
}

interface ListCardProps {
  face: CardFace;
  onPress: () => void;
}

export function ListCard({ face, onPress }: ListCardProps): ReactElement {
  const { title, badges, detail, figure, picture } = face;
  const titleLines = Math.round(2 * useTextScale());
  return (
    <Tappable label={spokenFace(face)} onPress={onPress} style={[cardStyles.card, styles.card]}>
      {picture}
      <View style={styles.body}>
        <Row spread wrap>
          <AppText variant="title" numberOfLines={titleLines}>
            {title}
          </AppText>
          <Row wrap style={styles.shrink}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Row>
        <Row spread wrap>
          <Row style={styles.shrink}>
            <Icon name={detail.icon} size={size.iconSmall} />
            <FigureText variant="small" color={palette.secondary}>
              {detail.text}
            </FigureText>
          </Row>
          <FigureText
            variant={figure.problem ? 'small' : 'strong'}
            color={figure.problem ? palette.error : palette.accent}
          >
            {figure.text}
          </FigureText>
        </Row>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.md, padding: space.md },
  body: { flex: 1, gap: space.sm },
  shrink: { flexShrink: 1 },
});
