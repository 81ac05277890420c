import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useReadinessStore } from '@/providers/readiness-provider';
import { useRuntime } from '@/providers/runtime-context';
import { getReadinessChecks, summarizeChecks } from '@/services/readiness';
import type { Readiness } from '@/types/readiness';
import type { PermissionName } from '@/types/system-device';

import { useServiceState } from './use-service-state';

export function useReadiness(): Readiness {
  const { isLoading, permissionStates, deviceStatus } = useStore(useReadinessStore());
  const serviceStatus = useServiceState((state) => state.status);
  const sources = useServiceState((state) => state.sources);

  return useMemo(() => {
    if (isLoading || serviceStatus === 'loading') return { status: 'loading' };
    if (permissionStates === null || deviceStatus === null || serviceStatus === 'failed') {
      return { status: 'unknown' };
    }
    const checks = getReadinessChecks({ permissionStates, deviceStatus, sources });
    return { ...summarizeChecks(checks), checks, deviceStatus };
  }, [deviceStatus, isLoading, permissionStates, serviceStatus, sources]);
}

export function usePermissions() {
  const { permissions } = useRuntime().device;
  const { isLoading, permissionStates, deviceStatus, refreshStatus } =
    useStore(useReadinessStore());

  async function grantPermission(name: PermissionName): Promise<void> {
    const isBlocked = permissionStates?.[name] === 'permanently_denied';
    await (isBlocked ? permissions.openSettings(name) : permissions.request(name));
    await refreshStatus();
  }

  // Android has no API that reports restricted settings, so this is their observable symptom.
  const isSmsRestricted =
    deviceStatus?.isSideloaded === true &&
    [permissionStates?.receive_sms, permissionStates?.send_sms].includes('permanently_denied');

  return { isLoading, states: permissionStates, isSmsRestricted, grantPermission, refreshStatus };
}
