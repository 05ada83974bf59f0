import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/session/useMe';
import { useChangeDonor } from './useDonorActions';
import { useMyDonor } from './useMyDonor';

interface CityOffer {
  from: string;
  to: string;
  clearsPoint: boolean;
  saving: boolean;
  accept: () => void;
  decline: () => void;
}

/** Null unless her profile has moved since she last chose her donor city. Saving either city settles it. */
export function useCityOffer(): CityOffer | null {
  const { t } = useTranslation('donor');
  const { country, city } = useMe();
  const { data: donor } = useMyDonor();
  const [move, stay] = [useChangeDonor({ success: t('move.done') }), useChangeDonor()];
  if (!donor?.profileMoved) return null;
  return {
    from: donor.city,
    to: city,
    clearsPoint: donor.geo !== null || donor.area !== null,
    saving: move.running,
    accept: () => move.run({ country, city, geo: null, area: null }),
    decline: () => stay.run({ city: donor.city }),
  };
}
