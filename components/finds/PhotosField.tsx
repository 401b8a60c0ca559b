import { differenceBy } from 'es-toolkit/array';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftPhoto, FindDraft, PhotoSource } from '../../models';
import { MAX_PHOTO_COUNT } from '../../models/find';
import type { AddPhotosResult } from '../../services/finds/types';
import { commonStyles } from '../../stylesheets/theme';
import { Field } from '../forms/Field';
import { useServices } from '../app/app-context';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import { CameraIcon, ImagesIcon } from '../generic/icons';
import { useSingleFlight } from '../generic/use-single-flight';
import { PhotoStrip } from '../photos/PhotoStrip';

const SOURCES = [
  { source: 'camera', icon: CameraIcon },
  { source: 'library', icon: ImagesIcon },
] as const;

type Notice = {
  source: PhotoSource;
  failure: NonNullable<AddPhotosResult['failure']>;
};

const PhotoNotice = ({ source, failure }: Notice): ReactElement => {
  const { t } = useTranslation();
  const { location } = useServices();
  return (
    <Banner
      severity={
        failure === 'copy-failed' || failure === 'storage-full'
          ? 'error'
          : 'warning'
      }
      message={
        failure === 'denied' || failure === 'unavailable'
          ? t(`photos.${failure}.${source}`)
          : t(`photos.${failure}`, { maxCount: MAX_PHOTO_COUNT })
      }
      action={
        failure === 'denied'
          ? {
              label: t('common.openSettings'),
              onPress: location.openDeviceSettings,
            }
          : undefined
      }
    />
  );
};

type Props = {
  draft: FindDraft;
  /** Receives a function, because the photos can change while a picker is open. */
  onChange: (updatePhotos: (photos: DraftPhoto[]) => DraftPhoto[]) => void;
  /** True from opening a source until its photos have been copied. */
  onBusyChange: (isBusy: boolean) => void;
};

export const PhotosField = ({
  draft,
  onChange,
  onBusyChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { finds } = useServices();
  const [notice, setNotice] = useState<Notice | null>(null);

  const addPhotos = useSingleFlight(async (source: PhotoSource) => {
    setNotice(null);
    onBusyChange(true);
    const { photos, failure } = await finds.addPhotos(draft, source);
    const newPhotos = differenceBy(photos, draft.photos, photo => photo.id);
    onChange(currentPhotos => [...currentPhotos, ...newPhotos]);
    setNotice(failure && { source, failure });
    onBusyChange(false);
  });

  return (
    <Field
      label={t('photos.title', {
        count: draft.photos.length,
        maxCount: MAX_PHOTO_COUNT,
      })}
    >
      <PhotoStrip
        photos={draft.photos}
        sizeDp={100}
        onRemove={photoId => {
          setNotice(null);
          onChange(photos => photos.filter(photo => photo.id !== photoId));
        }}
      />
      {notice && <PhotoNotice {...notice} />}
      <View style={commonStyles.wrappingRow}>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            label={t(`photos.${source}`)}
            icon={icon}
            variant="outline"
            onPress={() => addPhotos(source)}
            style={commonStyles.grow}
          />
        ))}
      </View>
    </Field>
  );
};
