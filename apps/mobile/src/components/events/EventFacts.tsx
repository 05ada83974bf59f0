import type { GeoPoint } from '@community/domain/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactSheet } from '@/components/posts/ContactSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow, RowGroup, ValueRow } from '@/components/ui/Rows';
import type { KeptEvent } from '@/hooks/events/useLiveEvent';
import { copyText } from '@/platform/clipboard';
import { clocksDiffer, deviceZone, spanText, zoneCity } from './wording';

/** The form that map apps take in their search box. */
const pointText = ({ lat, lng }: GeoPoint): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** When, where and who. The time is the venue's, and the viewer's too if her clock differs. */
export function EventFacts({ event }: { event: KeptEvent }): ReactNode {
  const { t } = useTranslation('events');
  const { geo, timeZone, owner } = event;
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
              icon="copy-outline"
              label={t('copyPoint')}
              onPress={() => void copyText(pointText(geo))}
            />
          )
        }
      />
      <ContactRow event={event} />
      <LinkRow
        icon="person-outline"
        label={owner.displayName}
        detail={t('organiser')}
        onPress={() => router.push(`/users/${owner.id}`)}
      />
    </RowGroup>
  );
}

function ContactRow({ event: { contactInfo, country, owner } }: { event: KeptEvent }): ReactNode {
  const { t } = useTranslation('events');
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="call-outline"
        tone="success"
        label={t('contactOrganiser')}
        detail={contactInfo}
        onPress={() => setOpen(true)}
      />
      <ContactSheet
        open={open}
        onClose={() => setOpen(false)}
        title={owner.displayName}
        contact={contactInfo}
        country={country}
      />
    </>
  );
}
