import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { useStableValue } from '../generic/use-stable-value';
import { usePositionWatch } from '../location/location-hooks';
import type { MapViewProps } from './map-view-props';
import { FitButton } from './MapButton';
import { MapContent } from './MapContent';
import { MapControls, useControlLayout } from './MapControls';
import { MapNotes } from './MapNotes';

/** The app's only map. Fills its parent, and keeps foreground fixes running while it is visible. */
export const MapView = ({
  padding = { top: 0, bottom: 0 },
  fitRequestCount = 0,
  ...props
}: MapViewProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const layout = useStableValue(
    frame && { width: frame.width, height: frame.height, padding },
  );
  const controlLayout = useControlLayout(props.isEmbedded ?? false);
  const [fitPressCount, setFitPressCount] = useState(0);
  const [hasImagery, setHasImagery] = useState(true);
  const [hasReadError, setHasReadError] = useState(false);
  usePositionWatch();
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      style={styles.map}
      onLayout={({ nativeEvent }) => {
        // A hidden screen can report an empty frame.
        if (nativeEvent.layout.width > 0) {
          setFrame(nativeEvent.layout);
        }
      }}
    >
      {layout && (
        <MapContent
          {...props}
          layout={layout}
          controlRects={controlLayout.listRects(layout)}
          fitRequestCount={fitRequestCount + fitPressCount}
          onImageryChange={setHasImagery}
          onReadError={() => setHasReadError(true)}
        />
      )}
      <MapControls
        padding={padding}
        mapHeightDp={layout?.height}
        controlLayout={controlLayout}
        notes={<MapNotes hasImagery={hasImagery} hasReadError={hasReadError} />}
        buttons={
          <>
            {props.buttons}
            {props.hasFitButton && (
              <FitButton
                onPress={() => {
                  props.onFollowEnd?.();
                  setFitPressCount(fitPressCount + 1);
                }}
              />
            )}
          </>
        }
        action={props.action}
      />
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: theme.mapBackground },
}));
