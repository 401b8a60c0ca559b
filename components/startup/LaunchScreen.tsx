import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { commonStyles, createThemedStyles } from '../../stylesheets/theme';
import { Logo } from '../app/Logo';

/** Continues the native launch screen until the services are ready. */
export const LaunchScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[commonStyles.centered, useStyles().screen]}
    >
      <Logo size={96} />
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.primary },
}));
