import { findKey } from 'es-toolkit/object';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FIND_TYPES } from '../../models';
import type { Coordinate, MarkerStyle } from '../../models';
import { getManualPosition } from '../../models/find';
import { DEFAULT_MARKERS, getMarkerForType } from '../../models/markers';
import {
  countCodePoints,
  MAX_NOTE_LENGTH,
  trimText,
} from '../../models/validation';
import { useServices } from '../app/app-context';
import { useClockSelector } from '../app/live-state';
import { useOneTimeQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { ChoiceField } from '../forms/ChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { useConfirmedDelete } from '../forms/use-confirmed-delete';
import { Button } from '../generic/Button';
import { TrashIcon } from '../generic/icons';
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';
import { EventAndTimeFields } from './EventAndTimeFields';
import { readInitialDraft } from './initial-draft';
import type { InitialDraft } from './initial-draft';
import { MarkerDisc } from './MarkerDisc';
import { MarkerFields } from './MarkerFields';
import { NotesField } from './NotesField';
import { PhotosField } from './PhotosField';
import { PositionField } from './PositionField';
import { RestoredDraftBanner } from './RestoredDraftBanner';
import { useFindForm } from './use-find-form';
import { usePositionRequest } from './use-position-request';

type Props = {
  initial: InitialDraft;
  isRestored: boolean;
  placedPosition: Coordinate | undefined;
};

const FindForm = ({
  initial,
  isRestored,
  placedPosition,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { finds } = useServices();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const [chosenMarker, setChosenMarker] = useState<Partial<MarkerStyle>>({});
  const {
    form,
    draft,
    event,
    foundAt,
    leaveForm,
    updateValues,
    ...saveControls
  } = useFindForm(initial, isRestored);
  const { findId, eventId, position, startedAt, markerColor, markerIcon } =
    draft;
  const hadNoPosition = initial.draft.position === null;

  const positionRequest = usePositionRequest(
    hadNoPosition && !isRestored && startedAt ? Date.parse(startedAt) : null,
    updateValues,
  );
  const applyPlacement = useEffectEvent((coordinate: Coordinate) =>
    updateValues(getManualPosition(coordinate)),
  );
  useEffect(() => {
    if (placedPosition) {
      applyPlacement(placedPosition);
    }
  }, [placedPosition]);

  const notesLength = countCodePoints(trimText(draft.notes));
  // Only an edited time is checked, because the device clock may have been set back.
  const isInFuture = useClockSelector(
    nowMs =>
      draft.foundAt !== initial.draft.foundAt && Date.parse(foundAt) > nowMs,
  );
  const saveBlocker = findKey(
    {
      position: position === null,
      label: draft.type === 'custom' && trimText(draft.customLabel) === '',
      notes: notesLength > MAX_NOTE_LENGTH,
      date: isInFuture,
      photos: isAddingPhotos,
    },
    Boolean,
  );

  const deleteFind = async (id: string): Promise<void> => {
    const { customLabel, type, photos } = initial.draft;
    const isDeleted = await confirmDelete({
      name: customLabel || t(`finds.types.${type}`),
      message: t('finds.deleteMessage', { count: photos.length }),
      deleteEntity: () => finds.deleteFind(id),
    });
    if (isDeleted) {
      leaveForm(() => navigation.goBack());
    }
  };

  const positionField = (
    <PositionField
      value={draft}
      request={positionRequest}
      onPlaceOnMap={() =>
        navigation.navigate('FindPosition', {
          eventId,
          findId,
          position,
          marker: { markerColor, markerIcon },
        })
      }
    />
  );

  return (
    <FormScreen
      title={t(findId === null ? 'finds.newTitle' : 'finds.edit')}
      subtitle={t('finds.inEvent', { name: event.name })}
      saveDisabledReason={saveBlocker && t(`finds.saveDisabled.${saveBlocker}`)}
      {...saveControls}
    >
      {isRestored && <RestoredDraftBanner />}
      {hadNoPosition && positionField}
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
          updateValues({ type, ...getMarkerForType(draft, type, chosenMarker) })
        }
      />
      {draft.type === 'custom' && (
        <TextField
          control={form.control}
          name="customLabel"
          label={t('finds.label')}
        />
      )}
      <NotesField form={form} length={notesLength} />
      <PhotosField
        draft={draft}
        onChange={updatePhotos =>
          updateValues({ photos: updatePhotos(form.getValues('photos')) })
        }
        onBusyChange={setIsAddingPhotos}
      />
      <MarkerFields
        value={draft}
        onChange={changes => {
          setChosenMarker({ ...chosenMarker, ...changes });
          updateValues(changes);
        }}
      />
      {!hadNoPosition && positionField}
      <EventAndTimeFields
        event={event}
        foundAt={foundAt}
        onChange={updateValues}
      />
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
      initial={query.data}
      isRestored={route.params.isRestored ?? false}
      placedPosition={route.params.placedPosition}
    />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};
