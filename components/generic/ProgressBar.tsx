import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { Caption } from './AppText';

type Props = { label: string; percent: number };

export const ProgressBar = ({ label, percent }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Caption>{label}</Caption>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  track: { marginTop: 4, borderRadius: 3, backgroundColor: theme.divider },
  bar: { height: 6, borderRadius: 3, backgroundColor: theme.accent },
}));
