import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getEdge } from '../../geometry/boundary/corner-edits';
import type { Coordinate, MapStyle } from '../../models';
import { findBoundaryViolation, MIN_CORNER_COUNT } from '../../models/boundary';
import type { BoundaryDraft, BoundaryViolation } from '../../models/boundary';
import type { LandDetail } from '../../models/read-models';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import type { Theme } from '../../stylesheets/theme';
import { useServices, useUnits } from '../app/app-context';
import { useOneTimeQuery } from '../app/queries';
import { QueryFallbackScreen } from '../app/QueryFallback';
import { useEntityForm } from '../forms/use-entity-form';
import { Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { MapPinPlusIcon, TrashIcon, Undo2Icon } from '../generic/icons';
import { MapTitle } from '../map/MapTitle';
import { LocationAccessBanner } from '../location/LocationAccessBanner';
import { getLandLayers } from '../map/layers/coverage-layers';
import type { MapLayer } from '../map/layers/map-layer';
import { MapButton } from '../map/MapButton';
import { MapHeader } from '../map/MapHeader';
import { MapSheet } from '../map/MapSheet';
import { MapStyleButton } from '../map/MapStyleButton';
import { MapView } from '../map/MapView';
import { useMapPadding } from '../map/use-map-padding';
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';
import { BoundaryMenuButton } from './BoundaryMenuButton';
import { formatBoundarySize, formatViolation } from './coverage-text';
import { getBoundaryLineLayers } from './use-boundary-layers';
import { useCornerEditor } from './use-corner-editor';
import type { CornerEditor } from './use-corner-editor';
import { useEditorFrame } from './use-editor-frame';
import { useWalkedCorners } from './use-walked-corners';

/** The corners are kept in the undo history, so the form has no field. */
const NO_FIELDS_SCHEMA = z.object({});

const getDraftLayers = (
  corners: Coordinate[],
  violation: BoundaryViolation | null,
  theme: Theme,
): MapLayer[] => [
  ...getBoundaryLineLayers(corners, theme),
  {
    key: 'crossing',
    type: 'shapes',
    lines:
      violation?.rule === 'selfIntersection'
        ? violation.edgeIndexes.map(index => getEdge(corners, index))
        : [],
    style: { strokeColor: theme.error, strokeWidthDp: 4 },
  },
];

const getIdleHintKey = ({
  isRestored,
  corners,
}: CornerEditor): 'restored' | 'start' | 'edit' => {
  if (isRestored) {
    return 'restored';
  }
  return corners.length < MIN_CORNER_COUNT ? 'start' : 'edit';
};

type Props = {
  land: LandDetail;
  storedDraft: BoundaryDraft | null;
  initialMapStyle?: MapStyle;
};

const BoundaryEditor = ({
  land,
  storedDraft,
  initialMapStyle,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const units = useUnits();
  const { boundaries, settings } = useServices();
  const navigation = useAppNavigation();
  const { padding, setHeaderHeight, setSheetHeight } = useMapPadding();
  const { showPoints, ...frameProps } = useEditorFrame(
    land,
    storedDraft?.corners,
  );
  const [mapStyle, setMapStyle] = useState(
    initialMapStyle ?? settings.store.getState().defaultMapStyle,
  );
  const [rejectedCorners, setRejectedCorners] = useState<Coordinate[]>();
  const editor = useCornerEditor(land, storedDraft);
  const walk = useWalkedCorners(editor, showPoints);
  const { corners } = editor;
  const violation = useMemo(() => findBoundaryViolation(corners), [corners]);
  const { saveForm, saveError, leaveForm } = useEntityForm({
    schema: NO_FIELDS_SCHEMA,
    initialValues: {},
    isInitiallyUnsaved: editor.hasChanges,
    saveValues: () => boundaries.setBoundary(land.id, corners),
    onClose: () => boundaries.storeDraft(land.id, null),
  });

  // Too few corners are an error only after Save.
  const errorText =
    violation &&
    (violation.rule !== 'minCorners' || rejectedCorners === corners)
      ? formatViolation(violation, units)
      : saveError;
  const hint = editor.hasSelection
    ? t('boundary.hints.selected')
    : (walk.message ?? t(`boundary.hints.${getIdleHintKey(editor)}`));

  return (
    <View style={commonStyles.fill}>
      <MapView
        {...editor.handleProps}
        {...frameProps}
        mapStyle={mapStyle}
        padding={padding}
        layers={[
          ...getLandLayers(land, theme),
          ...getDraftLayers(corners, violation, theme),
        ]}
        buttons={
          <>
            <MapStyleButton value={mapStyle} onChange={setMapStyle} />
            <MapButton
              label={t('boundary.undo')}
              icon={Undo2Icon}
              disabled={!editor.hasChanges}
              isRepeatable

              onPress={editor.undoChange}
            />
          </>
        }
        onPress={editor.hasSelection ? editor.clearSelection : editor.addCorner}
      />
      <MapHeader
        banner={walk.isWaiting && <LocationAccessBanner />}
        onHeightChange={setHeaderHeight}
      >
        <MapTitle
          title={t('boundary.title')}
          subtitle={formatBoundarySize(corners, units, violation)}
        />
        <BoundaryMenuButton
          land={land}
          onClear={editor.clearCorners}
          onRemoved={() => leaveForm(() => navigation.goBack())}
        />
      </MapHeader>
      <MapSheet onHeightChange={setSheetHeight}>
        <Caption
          aria-live="polite"
          color={errorText ? 'error' : 'secondaryText'}
          style={styles.message}
        >
          {errorText ?? hint}
        </Caption>
        <View style={commonStyles.row}>
          {editor.hasSelection ? (
            <Button
              label={t('boundary.removeCorner')}
              icon={TrashIcon}
              variant="dangerOutline"
              onPress={editor.removeSelectedCorner}
              style={styles.cornerButton}
            />
          ) : (
            <Button
              label={t(
                walk.isWaiting ? 'location.waiting' : 'boundary.addPosition',
              )}
              icon={MapPinPlusIcon}
              variant="outline"
              onPress={walk.toggleRequest}
              style={styles.cornerButton}
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() =>
              violation ? setRejectedCorners(corners) : saveForm()
            }
            style={styles.saveButton}
          />
        </View>
      </MapSheet>
    </View>
  );
};

export const BoundaryEditorScreen = ({
  route,
}: ScreenProps<'BoundaryEditor'>): ReactElement => {
  const { landId, mapStyle } = route.params;
  const query = useOneTimeQuery(async ({ lands, boundaries }) => {
    const land = await lands.getLand(landId);
    return land && { land, storedDraft: await boundaries.getDraft(landId) };
  });
  return query.data ? (
    <BoundaryEditor {...query.data} initialMapStyle={mapStyle} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
};

const styles = StyleSheet.create({
  // Two lines at least, so that a new message does not move the map under a finger.
  message: { minHeight: 40, marginTop: 14 },
  cornerButton: { flex: 5, minHeight: SIZES.recordingControl },
  saveButton: { flex: 2, minHeight: SIZES.recordingControl },
});
