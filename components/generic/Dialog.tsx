import { noop } from 'es-toolkit/function';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../stylesheets/theme';
import { AppText, Heading } from './AppText';

type Props = {
  title: string;
  message?: string;
  /** Replaces `children` with an activity indicator, and prevents dismissal. */
  isBusy?: boolean;
  onDismiss: () => void;
  children: ReactNode;
};

export const Dialog = ({
  title,
  message,
  isBusy,
  onDismiss,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const dismissDialog = isBusy ? noop : onDismiss;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismissDialog}
    >
      <View style={styles.scrim}>
        <View accessibilityViewIsModal style={styles.card}>
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            <Heading color="text">{title}</Heading>
            {message !== undefined && (
              <AppText color="secondaryText">{message}</AppText>
            )}
            <View style={styles.actions}>
              {isBusy ? (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  size="large"
                  color={theme.accent}
                />
              ) : (
                children
              )}
            </View>
          </ScrollView>
        </View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismissDialog}
        />
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles(theme => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: theme.scrim,
  },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.surface,
  },
  content: { gap: 8, padding: 20 },
  actions: { gap: 8, marginTop: 8 },
}));
