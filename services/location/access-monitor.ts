import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit/promise';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { createEmitter } from '../concurrency/emitter';
import type {
  LocationPermissions,
  PermissionClient,
  PermissionStatus,
  Unsubscribe,
} from '../dependencies';
import { loadStoredValue } from '../recording/stored-value';
import type { ServiceContext } from '../service-context';
import { buildDelete, buildInsert } from '../storage/sql';
import type { LocationAccess, LocationState } from './types';

const CHECK_TIMEOUT_MS = 10_000;

type Permission = keyof LocationPermissions;

/** Derives `access` and `backgroundAccess` from the system's responses and the stored denials. */
export type AccessMonitor = {
  store: StoreApi<LocationState>;
  /** Keeps the previous access if the check fails. */
  refreshAccess: () => Promise<void>;
  requestForegroundAccess: () => Promise<void>;
  requestBackgroundAccess: () => Promise<void>;
  declineBackgroundAccess: () => void;
  /** Prompts once per installation, and only with background access. */
  requestNotifications: () => Promise<void>;
  setServicesDisabled: (isDisabled: boolean) => void;
  /** Calls `listener` after each `refreshAccess`, even if nothing has changed. */
  subscribeToChecks: (listener: () => void) => Unsubscribe;
};

const isDenial = (status: LocationPermissions[Permission]): boolean =>
  status === 'requestable' || status === 'denied';

export const createAccessMonitor = async (
  context: ServiceContext,
  permissionClient: PermissionClient,
): Promise<AccessMonitor> => {
  const { database, writeQueue, tasks } = context;
  const areNotificationsRequested = await loadStoredValue(
    context,
    'areNotificationsRequested',
    z.boolean(),
  );
  const rows = await database.queryRows<{ permission: Permission }>(
    'SELECT permission FROM permission_denials',
  );
  const denials = new Set(rows.map(row => row.permission));
  const store = createStore<LocationState>(() => ({
    access: 'undetermined',
    backgroundAccess: 'undetermined',
    latestFix: null,
  }));
  const checks = createEmitter();
  const promptMutex = new Mutex();
  let permissions: LocationPermissions = {
    foreground: 'requestable',
    background: 'requestable',
  };
  let areServicesDisabled = false;
  let responseCount = 0;

  const resolveStatus = (
    permission: Permission,
    status: PermissionStatus,
  ): LocationState['backgroundAccess'] => {
    if (status !== 'requestable') {
      return status;
    }
    return denials.has(permission) ? 'denied' : 'undetermined';
  };

  const getAccess = (): LocationAccess => {
    const { foreground } = permissions;
    if (foreground === 'granted' && areServicesDisabled) {
      return 'services-disabled';
    }
    return foreground === 'approximate'
      ? foreground
      : resolveStatus('foreground', foreground);
  };

  const publishAccess = (): void => {
    const access = getAccess();
    const backgroundAccess = resolveStatus(
      'background',
      permissions.background,
    );
    const state = store.getState();
    if (
      state.access !== access ||
      state.backgroundAccess !== backgroundAccess
    ) {
      store.setState({ access, backgroundAccess });
    }
  };

  const setDenied = (permission: Permission, isDenied: boolean): void => {
    if (denials.has(permission) === isDenied) {
      return;
    }
    denials[isDenied ? 'add' : 'delete'](permission);
    const statement = isDenied
      ? buildInsert('permission_denials', { permission }, 'INSERT OR IGNORE')
      : buildDelete('permission_denials', permission, 'permission');
    writeQueue.enqueueWrite({
      eventId: null,
      statements: [statement],
    });
    writeQueue.flushWrites();
  };

  const setPermissions = (newPermissions: LocationPermissions): void => {
    permissions = newPermissions;
    // A grant cancels a denial, so an expired one-time grant can be requested again.
    for (const permission of [...denials]) {
      if (!isDenial(permissions[permission])) {
        setDenied(permission, false);
      }
    }
    publishAccess();
  };

  const checkPermissions = async (): Promise<void> => {
    const responseCountAtStart = responseCount;
    const checkedPermissions = await withTimeout(
      () => permissionClient.checkLocation(),
      CHECK_TIMEOUT_MS,
    );
    // Closing a prompt activates the app, so a check can overlap the user's response.
    if (responseCount === responseCountAtStart) {
      setPermissions(checkedPermissions);
    }
    checks.emit();
  };

  const requestPermission = (
    permission: Permission,
    canPrompt: (state: LocationState) => boolean,
    showPrompt: () => Promise<LocationPermissions>,
  ): Promise<void> =>
    promptMutex.runExclusive(async () => {
      if (canPrompt(store.getState())) {
        const response = await showPrompt();
        responseCount += 1;
        setDenied(permission, isDenial(response[permission]));
        setPermissions(response);
        await writeQueue.flushWrites();
      }
    });

  const requestNotifications = (): Promise<void> =>
    promptMutex.runExclusive(async () => {
      if (
        permissions.background === 'granted' &&
        !areNotificationsRequested.getValue()
      ) {
        areNotificationsRequested.setValue(true);
        await permissionClient.requestNotifications();
      }
    });

  return {
    store,
    refreshAccess: () =>
      tasks.trackTask('check location permissions', checkPermissions()),
    requestForegroundAccess: () =>
      requestPermission(
        'foreground',
        state => state.access === 'undetermined',
        () => permissionClient.requestForegroundLocation(),
      ),
    requestBackgroundAccess: async () => {
      await requestPermission(
        'background',
        state =>
          state.backgroundAccess === 'undetermined' &&
          permissions.foreground === 'granted',
        () => permissionClient.requestBackgroundLocation(),
      );
      await requestNotifications();
    },
    declineBackgroundAccess: () => {
      setDenied('background', true);
      publishAccess();
    },
    requestNotifications,
    setServicesDisabled: isDisabled => {
      areServicesDisabled = isDisabled;
      publishAccess();
    },
    subscribeToChecks: checks.subscribe,
  };
};
