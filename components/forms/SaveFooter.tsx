import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { Caption } from '../generic/AppText';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import type { SaveControls } from './use-entity-form';

export type SaveFooterProps = SaveControls & {
  /** Defaults to Save. */
  saveLabel?: string;
  /** Disables Save, and is shown above it. */
  saveDisabledReason?: string;
};

export const SaveFooter = ({
  saveForm,
  saveError,
  saveLabel,
  saveDisabledReason,
}: SaveFooterProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      {saveError !== null && <Banner severity="error" message={saveError} />}
      {saveDisabledReason !== undefined && (
        <Caption aria-live="polite" style={commonStyles.centeredText}>
          {saveDisabledReason}
        </Caption>
      )}
      <Button
        label={saveLabel ?? t('common.save')}
        disabled={saveDisabledReason !== undefined}
        onPress={() => saveForm()}
        style={styles.save}
      />
    </>
  );
};

const styles = StyleSheet.create({
  save: { minHeight: SIZES.recordingControl },
});
