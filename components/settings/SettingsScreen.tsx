import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { MAP_STYLES, UNIT_SYSTEMS } from '../../models';
import type { Settings, UnitSystem } from '../../models';
import { createSwathEntry, swathEntrySchema } from '../../models/swath-entry';
import { settingsSchema } from '../../models/settings';
import { version } from '../../package.json';
import { decimalSeparator } from '../../translation/locale-formats';
import { getSwathUnitLabel } from '../../translation/measurements';
import { BackupSection } from '../backup/BackupSection';
import { ChoiceField } from '../forms/ChoiceField';
import { Field } from '../forms/Field';
import { FormScreen } from '../forms/FormScreen';
import { SwathField } from '../forms/TextField';
import { useEntityForm } from '../forms/use-entity-form';
import { useServices } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { ExternalLinkIcon } from '../generic/icons';
import { SwitchRow } from '../generic/SwitchRow';

const settingsFormSchema = settingsSchema.extend({
  defaultSwathM: swathEntrySchema,
});

const toFormValues = (
  settings: Settings,
): z.input<typeof settingsFormSchema> => ({
  ...settings,
  defaultSwathM: createSwathEntry(
    settings.defaultSwathM,
    settings.units,
    decimalSeparator,
  ),
});

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { settings, location } = useServices();
  const { form, updateValues, ...saveControls } = useEntityForm({
    schema: settingsFormSchema,
    initialValues: toFormValues(settings.store.getState()),
    saveValues: output => settings.updateSettings(output),
  });
  const values = form.watch();

  // A restore changes the settings while the form is open.
  useEffect(
    () => settings.store.subscribe(saved => form.reset(toFormValues(saved))),
    [form, settings],
  );

  const changeUnits = (units: UnitSystem): void => {
    const swathM = swathEntrySchema.safeParse(values.defaultSwathM).data;
    updateValues({
      units,
      defaultSwathM:
        swathM === undefined
          ? { ...values.defaultSwathM, units }
          : createSwathEntry(swathM, units, decimalSeparator),
    });
  };

  return (
    <FormScreen title={t('settings.title')} {...saveControls}>
      <ChoiceField
        label={t('settings.units')}
        columnCount={2}
        options={UNIT_SYSTEMS.map(value => ({
          value,
          label: t(`settings.unitSystems.${value}`),
        }))}
        value={values.units}
        onChange={changeUnits}
      />
      <SwathField
        control={form.control}
        name="defaultSwathM"
        label={t('settings.defaultSwath', {
          unit: getSwathUnitLabel(values.units),
        })}
        hint={t('form.swathHint')}
      />
      <ChoiceField
        label={t('settings.defaultMapStyle')}
        columnCount={2}
        options={MAP_STYLES.map(value => ({
          value,
          label: t(`map.styles.${value}`),
        }))}
        value={values.defaultMapStyle}
        onChange={defaultMapStyle => updateValues({ defaultMapStyle })}
      />
      <SwitchRow
        label={t('settings.followDefault')}
        value={values.followDefault}
        onChange={followDefault => updateValues({ followDefault })}
      />
      <SwitchRow
        label={t('settings.keepScreenOn')}
        value={values.keepScreenOn}
        onChange={keepScreenOn => updateValues({ keepScreenOn })}
      />
      <BackupSection />
      <Button
        label={t('settings.locationPermission')}
        icon={ExternalLinkIcon}
        variant="outline"
        onPress={location.openDeviceSettings}
      />
      <Field label={t('settings.about')}>
        <AppText variant="strong">{t('settings.version', { version })}</AppText>
        <Caption>{t('settings.storage')}</Caption>
        <Caption>{t('settings.privacy')}</Caption>
      </Field>
    </FormScreen>
  );
};
