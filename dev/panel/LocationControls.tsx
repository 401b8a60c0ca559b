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
      {locationSource === 'walker' && (
        <p>Walks lanes during a pass. Arrow keys steer; L returns to lanes.</p>
      )}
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
