import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  commonStyles,
  createThemedStyles,
  useTheme,
} from '../../stylesheets/theme';
import { AppText, Heading } from './AppText';
import type { IconComponent } from './icons';

type Props = {
  icon?: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
};

/** An empty or error state; `children` is the next step. */
export const MessageView = ({
  icon: Icon,
  title,
  message,
  children,
}: Props): ReactElement => {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={[commonStyles.centered, styles.container]}>
      {Icon && (
        <View style={[commonStyles.centered, styles.icon]}>
          <Icon size={40} strokeWidth={1.6} color={theme.accent} />
        </View>
      )}
      <Heading color="text" style={commonStyles.centeredText}>
        {title}
      </Heading>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  container: { flexGrow: 1, gap: 8, padding: 24 },
  icon: {
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: 44,
    backgroundColor: theme.panel,
  },
  message: {
    width: '100%',
    maxWidth: 320,
    marginBottom: 12,
    textAlign: 'center',
  },
}));
