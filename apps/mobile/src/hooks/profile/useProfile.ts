import { optional } from '@community/domain/core';
import { uploadedPhoto } from '@community/domain/media';
import { profileInput } from '@community/domain/members';
import type { PublicProfile } from '@community/domain/people';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getProfile } from '@/api/people';
import { useSavedForm, type SavedForm } from '@/hooks/form/useSavedForm';
import { useMe, useSaveMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';

export function useProfile(id: string): UseQueryResult<PublicProfile> {
  return useQuery({ queryKey: ['users', id], queryFn: () => getProfile(id) });
}

const editable = profileInput.extend({ photoUrl: optional(uploadedPhoto) }).pick({
  photoUrl: true,
  displayName: true,
  headline: true,
  profession: true,
  country: true,
  city: true,
  geo: true,
  contactPhone: true,
  phoneVisible: true,
  contactEmail: true,
  contactEmailVisible: true,
});

export function useProfileForm(): SavedForm<typeof editable> {
  const { t } = useTranslation();
  const me = useMe();
  const { mutateAsync } = useSaveMe();
  return useSavedForm({
    schema: editable,
    defaults: {
      photoUrl: me.photoUrl,
      displayName: me.displayName,
      headline: me.headline ?? '',
      profession: me.profession ?? '',
      country: me.country,
      city: me.city,
      geo: me.geo,
      contactPhone: me.contactPhone ?? '',
      phoneVisible: me.phoneVisible,
      contactEmail: me.contactEmail ?? '',
      contactEmailVisible: me.contactEmailVisible,
    },
    draftKey: 'profile',
    save: (_values, { changed }) => mutateAsync(changed),
    success: t('saved'),
    onSaved: () => goBack('/profile'),
  });
}
