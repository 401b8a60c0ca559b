import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { AppText } from './AppText';

export const CountPill = ({ label }: { label: string }): ReactElement => (
  <View style={useStyles().pill}>
    <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
      {label}
    </AppText>
  </View>
);

const useStyles = createThemedStyles(theme => ({
  pill: {
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: 999,
    backgroundColor: theme.primary,
  },
}));
