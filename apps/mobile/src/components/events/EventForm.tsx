import { EVENT_KINDS, type EventDetail } from '@community/domain/events';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormFrame } from '@/components/form/FormFrame';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { PointField } from '@/components/map/PointField';
import { PhotoField } from '@/components/photos/PhotoField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Note } from '@/components/ui/Note';
import { useEventForm } from '@/hooks/events/useEventForm';
import { deviceZone, KIND_ICONS } from './wording';
import { COMMON_ZONES, findZones, zoneOptions } from './zones';

/** Edits the given event, or creates one. */
export function EventForm({ event }: { event?: EventDetail }): ReactNode {
  const { t } = useTranslation('events');
  const form = useEventForm(event);
  const { control } = form;
  const zones = zoneOptions([useWatch({ control, name: 'timeZone' }), deviceZone(), ...COMMON_ZONES]);
  const kinds = EVENT_KINDS.map((value) => ({ value, label: t(`kind.${value}`), icon: KIND_ICONS[value] }));
  return (
    <FormFrame
      form={form}
      title={t(event ? 'edit' : 'form.new')}
      submitLabel={t(event ? 'form.save' : 'create')}
      back={event ? `/events/${event.id}` : '/events'}
    >
      {!!event?.goingCount && <Note>{t('form.movesTell')}</Note>}
      <TextField control={control} name="title" label={t('form.title')} icon="calendar-outline" />
      <ChoiceField control={control} name="kind" label={t('form.kind')} options={kinds} />
      <DateTimeField control={control} name="startAt" label={t('form.start')} />
      <DateTimeField control={control} name="endAt" label={t('form.end')} />
      <SelectField
        control={control}
        name="timeZone"
        label={t('form.zone')}
        hint={t('form.zoneHint')}
        icon="globe-outline"
        options={zones}
        search={findZones}
      />
      <TextField control={control} name="venue" label={t('form.venue')} icon="business-outline" />
      <CountryField />
      <CityField />
      <PointField />
      <TextField control={control} name="details" label={t('form.details')} multiline />
      <TextField
        control={control}
        name="contactInfo"
        label={t('form.contact')}
        hint={t('form.contactHint')}
        icon="call-outline"
        autoCapitalize="none"
      />
      <PhotoField control={control} name="coverUrl" label={t('form.cover')} optional />
    </FormFrame>
  );
}
