import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LandOverview } from '../../models/read-models';
import { landInputSchema } from '../../models/land';
import type { LandInput } from '../../models/land';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useEntityForm } from '../forms/use-entity-form';
import { useServices } from '../app/app-context';
import { Button } from '../generic/Button';
import { TrashIcon } from '../generic/icons';
import { useOneTimeQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { useConfirmedDelete } from '../forms/use-confirmed-delete';
import { getLandCenter } from '../map/content-bounds';
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';
import { LandCenterField } from './LandCenterField';

const LandForm = ({ land }: { land?: LandOverview }): ReactElement => {
  const { t } = useTranslation();
  const { lands } = useServices();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete();
  const initialValues: LandInput = {
    name: land?.name ?? '',
    note: land?.note ?? '',
    center: land ? getLandCenter(land) : null,
  };
  const { form, leaveForm, ...saveControls } = useEntityForm({
    schema: landInputSchema,
    initialValues,
    saveValues: (_output, input) =>
      land
        ? lands.updateLand(land.id, input).then(() => land.id)
        : lands.createLand(input),
    onSaved: landId => navigation.popTo('LandDetail', { landId }),
  });

  const deleteLand = async ({
    id,
    name,
    eventCount,
    findCount,
    photoCount,
  }: LandOverview): Promise<void> => {
    const message =
      eventCount === 0
        ? t('lands.deleteEmptyMessage')
        : t('lands.deleteMessage', {
            events: t('counts.events', { count: eventCount }),
            finds: t('counts.finds', { count: findCount }),
            photos: t('counts.photos', { count: photoCount }),
          });
    if (
      await confirmDelete({
        name,
        message,
        deleteEntity: () => lands.deleteLand(id),
      })
    ) {
      leaveForm(() => navigation.popToTop());
    }
  };

  return (
    <FormScreen
      title={t(land ? 'lands.edit' : 'lands.newTitle')}
      {...saveControls}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoFocus={!land}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('lands.note')}
        multiline
      />
      <LandCenterField
        value={form.watch('center')}
        isDefaultedToPosition={!land}
        onChange={(center, isUserChoice) =>
          form.setValue('center', center, { shouldDirty: isUserChoice })
        }
      />
      {land && (
        <Button
          label={t('lands.delete')}
          icon={TrashIcon}
          variant="dangerOutline"
          onPress={() => deleteLand(land)}
        />
      )}
    </FormScreen>
  );
};

export const LandFormScreen = ({
  route,
}: ScreenProps<'LandForm'>): ReactElement => {
  const { landId } = route.params;
  const query = useOneTimeQuery(async ({ lands }) => {
    const land = landId === undefined ? undefined : await lands.getLand(landId);
    return land === null ? null : { land };
  });
  return query.data ? (
    <LandForm {...query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
