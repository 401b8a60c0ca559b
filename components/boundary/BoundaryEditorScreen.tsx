import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  addDrawingMargin,
  getEdge,
} from '../../geometry/boundary/corner-edits';
import { getPointBounds } from '../../geometry/bounds';
import type { Bounds, Coordinate } from '../../models';
import { findBoundaryViolation, MIN_CORNER_COUNT } from '../../models/boundary';
import type { BoundaryViolation } from '../../models/boundary';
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
import { MapTitle } from '../land-map/MapTitle';
import { useNextPosition } from '../location/location-hooks';
import { LocationAccessBanner } from '../location/LocationAccessBanner';
import { useLandBounds } from '../map/content-bounds';
import { getLandLayers } from '../map/layers/coverage-layers';
import type { MapLayer } from '../map/layers/map-layer';
import { MapButton } from '../map/MapButton';
import { MapHeader } from '../map/MapHeader';
import { MapSheet } from '../map/MapSheet';
import { MapStyleButton, useMapStyle } from '../map/MapStyleButton';
import { MapView } from '../map/MapView';
import { useMapPadding } from '../map/use-map-padding';
import { useAppNavigation } from '../navigation';
import type { ScreenProps } from '../navigation';
import { BoundaryMenuButton } from './BoundaryMenuButton';
import { formatBoundarySize, formatViolation } from './coverage-text';
import { getBoundaryLineLayers } from './use-boundary-layers';
import { useCornerEditor } from './use-corner-editor';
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

/** The land's frame, with room around it for a first boundary. A land without one opens on the user. */
const useEditorBounds = (land: LandDetail): Bounds | null => {
  const [position, setPosition] = useState<Coordinate | null>(null);
  const bounds = useLandBounds(land) ?? getPointBounds(position);
  useNextPosition(bounds === null, setPosition, { isWeakFixAccepted: true });
  return bounds && (land.boundary ? bounds : addDrawingMargin(bounds));
};

const BoundaryEditor = ({ land }: { land: LandDetail }): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const units = useUnits();
  const { boundaries } = useServices();
  const navigation = useAppNavigation();
  const { padding, setHeaderHeight, setSheetHeight } = useMapPadding();
  const bounds = useEditorBounds(land);
  const [mapStyle, setMapStyle] = useMapStyle();
  const [isFollowing, setIsFollowing] = useState(false);
  const [rejectedCorners, setRejectedCorners] = useState<Coordinate[]>();
  const editor = useCornerEditor(land.boundary);
  const walk = useWalkedCorners(editor);
  const { corners } = editor;
  const violation = useMemo(() => findBoundaryViolation(corners), [corners]);
  const { saveForm, saveError, leaveForm } = useEntityForm({
    schema: NO_FIELDS_SCHEMA,
    initialValues: {},
    isInitiallyUnsaved: editor.hasChanges,
    saveValues: () => boundaries.setBoundary(land.id, corners),
  });

  // Too few corners are an error only after Save.
  const errorText =
    violation &&
    (violation.rule !== 'minCorners' || rejectedCorners === corners)
      ? formatViolation(violation, units)
      : saveError;
  const hint = editor.hasSelection
    ? t('boundary.hints.selected')
    : (walk.message ??
      t(
        corners.length < MIN_CORNER_COUNT
          ? 'boundary.hints.start'
          : 'boundary.hints.edit',
      ));

  return (
    <View style={commonStyles.fill}>
      <MapView
        {...editor.handleProps}
        bounds={bounds}
        mapStyle={mapStyle}
        padding={padding}
        layers={[
          ...getLandLayers(land, theme),
          ...getDraftLayers(corners, violation, theme),
        ]}
        followMode={isFollowing ? 'on' : 'off'}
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
        onFollowEnd={() => setIsFollowing(false)}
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
              onPress={() => {
                setIsFollowing(true);
                walk.toggleRequest();
              }}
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
  const query = useOneTimeQuery(({ lands }) =>
    lands.getLand(route.params.landId),
  );
  return query.data ? (
    <BoundaryEditor land={query.data} />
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
