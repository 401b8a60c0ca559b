import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../models/read-models';
import { FindPreview } from '../finds/FindPreview';
import { SavedFindNotice } from '../finds/SavedFindNotice';
import { MapSheet } from '../map/MapSheet';
import { LiveMetrics } from '../recording/LiveMetrics';
import { RecordingControls } from '../recording/RecordingControls';

type Props = {
  event: EventDetail;
  isExpanded: boolean;
  isCompassOn: boolean;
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
        <>
          <SavedFindNotice />
          <LiveMetrics event={event} />
        </>
      ) : (
        <FindPreview
          key={previewedFindId}
          findId={previewedFindId}
          isCompassOn={props.isCompassOn}
          onClose={props.onPreviewClose}
        />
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
