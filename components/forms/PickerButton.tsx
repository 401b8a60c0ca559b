import type { ReactElement } from 'react';
import { useFieldStyles } from '../../stylesheets/fields';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';
import type { IconComponent } from '../generic/icons';
import { Touchable } from '../generic/Touchable';

type Props = {
  text: string;
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
};

/** A field that shows a value as `text`, and opens a picker for it. */
export const PickerButton = ({
  text,
  icon: Icon,
  accessibilityLabel,
  onPress,
}: Props): ReactElement => (
  <Touchable
    aria-label={`${accessibilityLabel}, ${text}`}
    style={[useFieldStyles().box, commonStyles.row]}
    onPress={onPress}
  >
    <AppText style={commonStyles.fill}>{text}</AppText>
    <Icon size={20} color={useTheme().accent} />
  </Touchable>
);
