import { useState } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { controlStore } from '../stand-ins/controls';
import { fixLogStore, loadFixLog } from '../stand-ins/fix-log-player';
import { ControlSelect } from './ControlInputs';

const FixLogInput = (): ReactElement => {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const progress = useStore(
    fixLogStore,
    ({ rows, nextIndex }) => `${nextIndex} of ${rows.length} fixes played`,
  );
  const readFile = async (file: File): Promise<void> => {
    try {
      loadFixLog(await file.text());
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`${file.name}: ${(error as Error).message}`);
    }
  };
  return (
    <>
      <label>
        Fix log
        <input
          type="file"
          accept=".csv"
          onChange={({ target }) =>
            target.files?.[0] && readFile(target.files[0])
          }
        />
      </label>
      <p>{errorMessage ?? progress}</p>
    </>
  );
};

const WalkerControls = (): ReactElement => (
  <>
    <p>Walks lanes. Arrow keys steer; L returns to lanes.</p>
    <ControlSelect
      label="Walks"
      name="walkerMode"
      options={['while recording', 'always', 'never']}
    />
    <ControlSelect
      label="Speed (m/s)"
      name="walkerSpeedMps"
      options={[0.4, 1.25, 3.4, 14]}
    />
    <ControlSelect
      label="GPS error"
      name="gpsError"
      options={['none', '2 m']}
    />
    <ControlSelect
      label="Signal"
      name="signal"
      options={['good', 'weak', 'none']}
    />
  </>
);

export const LocationControls = (): ReactElement => {
  const { locationSource, headingDeg } = useStore(controlStore);
  return (
    <fieldset>
      <legend>Position</legend>
      <ControlSelect
        label="Source"
        name="locationSource"
        options={['walker', 'fix log', 'browser']}
      />
      {locationSource === 'walker' && <WalkerControls />}
      {locationSource === 'fix log' && <FixLogInput />}
      <ControlSelect
        label="Playback speed"
        name="playbackSpeed"
        options={[1, 5, 20, 100, 500]}
      />
      <label>
        {headingDeg === null ? 'Heading (course)' : `Heading ${headingDeg}°`}
        <input
          type="range"
          max={359}
          value={headingDeg ?? 0}
          onChange={event =>
            controlStore.setState({ headingDeg: event.target.valueAsNumber })
          }
        />
      </label>
    </fieldset>
  );
};
