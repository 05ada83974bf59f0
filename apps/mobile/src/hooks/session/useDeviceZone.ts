import { timeZoneName } from '@community/domain/core';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useMe, useSaveMe } from './useMe';
import { useOnline } from './useOnline';

export function deviceZone(): string | undefined {
  return timeZoneName.safeParse(getCalendars()[0]?.timeZone).data;
}

/** The server judges "today" in the member's zone, so hers follows the device. Once a start, since two devices may disagree. */
export function useDeviceZone(): void {
  const { timeZone: saved } = useMe();
  const { mutate } = useSaveMe();
  const online = useOnline();
  const sent = useRef(false);
  useEffect(() => {
    const timeZone = deviceZone();
    if (sent.current || !online || !timeZone || timeZone === saved) return;
    sent.current = true;
    mutate({ timeZone });
  }, [saved, online, mutate]);
}
