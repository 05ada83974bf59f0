import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Waiting } from '@/components/shell/Waiting';
import { Spinner } from '@/components/ui/Spinner';
import { useSignInRedirect } from '@/hooks/session/useSignIn';

/** Where the server's sign-in page sends the member back to. */
export default function SignInRedirectScreen(): ReactNode {
  const { t } = useTranslation('session');
  useSignInRedirect();
  return (
    <Waiting message={t('welcome.signingIn')}>
      <Spinner />
    </Waiting>
  );
}
