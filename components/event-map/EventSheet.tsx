import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { EventDetail } from '../../models/read-models';
import { SIZES } from '../../stylesheets/theme';
import { FindPreview } from '../finds/FindPreview';
import { MapSheet } from '../map/MapSheet';
import { LiveMetrics } from '../recording/LiveMetrics';
import { RecordingControls } from '../recording/RecordingControls';

/** Of the screen, for a preview together with any recording controls. */
const MAX_PREVIEW_HEIGHT_FRACTION = 0.52;

type Props = {
  event: EventDetail;
  isExpanded: boolean;
  previewedFindId: string | null;
  onExpandedChange: (isExpanded: boolean) => void;
  onHeightChange: (heightDp: number) => void;
  onPreviewClose: () => void;
  onRecordingStart: () => void;
  /** Revealed by expanding. */
  children: ReactNode;
};

/** The metrics or a find's preview, above the recording controls, which an open pass always keeps. */
export const EventSheet = ({
  event,
  previewedFindId,
  ...props
}: Props): ReactElement => {
  const { t } = useTranslation();
  const hasOpenPass = event.passes.some(pass => pass.endedAt === null);
  const maxPreviewHeightDp =
    useWindowDimensions().height * MAX_PREVIEW_HEIGHT_FRACTION -
    (hasOpenPass ? SIZES.recordingControl : 0);
  return (
    <MapSheet
      isExpanded={props.isExpanded}
      handleLabel={t(
        props.isExpanded ? 'map.collapseSheet' : 'map.expandSheet',
      )}
      details={previewedFindId === null && props.children}
      onExpandedChange={props.onExpandedChange}
      onHeightChange={props.onHeightChange}
    >
      {previewedFindId === null ? (
        <LiveMetrics event={event} />
      ) : (
        <ScrollView
          key={previewedFindId}
          bounces={false}
          style={[styles.preview, { maxHeight: maxPreviewHeightDp }]}
          contentContainerStyle={styles.previewContent}
        >
          <FindPreview
            findId={previewedFindId}
            onClose={props.onPreviewClose}
          />
        </ScrollView>
      )}
      {(previewedFindId === null || hasOpenPass) && (
        <RecordingControls
          event={event}
          onRecordingStart={props.onRecordingStart}
        />
      )}
    </MapSheet>
  );
};

const styles = StyleSheet.create({
  preview: { marginHorizontal: -SIZES.screenPadding },
  previewContent: { gap: 12, paddingHorizontal: SIZES.screenPadding },
});
