import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { Caption, Heading } from '../generic/AppText';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import { Screen } from '../app/Screen';
import type { SaveControls } from './use-entity-form';

type Props = SaveControls & {
  title: string;
  subtitle?: string;
  isSaveDisabled?: boolean;
  /** Disables Save, and is shown above it. */
  saveDisabledReason?: string;
  children: ReactNode;
};

export const FormScreen = ({
  title,
  subtitle,
  saveForm,
  saveError,
  isSaveDisabled,
  saveDisabledReason,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen
      isForm
      footer={
        <>
          {saveError !== null && (
            <Banner severity="error" message={saveError} />
          )}
          {saveDisabledReason !== undefined && (
            <Caption aria-live="polite" style={commonStyles.centeredText}>
              {saveDisabledReason}
            </Caption>
          )}
          <Button
            label={t('common.save')}
            disabled={isSaveDisabled || saveDisabledReason !== undefined}
            onPress={() => saveForm()}
            style={styles.save}
          />
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View>
          <Heading variant="title">{title}</Heading>
          {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 18, padding: SIZES.screenPadding },
  save: { minHeight: SIZES.recordingControl },
});
