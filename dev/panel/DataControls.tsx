import { clear as clearPhotos } from 'idb-keyval';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { insertSampleLand, SAMPLE_SIZES } from '../sample-data';
import type { SampleSizeName } from '../sample-data';
import {
  deleteBrowserDatabase,
  openBrowserDatabase,
} from '../stand-ins/browser-database';
import { recorderStore } from '../stand-ins/controls';
import { WALKER_ORIGIN } from '../stand-ins/walker';

const resetPreview = async (): Promise<void> => {
  await Promise.all([deleteBrowserDatabase(), clearPhotos()]);
  window.addEventListener('pagehide', () => localStorage.clear());
  window.location.reload();
};

export const DataControls = (): ReactElement => {
  const hasLaunchTasks = useStore(recorderStore, state => state.hasLaunchTasks);
  const [seed, setSeed] = useState(1);
  const [status, setStatus] = useState<string | null>(null);

  const loadSample = async (sizeName: SampleSizeName): Promise<void> => {
    try {
      setStatus('Generating…');
      await insertSampleLand(await openBrowserDatabase(), {
        size: SAMPLE_SIZES[sizeName],
        origin: WALKER_ORIGIN,
        seed,
        onProgress: fraction =>
          setStatus(`Generating… ${Math.round(fraction * 100)}%`),
      });
      window.location.reload();
    } catch (error) {
      setStatus(String(error));
    }
  };

  return (
    <fieldset>
      <legend>Data</legend>
      <label>
        Sample land, seed
        <input
          type="number"
          value={seed}
          onChange={event => setSeed(Number(event.target.value))}
        />
      </label>
      <div className="row">
        {(Object.keys(SAMPLE_SIZES) as SampleSizeName[]).map(sizeName => (
          <button
            key={sizeName}
            aria-label={`Load sample ${sizeName}`}
            disabled={hasLaunchTasks || status !== null}
            onClick={() => loadSample(sizeName)}
          >
            {sizeName}
          </button>
        ))}
      </div>
      <p>{status ?? (hasLaunchTasks ? 'Deriving footprints…' : 'Ready')}</p>
      <div className="row">
        <button onClick={() => window.location.reload()}>
          Kill and relaunch
        </button>
        <button onClick={resetPreview}>Reset</button>
      </div>
    </fieldset>
  );
};
