import type { ProfileChanges } from '@community/domain/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchMyData, requestDeletion } from '@/api/account';
import { type ActionState, useAction } from '@/hooks/form/useAction';
import { useMe, useSaveMe } from '@/hooks/session/useMe';
import { useSignOut } from '@/hooks/session/useSignOut';
import { saveFile } from '@/platform/save-file';

type SwitchName = {
  [Name in keyof ProfileChanges]-?: ProfileChanges[Name] extends boolean | undefined ? Name : never;
}[keyof ProfileChanges];

interface MemberSwitch {
  value: boolean;
  saving: boolean;
  set: (value: boolean) => void;
}

/** One switch of the member's record. It moves at once, and moves back if the save fails. */
export function useMemberSwitch(name: SwitchName, onSaved?: (value: boolean) => void): MemberSwitch {
  const saved = useMe()[name];
  const { mutateAsync } = useSaveMe();
  const [wanted, setWanted] = useState(saved);
  const save = useAction({
    perform: (value: boolean) => {
      setWanted(value);
      return mutateAsync({ [name]: value });
    },
    onDone: (_me, value) => onSaved?.(value),
  });
  return { value: save.running ? wanted : saved, saving: save.running, set: save.run };
}

export function useDownload(): ActionState {
  return useAction({
    perform: async () => {
      const text = JSON.stringify(await fetchMyData(), null, 2);
      await saveFile({ name: 'my-data.json', text, mimeType: 'application/json' });
    },
  });
}

export function useDeletion(): ActionState {
  const { t } = useTranslation('trust');
  const signOut = useSignOut();
  return useAction({
    perform: requestDeletion,
    success: t('deletion.done'),
    inline: true,
    onDone: () => void signOut(),
  });
}
