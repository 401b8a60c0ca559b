import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LandOverview } from '../../models/read-models';
import { landInputSchema } from '../../models/land';
import type { LandInput } from '../../models/land';
import { useMoveEventToNewLand } from '../events/use-move-event';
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
import { LandBoundaryField } from './LandBoundaryField';
import { LandCenterField } from './LandCenterField';

type Props = { land?: LandOverview; movedEventId?: string };

const LandForm = ({ land, movedEventId }: Props): ReactElement => {
  const { t } = useTranslation();
  const { lands } = useServices();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete();
  const moveEventToNewLand = useMoveEventToNewLand(movedEventId);
  const isBoundaryRequestedRef = useRef(false);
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
        : lands.createLand(input).then(moveEventToNewLand),
    onSaved: landId => {
      navigation.popTo('LandDetail', { landId });
      if (isBoundaryRequestedRef.current) {
        navigation.navigate('BoundaryEditor', { landId });
      }
    },
  });

  const openBoundaryEditor = async (): Promise<void> => {
    if (land) {
      navigation.navigate('BoundaryEditor', { landId: land.id });
    } else {
      isBoundaryRequestedRef.current = true;
      await saveControls.saveForm();
      isBoundaryRequestedRef.current = false;
    }
  };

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
        id,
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
      <LandBoundaryField land={land} onPress={openBoundaryEditor} />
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
  const { landId, movedEventId } = route.params;
  const query = useOneTimeQuery(async ({ lands }) => {
    const land = landId === undefined ? undefined : await lands.getLand(landId);
    return land === null ? null : { land };
  });
  return query.data ? (
    <LandForm {...query.data} movedEventId={movedEventId} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
