import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText, Caption } from './AppText';
import { CheckIcon } from './icons';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

export type MenuItem = {
  label: string;
  /** A second line, below `label`. */
  detail?: string;
  icon?: IconComponent;
  /** Set on every item of a single-choice menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
};

export const MenuRow = ({
  label,
  detail,
  icon: Icon,
  isSelected,
  isDestructive,
  onPress,
}: MenuItem): ReactElement => {
  const theme = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      {Icon && (
        <Icon size={22} color={isDestructive ? theme.error : theme.accent} />
      )}
      <View style={commonStyles.fill}>
        <AppText
          variant={isSelected ? 'strong' : 'body'}
          color={isDestructive ? 'error' : 'text'}
        >
          {label}
        </AppText>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
      {isSelected && <CheckIcon size={22} color={theme.accent} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 4,
  },
});
