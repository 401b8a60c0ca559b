import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { createEmitter } from '../concurrency/emitter';
import type {
  LocationPermissions,
  PermissionClient,
  PermissionStatus,
  Unsubscribe,
} from '../dependencies';
import type { ServiceContext } from '../service-context';
import { buildDelete, buildInsert } from '../storage/sql';
import type { LocationAccess, LocationState } from './types';

type Permission = keyof LocationPermissions;

/** Derives `access` and `backgroundAccess` from the system's answers and the stored refusals. */
export type AccessMonitor = {
  store: StoreApi<LocationState>;
  /** Keeps the previous access if the check fails. */
  refreshAccess: () => Promise<void>;
  requestForegroundAccess: () => Promise<void>;
  requestBackgroundAccess: () => Promise<void>;
  setServicesDisabled: (isDisabled: boolean) => void;
  /** Calls `listener` after each `refreshAccess`, even if nothing has changed. */
  subscribeToChecks: (listener: () => void) => Unsubscribe;
};

const isRefusal = (status: LocationPermissions[Permission]): boolean =>
  status === 'requestable' || status === 'denied';

export const createAccessMonitor = async (
  { database, writeQueue, tasks }: ServiceContext,
  permissionClient: PermissionClient,
): Promise<AccessMonitor> => {
  const rows = await database.queryRows<{ permission: Permission }>(
    'SELECT permission FROM permission_refusals',
  );
  const refusals = new Set(rows.map(row => row.permission));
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
  let answerCount = 0;

  const resolveStatus = (
    permission: Permission,
    status: PermissionStatus,
  ): LocationState['backgroundAccess'] => {
    if (status !== 'requestable') {
      return status;
    }
    return refusals.has(permission) ? 'denied' : 'undetermined';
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

  const setRefused = (permission: Permission, isRefused: boolean): void => {
    if (refusals.has(permission) === isRefused) {
      return;
    }
    refusals[isRefused ? 'add' : 'delete'](permission);
    const statement = isRefused
      ? buildInsert('permission_refusals', { permission }, 'INSERT OR IGNORE')
      : buildDelete('permission_refusals', permission, 'permission');
    writeQueue.enqueueWrite({
      type: 'permission',
      eventId: null,
      statements: [statement],
    });
    writeQueue.flushWrites();
  };

  const setPermissions = (newPermissions: LocationPermissions): void => {
    permissions = newPermissions;
    // A grant cancels a refusal, so an expired one-time grant can be requested again.
    for (const permission of [...refusals]) {
      if (!isRefusal(permissions[permission])) {
        setRefused(permission, false);
      }
    }
    publishAccess();
  };

  const checkPermissions = async (): Promise<void> => {
    const answerCountAtStart = answerCount;
    const checkedPermissions = await permissionClient.checkLocation();
    // Closing a prompt activates the app, so a check can overlap the user's answer.
    if (answerCount === answerCountAtStart) {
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
        const answer = await showPrompt();
        answerCount += 1;
        setRefused(permission, isRefusal(answer[permission]));
        setPermissions(answer);
        await writeQueue.flushWrites();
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
    requestBackgroundAccess: () =>
      requestPermission(
        'background',
        state =>
          state.backgroundAccess === 'undetermined' &&
          permissions.foreground === 'granted',
        () => permissionClient.requestBackgroundLocation(),
      ),
    setServicesDisabled: isDisabled => {
      areServicesDisabled = isDisabled;
      publishAccess();
    },
    subscribeToChecks: checks.subscribe,
  };
};
