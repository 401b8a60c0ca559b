import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FIND_TYPES } from '../../models';
import type { FindDraft } from '../../models';
import { DEFAULT_MARKERS } from '../../models/markers';
import { findInputSchema } from '../../models/find';
import { formatCoordinate } from '../../translation/measurements';
import { ChoiceField } from '../forms/ChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useEntityForm } from '../forms/use-entity-form';
import { useServices } from '../app/app-context';
import { Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { TrashIcon } from '../generic/icons';
import { MarkerDisc } from './MarkerDisc';
import { useOneTimeQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { useConfirmedDelete } from '../forms/use-confirmed-delete';
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';
import { readInitialDraft } from './initial-draft';
import { MarkerFields } from './MarkerFields';
import { PhotosField } from './PhotosField';
import { PositionRequest } from './PositionRequest';
import { useDraftStorage } from './use-draft-storage';

const FindForm = ({
  initialDraft,
  isRestored,
}: {
  initialDraft: FindDraft;
  isRestored: boolean;
}): ReactElement => {
  const { t } = useTranslation();
  const { finds } = useServices();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const { form, leaveForm, updateValues, ...saveControls } = useEntityForm({
    schema: findInputSchema,
    initialValues: initialDraft,
    isInitiallyUnsaved: isRestored,
    saveValues: (_output, values) => finds.saveFind(values),
    // A draft that cannot be discarded is offered again at the next launch.
    onClose: () => finds.discardDraft().catch(noop),
  });
  const draft = form.watch();
  const { findId, position } = draft;
  const isLabelMissing =
    draft.type === 'custom' && draft.customLabel.trim() === '';

  useDraftStorage(() =>
    isRestored || form.formState.isDirty ? form.getValues() : null,
  );

  const deleteFind = async (id: string): Promise<void> => {
    const isDeleted = await confirmDelete({
      name: initialDraft.customLabel || t(`finds.types.${initialDraft.type}`),
      message: t('finds.deleteMessage', { count: initialDraft.photos.length }),
      deleteEntity: () => finds.deleteFind(id),
    });
    if (isDeleted) {
      leaveForm(() => navigation.goBack());
    }
  };

  return (
    <FormScreen
      title={t(findId === null ? 'finds.newTitle' : 'finds.edit')}
      isSaveDisabled={position === null || isLabelMissing || isAddingPhotos}
      {...saveControls}
    >
      {position === null && (
        <PositionRequest
          isRestored={isRestored}
          onPosition={nextPosition => form.setValue('position', nextPosition)}
        />
      )}
      <ChoiceField
        label={t('finds.type')}
        columnCount={3}
        options={FIND_TYPES.map(type => ({
          value: type,
          label: t(`finds.types.${type}`),
          symbol: <MarkerDisc {...DEFAULT_MARKERS[type]} />,
        }))}
        value={draft.type}
        onChange={type =>
          updateValues({
            type,
            ...(!draft.isMarkerCustomized && DEFAULT_MARKERS[type]),
          })
        }
      />
      {draft.type === 'custom' && (
        <TextField
          control={form.control}
          name="customLabel"
          label={t('finds.label')}
          hint={isLabelMissing ? t('finds.labelHint') : undefined}
        />
      )}
      <TextField
        control={form.control}
        name="notes"
        label={t('finds.notes')}
        multiline
      />
      <PhotosField
        draft={draft}
        onChange={photos => updateValues({ photos })}
        onBusyChange={setIsAddingPhotos}
      />
      <MarkerFields
        value={draft}
        onChange={changes =>
          updateValues({ ...changes, isMarkerCustomized: true })
        }
      />
      {position && (
        <Caption>
          {t('finds.position', { position: formatCoordinate(position) })}
        </Caption>
      )}
      {findId !== null && (
        <Button
          label={t('finds.delete')}
          icon={TrashIcon}
          variant="dangerOutline"
          onPress={() => deleteFind(findId)}
        />
      )}
    </FormScreen>
  );
};

export const FindFormScreen = ({
  route,
}: ScreenProps<'FindForm'>): ReactElement => {
  const query = useOneTimeQuery(services =>
    readInitialDraft(services, route.params),
  );
  return query.data ? (
    <FindForm
      initialDraft={query.data}
      isRestored={route.params.isRestored ?? false}
    />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
