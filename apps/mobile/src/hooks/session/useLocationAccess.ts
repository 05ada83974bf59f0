import { snapToGrid, type GeoPoint } from '@community/domain/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import {
  askLocationPermission,
  readLocationPermission,
  readPosition,
  type LocationPermission,
} from '@/platform/location';

import { useMe } from './useMe';

export interface LocationAccess {
  /** `off` is the member's own switch in Settings; the others are the system's permission. */
  status: LocationPermission | 'off';
  /** Asks for the permission if need be, and says whether it is given. */
  ask(): Promise<boolean>;
  /** Asks, then gives the member's position rounded to the privacy grid. Null if refused or not found. */
  locate(): Promise<GeoPoint | null>;
  /** The same without rounding: for a hospital or venue where she stands, never for a person. */
  locatePlace(): Promise<GeoPoint | null>;
}

const usePermission = create<LocationPermission>(() => 'undetermined');

async function refreshPermission(): Promise<void> {
  const permission = await readLocationPermission();
  // A browser reports a dismissed question as never asked, which must not undo the refusal.
  usePermission.setState(
    (known) => (known === 'denied' && permission === 'undetermined' ? known : permission),
    true,
  );
}

async function ask(): Promise<boolean> {
  usePermission.setState(await askLocationPermission(), true);
  return usePermission.getState() === 'granted';
}

const locatePlace = async (): Promise<GeoPoint | null> => ((await ask()) ? readPosition() : null);
const locate = (): Promise<GeoPoint | null> => locatePlace().then((point) => point && snapToGrid(point));

const SWITCHED_OFF: LocationAccess = {
  status: 'off',
  ask: async () => false,
  locate: async () => null,
  locatePlace: async () => null,
};

/** The device's location, as far as the system and the member's own switch allow it. */
export function useLocationAccess(): LocationAccess {
  const { locationEnabled } = useMe();
  const status = usePermission();

  useEffect(() => {
    void refreshPermission();
    // She may have changed the permission in the system's settings.
    return focusManager.subscribe((focused) => focused && void refreshPermission());
  }, []);

  return locationEnabled ? { status, ask, locate, locatePlace } : SWITCHED_OFF;
}
