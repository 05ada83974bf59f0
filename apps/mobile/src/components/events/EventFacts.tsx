import type { GeoPoint } from '@community/domain/core';
import type { EventDetail } from '@community/domain/events';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow, RowGroup, ValueRow } from '@/components/ui/Rows';
import { copyText } from '@/platform/clipboard';
import { clocksDiffer, deviceZone, spanText, zoneCity } from './wording';

/** The form that map apps take in their search box. */
const pointText = ({ lat, lng }: GeoPoint): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** When, where and who. The time is the venue's, and the viewer's too if her clock differs. */
export function EventFacts({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('events');
  const { geo, timeZone, contactInfo, owner } = event;
  const abroad = clocksDiffer(event);
  return (
    <RowGroup>
      <ValueRow
        icon="time-outline"
        tone="red"
        label={abroad ? t('zoneTime', { zone: zoneCity(timeZone) }) : t('when')}
        value={spanText(event, timeZone)}
      />
      {abroad && (
        <ValueRow
          icon="globe-outline"
          label={t('yourTime', { zone: zoneCity(deviceZone()) })}
          value={spanText(event, deviceZone())}
        />
      )}
      <ValueRow
        icon="location-outline"
        tone="info"
        label={t('where')}
        value={`${event.venue}, ${event.city}`}
        trailing={
          geo && (
            <IconButton
              icon="map-outline"
              label={t('copyPoint')}
              onPress={() => void copyText(pointText(geo))}
            />
          )
        }
      />
      <ValueRow
        icon="call-outline"
        tone="success"
        label={t('form.contact')}
        value={contactInfo}
        trailing={
          <IconButton
            icon="copy-outline"
            label={t('copyContact')}
            onPress={() => void copyText(contactInfo)}
          />
        }
      />
      <LinkRow
        icon="person-outline"
        label={owner.displayName}
        detail={t('organiser')}
        onPress={() => router.push(`/users/${owner.id}`)}
      />
    </RowGroup>
  );
}
