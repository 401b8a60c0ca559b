import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { controlStore, outputStore } from '../stand-ins/controls';
import { zoomRequests } from '../stand-ins/PreviewMap';
import { ControlCheckbox, ControlSelect } from './ControlInputs';
import { DataControls } from './DataControls';
import { LocationControls } from './LocationControls';
import './panel.css';

/** The breakpoint of preview.css and panel.css. */
const WIDE_WINDOW_PX = 800;

const LockScreen = (): ReactElement | false =>
  useStore(controlStore, controls => controls.isLocked) && (
    <button
      className="cover"
      onClick={() => controlStore.setState({ isLocked: false })}
    >
      Screen locked. Click to unlock.
    </button>
  );

const PhoneOutputs = (): ReactElement => {
  const { isWakeLockHeld, vibrations } = useStore(outputStore);
  return (
    <p>
      Screen kept on: {isWakeLockHeld ? 'yes' : 'no'}. Last vibrations:{' '}
      {vibrations.join(', ') || 'none'}.
    </p>
  );
};

export const ControlPanel = (): ReactElement => (
  <>
    <LockScreen />
    <details
      className="panel"
      open={useWindowDimensions().width >= WIDE_WINDOW_PX}
    >
      <summary>Preview controls</summary>
      <LocationControls />
      <fieldset>
        <legend>Imagery</legend>
        <ControlSelect
          label="Provider"
          name="mapProvider"
          options={['ready', 'never ready', 'no key']}
          onChange={() => window.location.reload()}
        />
        <div className="row">
          <button onClick={() => zoomRequests.emit(0.5)}>Zoom out</button>
          <button onClick={() => zoomRequests.emit(2)}>Zoom in</button>
        </div>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <ControlSelect
          label="Foreground"
          name="foreground"
          options={['granted', 'requestable', 'approximate', 'denied']}
        />
        <ControlSelect
          label="Background"
          name="background"
          options={['granted', 'requestable', 'denied']}
        />
        <ControlCheckbox label="Camera allowed" name="isCameraAllowed" />
        <ControlCheckbox label="Library allowed" name="isLibraryAllowed" />
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <ControlCheckbox label="Location on" name="isLocationOn" />
        <ControlCheckbox label="Lock screen" name="isLocked" />
        <ControlCheckbox label="Offline" name="isOffline" />
        <ControlCheckbox label="Failing writes" name="areWritesFailing" />
        <ControlCheckbox label="Tracking hangs" name="isTrackingHung" />
        <ControlSelect
          label="Clock offset (h)"
          name="clockOffsetHours"
          options={[-1, 0, 1]}
        />
        <PhoneOutputs />
      </fieldset>
      <DataControls />
    </details>
  </>
);
