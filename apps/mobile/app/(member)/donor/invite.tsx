import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from '@/components/donor/InvitationCard';
import { Input } from '@/components/form/Input';
import { CityInput } from '@/components/places/CityInput';
import { CountrySelect } from '@/components/places/CountrySelect';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { useInvitation } from '@/hooks/donor/useInvitation';
import { copyText } from '@/platform/clipboard';
import { share } from '@/platform/share';

export default function InviteDonorsScreen(): ReactNode {
  const { t } = useTranslation('donor');
  const { place, change, invitation, url } = useInvitation();
  const actions = (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="copy-outline"
        label={t('invite.copy')}
        onPress={() => void copyText(url)}
      />
      <Button
        grow
        icon="share-social-outline"
        label={t('invite.share')}
        onPress={() => void share({ message: t('invite.message'), url })}
      />
    </Row>
  );
  return (
    <Screen title={t('invite.title')} back="/donor" footer={actions}>
      <InvitationCard invitation={invitation} url={url} />
      <Input
        optional
        icon="school-outline"
        label={t('field.institute')}
        maxLength={120}
        value={place.institute}
        onChangeText={(institute) => change({ institute })}
      />
      <CityInput country={place.country} value={place.city} onChange={(city) => change({ city })} />
      <CountrySelect
        value={place.country}
        onChange={(country) => change({ country: country ?? place.country })}
      />
      <Note>{t('invite.note')}</Note>
    </Screen>
  );
}
