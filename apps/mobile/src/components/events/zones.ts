import { fold, isTimeZone } from '@community/domain/core';
import type { Option } from '@/components/ui/Chip';
import { zoneCity } from './wording';

const REGIONS = ['Africa', 'America', 'Asia', 'Atlantic', 'Australia', 'Europe', 'Indian', 'Pacific'];
const MAX_MATCHES = 30;

/** Offered before anything is typed. */
export const COMMON_ZONES = `
Asia/Dhaka Asia/Kolkata Asia/Karachi Asia/Dubai Asia/Riyadh Asia/Singapore Asia/Tokyo Australia/Sydney
Africa/Lagos Africa/Nairobi Europe/London Europe/Berlin America/Sao_Paulo America/New_York America/Los_Angeles
`
  .trim()
  .split(/\s/);

export function zoneOptions(zones: string[]): Option<string>[] {
  return [...new Set(zones)].map((value) => ({ value, label: `${zoneCity(value)} (${value})` }));
}

/** Zones by their city. A phone's engine may not list them, so the typed name is also tried in each region. */
export function findZones(typed: string): Option<string>[] {
  const wanted = fold(typed).replace(/ /g, '_');
  const city = wanted.replace(/(^|_)[a-z]/g, (initial) => initial.toUpperCase());
  const named = REGIONS.map((region) => `${region}/${city}`).filter(isTimeZone);
  const listed = (Intl.supportedValuesOf?.('timeZone') ?? []).filter((zone) => fold(zone).includes(wanted));
  return zoneOptions([...named, ...listed].slice(0, MAX_MATCHES));
}
