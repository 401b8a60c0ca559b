import { delay } from 'es-toolkit/promise';
import { createWalkFixes } from '../fakes/scripted-fixes';
import { createFileSystemModule } from './file-system-module';
import {
  emitNativeEvent,
  flushPromises,
  installNativeModules,
  selectAndroidFile,
} from './native-modules';
import { createSqliteModule } from './sqlite-module';
import { createTrackingModule } from './tracking-module';

const getShortName = permission => permission.split('.').pop();

const createPhoneState = () => ({
  /** By short name; any other permission is granted. */
  deniedPermissions: new Set(['POST_NOTIFICATIONS']),
  prompts: [],
  isDiskFull: false,
  databaseCallCount: 0,
  isObservingLocation: false,
  isScreenKeptOn: false,
  /** Null leaves the camera open. */
  cameraResponse: null,
});

const createPermissionsModule = phone => {
  const checkPermission = name =>
    phone.deniedPermissions.has(getShortName(name)) ? 'denied' : 'granted';
  const grantPermission = name => {
    phone.prompts.push(getShortName(name));
    phone.deniedPermissions.delete(getShortName(name));
    return 'granted';
  };
  const mapPermissions = getStatus => async names =>
    Object.fromEntries(names.map(name => [name, getStatus(name)]));
  return {
    check: async name => checkPermission(name),
    checkMultiple: mapPermissions(checkPermission),
    request: async name => grantPermission(name),
    requestMultiple: mapPermissions(grantPermission),
    openSettings: async () => {},
  };
};

/** Fails each write with the message of Android's `SQLiteFullException` while the disk is full. */
const createFallibleSqliteModule = phone => {
  const sqlite = createSqliteModule();
  const isWrite = ({ sql }) => /^(INSERT|UPDATE)/.test(sql);
  const failure = {
    type: 'error',
    result: { message: 'database or disk is full (code 13 SQLITE_FULL)' },
  };
  return {
    ...sqlite,
    backgroundExecuteSqlBatch: (options, onSuccess) => {
      phone.databaseCallCount += 1;
      const { executes } = options;
      return phone.isDiskFull && executes.some(isWrite)
        ? setImmediate(() =>
            onSuccess(
              executes.map(statement =>
                isWrite(statement) ? failure : { type: 'success', result: {} },
              ),
            ),
          )
        : sqlite.backgroundExecuteSqlBatch(options, onSuccess);
    },
  };
};

/** Installs the native modules of an Android phone, which is reset before each test. */
export const installNativePhone = () => {
  const tracking = createTrackingModule();
  const appStateListeners = new Set();
  const phone = {
    ...createPhoneState(),
    tracking,
    files: createFileSystemModule(),
  };
  const sqlite = createFallibleSqliteModule(phone);
  let timeOffsetMs = 0;

  selectAndroidFile('react-native-permissions/dist/commonjs/methods');
  selectAndroidFile('react-native-permissions/dist/commonjs/permissions');
  installNativeModules('android', {
    SQLite: sqlite,
    RNBackgroundGeolocation: tracking.nativeModule,
    RNFSManager: phone.files.RNFSManager,
    RNPermissions: createPermissionsModule(phone),
    RNFusedLocation: {
      startObserving: () => (phone.isObservingLocation = true),
      stopObserving: () => (phone.isObservingLocation = false),
    },
    ReactNativeKCKeepAwake: {
      activate: () => (phone.isScreenKeptOn = true),
      deactivate: () => (phone.isScreenKeptOn = false),
    },
    ImagePicker: {
      launchCamera: (_options, callback) =>
        phone.cameraResponse && callback(phone.cameraResponse),
    },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true }) },
    RNShare: { getConstants: () => ({}) },
    RNDocumentPicker: {},
    CompassHeading: {},
  });
  const { AppState, DeviceEventEmitter, Platform } = require('react-native');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  for (const clock of [Date, performance]) {
    const getRealTimeMs = clock.now.bind(clock);
    clock.now = () => getRealTimeMs() + timeOffsetMs;
  }

  const emitFix = ({ lat, lng, speedMps }) => {
    const coords = {
      latitude: lat,
      longitude: lng,
      accuracy: 4,
      speed: speedMps,
    };
    if (tracking.state.enabled) {
      const timestamp = new Date(Date.now()).toISOString();
      emitNativeEvent('location', { coords, timestamp });
    }
    if (phone.isObservingLocation) {
      emitNativeEvent('geolocationDidChange', {
        coords,
        timestamp: Date.now(),
      });
    }
  };

  const setAppState = status => {
    AppState.currentState = status;
    appStateListeners.forEach(listener => listener(status));
  };

  beforeEach(async () => {
    Object.assign(phone, createPhoneState());
    AppState.currentState = 'active';
    await new Promise(resolve => sqlite.open({}, resolve));
  });

  return Object.assign(phone, {
    setAppState,
    /** One fix per simulated second, to whichever location library is running. */
    walkLine: async (from, to) => {
      for (const fix of createWalkFixes(from, to, 0)) {
        timeOffsetMs += 1000;
        emitFix(fix);
        await flushPromises();
      }
    },
    /** Resolves once the app has stopped calling the database. */
    waitForDatabase: async () => {
      let callCount;
      while (callCount !== phone.databaseCallCount) {
        callCount = phone.databaseCallCount;
        await delay(5);
        await flushPromises();
      }
    },
    /** Disconnects the running services. The tracking service's `enabled` flag survives. */
    killProcess: () => {
      // The adapter clears a foreground watch only after its first report.
      emitNativeEvent('geolocationError', { code: 3 });
      appStateListeners.clear();
      DeviceEventEmitter.removeAllListeners();
      AppState.currentState = 'active';
    },
  });
};
