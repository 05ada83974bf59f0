import { BLOOD_GROUPS, bloodGroupLabel } from '@community/domain/blood';
import { REQUEST_VIEWS } from '@community/domain/requests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CityInput } from '@/components/places/CityInput';
import { CountrySelect } from '@/components/places/CountrySelect';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import type { NeedBrowser, Town } from '@/hooks/requests/useNeedBrowser';
import { useMe } from '@/hooks/session/useMe';

/** Which requests the Blood tab lists: the view, and for the open ones a city and a group. */
export function NeedFilters({ view, bloodGroup, town, choose }: NeedBrowser): ReactNode {
  const { t } = useTranslation('requests');
  const [picking, setPicking] = useState(false);
  const views = REQUEST_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }));
  const pick = (next: Town | null): void => {
    setPicking(false);
    choose({ town: next });
  };
  return (
    <Column gap="xs">
      <Segments
        label={t('view.label')}
        options={views}
        value={view}
        onChange={(next) => choose({ view: next })}
      />
      {view === 'open' && (
        <ChipRow scroll role="group" aria-label={t('filters.label')}>
          <Chip
            role="button"
            icon="location-outline"
            label={town?.city ?? t('filters.everywhere')}
            selected={!!town}
            onPress={() => setPicking(true)}
          />
          {BLOOD_GROUPS.map((group) => (
            <Chip
              key={group}
              role="checkbox"
              label={bloodGroupLabel(group)}
              selected={group === bloodGroup}
              onPress={() => choose({ bloodGroup: group === bloodGroup ? undefined : group })}
            />
          ))}
        </ChipRow>
      )}
      {picking && <TownSheet town={town} onPick={pick} onClose={() => setPicking(false)} />}
    </Column>
  );
}

interface SheetProps {
  town: Town | null;
  onPick: (town: Town | null) => void;
  onClose: () => void;
}

function TownSheet({ town, onPick, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('requests');
  const me = useMe();
  const [city, setCity] = useState((town ?? me).city);
  const [country, setCountry] = useState((town ?? me).country);
  const buttons = (
    <>
      <Button
        label={t('filters.show')}
        onPress={() => onPick(city.trim() ? { city: city.trim(), country } : null)}
      />
      <Button variant="secondary" label={t('filters.everywhere')} onPress={() => onPick(null)} />
    </>
  );
  return (
    <Sheet open title={t('filters.where')} footer={buttons} onClose={onClose}>
      <CountrySelect value={country} onChange={(code) => setCountry(code ?? me.country)} />
      <CityInput country={country} value={city} onChange={setCity} />
    </Sheet>
  );
}
