import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { findDraftSchema } from '../../models/find';
import { DEFAULT_MARKERS } from '../../models/markers';
import { createServiceLoader } from '../../services';
import { createFakeDevice } from '../fakes/fake-device';
import { createFakeMap } from '../fakes/FakeMap';
import { toCoordinate } from '../fakes/scripted-fixes';

configure({ asyncUtilTimeout: 15_000 });

const FakeDatePicker = ({ value, accessibilityLabel, onChange }) => (
  <TextInput
    aria-label={accessibilityLabel}
    value={value}
    onChangeText={onChange}
  />
);

export const findButton = name => screen.findByRole('button', { name });

export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButton = name => pressControl('button', name);

export const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

/** The number in a metric such as "Covered 77 m²". */
export const readMetric = label =>
  parseFloat(
    screen
      .getByLabelText(new RegExp(`^${label} \\d`))
      .props['aria-label'].slice(label.length),
  );

/** The whole App over the fake device. `app` is reset before each test of the calling file. */
export const setUpApp = () => {
  const app = {
    device: null,
    map: null,
    FakeMap: null,
    services: null,

    /** Also kills the previous process. */
    launchApp: async (props = {}) => {
      app.view?.unmount();
      const loadServices = createServiceLoader(app.device.launchApp());
      app.view = render(
        <App
          loadServices={loadServices}
          ProviderMap={app.FakeMap}
          DatePicker={FakeDatePicker}
          {...props}
        />,
      );
      await act(async () => {
        app.services = await loadServices().catch(() => null);
      });
    },

    /** Runs `action`, then waits for the services' background work. */
    runInAct: async action => {
      let result;
      await act(async () => {
        result = await action();
        await app.services.waitForIdle();
      });
      return result;
    },

    walkLine: (from, to) => app.runInAct(() => app.device.walkLine(from, to)),
    emitPosition: (...args) =>
      app.runInAct(() => app.device.emitPosition(...args)),

    layOutMap: async () => {
      const container = await screen.findByLabelText('Map');
      await act(async () =>
        fireEvent(container, 'layout', {
          nativeEvent: { layout: { width: 390, height: 844 } },
        }),
      );
    },

    createLand: (name = 'North Field') =>
      app.runInAct(() =>
        app.services.lands.createLand({ name, note: '', center: null }),
      ),

    createEvent: (landId, name = 'Morning pass', date = '2026-09-05') =>
      app.runInAct(() =>
        app.services.events.createEvent(landId, { name, date, swathM: 1.5 }),
      ),

    createFind: (eventId, type, offsetM, photoCount = 0) =>
      app.runInAct(async () => {
        const draft = findDraftSchema.parse({
          ...DEFAULT_MARKERS[type],
          eventId,
          type,
          position: toCoordinate(offsetM),
        });
        while (draft.photos.length < photoCount) {
          draft.photos = (
            await app.services.finds.addPhotos(draft, 'camera')
          ).photos;
        }
        return app.services.finds.saveFind(draft);
      }),

    recordPass: (eventId, from, to) =>
      app.runInAct(async () => {
        await app.services.recording.recordEvent(eventId);
        await app.device.walkLine(from, to);
        await app.services.recording.stopEvent(eventId);
      }),

    openEvent: async (name = 'Morning pass') => {
      await pressButton(/^North Field/);
      await pressButton(new RegExp(`^${name}`));
      await findButton('Add find');
      await app.layOutMap();
    },

    /** Launches, and opens the map of a planned event. */
    launchOnEventMap: async props => {
      await app.launchApp(props);
      const landId = await app.createLand();
      const eventId = await app.createEvent(landId);
      await app.openEvent();
      return { landId, eventId };
    },

    startRecording: async () => {
      await pressButton('Record');
      await screen.findByRole('button', { name: 'Pause', disabled: false });
    },

    countRows: async table =>
      (
        await app.device.storage.queryRows(
          `SELECT COUNT(*) AS count FROM ${table}`,
        )
      )[0].count,

    countPoints: async () =>
      (await app.countRows('track_points')) +
      (await app.countRows('point_log')),

    countShapes: layerKey => {
      const layer = app.map.props.overlays.layers.find(
        ({ key }) => key === layerKey,
      );
      return layer ? layer.chunks.length + layer.lines.length : 0;
    },

    waitForLayer: layerKey =>
      waitFor(() => expect(app.countShapes(layerKey)).toBeGreaterThan(0)),
  };

  beforeEach(() => {
    // The services and the map run on real timers, so they also render between two calls of `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    Object.assign(app, createFakeMap(), {
      device: createFakeDevice(),
      view: null,
    });
  });
  afterEach(() => {
    app.view?.unmount();
    app.device.killApp();
  });
  return app;
};
