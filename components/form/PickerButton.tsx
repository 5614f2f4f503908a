import type { ReactElement } from 'react';
import { controlStyles } from '@/styles/controls';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface PickerButtonProps {
  label: string;
  text: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens the platform's picker. */
export function PickerButton({ label, text, icon, invalid, onPress }: PickerButtonProps): ReactElement {
  return (
    <Tappable
      label={`${label}, ${text}`}
      onPress={onPress}
      style={[controlStyles.box, invalid && controlStyles.invalid]}
    >
      <Row spread>
        <AppText>{text}</AppText>
        <Icon name={icon} />
      </Row>
    </Tappable>
  );
}
