import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';
import { IconButton } from '../generic/IconButton';
import type { IconAction } from '../generic/IconButton';
import { Logo } from './Logo';

export type NavigationBarProps = {
  leftAction?: IconAction;
  rightAction?: IconAction;
};

export const NavigationBar = ({
  leftAction,
  rightAction,
}: NavigationBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.action}>
        {leftAction && <IconButton color="onPrimary" {...leftAction} />}
      </View>
      <View style={commonStyles.row}>
        <Logo size={24} />
        <AppText variant="brand" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {t('appName')}
        </AppText>
      </View>
      <View style={styles.action}>
        {rightAction && <IconButton color="onPrimary" {...rightAction} />}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: theme.primary,
  },
  action: { width: SIZES.touchTarget, height: SIZES.touchTarget, margin: 4 },
}));
