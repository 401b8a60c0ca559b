import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isStorageFullError } from '../../services/errors';
import { StartupError } from '../../services/startup-error';
import { commonStyles, createThemedStyles } from '../../stylesheets/theme';
import { NavigationBar } from '../app/NavigationBar';
import { Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { CircleAlertIcon } from '../generic/icons';
import { MessageView } from '../generic/MessageView';

/** A failed startup or a render error, with its cause. */
export const FailureScreen = ({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const advice = isStorageFullError(error) ? ` ${t('errors.storageFull')}` : '';
  const text =
    error instanceof StartupError
      ? {
          title: t('startup.title'),
          message: t(`startup.${error.reason}`) + advice,
        }
      : { title: t('errors.renderTitle'), message: t('errors.renderMessage') };
  return (
    <View style={styles.screen}>
      <NavigationBar />
      <ScrollView contentContainerStyle={commonStyles.grow}>
        <MessageView icon={CircleAlertIcon} {...text}>
          <Button
            label={t('common.retry')}
            onPress={() => resetErrorBoundary()}
            style={styles.retry}
          />
          <Caption selectable style={styles.cause}>
            {String(error)}
          </Caption>
        </MessageView>
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.background },
  retry: { minWidth: 140 },
  cause: { maxWidth: '100%', marginTop: 16, textAlign: 'center' },
}));
