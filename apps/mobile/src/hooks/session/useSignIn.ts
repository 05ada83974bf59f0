import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { beginSignIn, finishSignIn, type SignInAnswer, type SignInPage } from '@/api/sign-in';
import { usePendingLink } from '@/store/pending-link';
import { useSession } from '@/store/session';

import { useOnline } from './useOnline';

interface SignInChoices {
  open(page: SignInPage): void;
  /** The page that is being opened. */
  opening?: SignInPage;
  online: boolean;
  /** Why the member is here, when there is more to say than hello. */
  notice?: { text: string; tone: 'red' | 'warning' | 'info' };
}

export function useWelcome(): SignInChoices {
  const { t } = useTranslation('session');
  const { failed } = useLocalSearchParams<{ failed?: string }>();
  const { mutate, isPending, isError, variables } = useMutation({ mutationFn: beginSignIn });
  const online = useOnline();
  const expired = useSession((session) => session.expired);
  const link = usePendingLink();

  function notice(): SignInChoices['notice'] {
    if (!online) return { text: t('welcome.offline'), tone: 'warning' };
    // Browsers withhold the hash function that PKCE needs from pages served over plain HTTP.
    if (isError && globalThis.isSecureContext === false) return { text: t('errors.insecure'), tone: 'red' };
    if (isError || failed) return { text: t('errors.signIn'), tone: 'red' };
    if (expired) return { text: t('expired'), tone: 'warning' };
    return link ? { text: t('welcome.linkKept'), tone: 'info' } : undefined;
  }

  return { open: mutate, opening: isPending ? variables : undefined, online, notice: notice() };
}

/** Finishes the sign-in whose redirect opened this screen. The guards then move on. */
export function useSignInRedirect(): void {
  const { code, state } = useLocalSearchParams<SignInAnswer>();
  useEffect(() => {
    finishSignIn({ code, state }).catch(() => router.dismissTo('/welcome?failed=true'));
  }, [code, state]);
}
