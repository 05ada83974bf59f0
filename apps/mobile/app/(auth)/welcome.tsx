import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { WideButton } from '@/components/ui/WideButton';
import { Backdrop } from '@/components/welcome/Backdrop';
import { Masthead } from '@/components/welcome/Masthead';
import { Pitch } from '@/components/welcome/Pitch';
import { SmallPrint } from '@/components/welcome/SmallPrint';
import { useWelcome } from '@/hooks/session/useSignIn';

export default function FrontDoor(): ReactNode {
  const { t } = useTranslation('session');
  const { open, opening, online, notice } = useWelcome();
  return (
    <>
      <Screen header={<Masthead />}>
        <Pitch />
        {notice && (
          <Note alert tone={notice.tone}>
            {notice.text}
          </Note>
        )}
        <Column>
          <WideButton
            icon="log-in-outline"
            label={t('welcome.signIn')}
            detail={t('welcome.signInHint')}
            loading={opening === 'authorize'}
            disabled={!online}
            onPress={() => open('authorize')}
          />
          <WideButton
            variant="secondary"
            icon="person-add-outline"
            label={t('welcome.register')}
            detail={t('welcome.registerHint')}
            loading={opening === 'register'}
            disabled={!online}
            onPress={() => open('register')}
          />
        </Column>
        <SmallPrint />
      </Screen>
      <Backdrop />
    </>
  );
}
