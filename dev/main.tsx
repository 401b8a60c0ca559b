import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServiceLoader } from '../services';
import { ControlPanel } from './panel/ControlPanel';
import './preview.css';
import { createBrowserDependencies } from './stand-ins';
import { BrowserDatePicker } from './stand-ins/BrowserDatePicker';
import { controlStore, recorderStore } from './stand-ins/controls';
import { PreviewMap } from './stand-ins/PreviewMap';

const LOCK_TIMEOUT_MS = 2000;

const appRoot = createRoot(document.getElementById('root')!);

const startPreview = async (): Promise<void> => {
  const loadServices = createServiceLoader(await createBrowserDependencies());
  const loadObservedServices: typeof loadServices = async () => {
    const services = await loadServices();
    services.recording.store.subscribe(({ activeRecording }) =>
      recorderStore.setState({ isRecording: activeRecording !== null }),
    );
    services
      .waitForIdle()
      .then(() => recorderStore.setState({ hasLaunchTasks: false }));
    return services;
  };
  const hasMapsKey = controlStore.getState().mapProvider !== 'no key';
  appRoot.render(
    <App
      loadServices={loadObservedServices}
      ProviderMap={hasMapsKey ? PreviewMap : null}
      DatePicker={BrowserDatePicker}
    />,
  );
  createRoot(document.getElementById('panel')!).render(<ControlPanel />);
};

const lockTimeoutId = setTimeout(
  () =>
    appRoot.render(
      <p className="cover">
        Swathmap is open in another tab. Close that tab to continue here.
      </p>,
    ),
  LOCK_TIMEOUT_MS,
);

// Only one tab can open the database, so the lock is held until the page closes.
navigator.locks.request('swathmap-database', () => {
  clearTimeout(lockTimeoutId);
  startPreview();
  return new Promise(() => {});
});
