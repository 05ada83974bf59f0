import { photoIdOf } from '@community/domain/media';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';
import { uploadPhoto } from '@/api/photos';
import { PREPARING_INPUT } from '@/hooks/form/usePreparing';
import { refusalOf } from '@/hooks/form/refusal';
import { pickPhotos, shrinkPhoto } from '@/platform/photos';

interface PhotoUploads {
  preparing: boolean;
  sending: readonly string[];
  /** Picks that are neither uploaded nor on their way. */
  failed: string[];
  /** Why some of the latest picks were not taken. */
  notice: string | null;
  add: () => void;
  remove: (photo: string) => void;
  retry: () => void;
}

/** Picks and uploads a form's photos. A pick stands in the list by its address on the device until it has a URL. */
export function usePhotoUploads(
  photos: string[],
  onChange: (photos: string[]) => void,
  max: number,
): PhotoUploads {
  const { t } = useTranslation('photos');
  const [sending, setSending] = useState<readonly string[]>([]);
  const [notice, setNotice] = useState<string | null>(null);
  const latest = useRef(photos);
  useLayoutEffect(() => {
    latest.current = photos;
  });

  function change(edit: (current: string[]) => string[]): void {
    latest.current = edit(latest.current);
    onChange(latest.current);
  }

  function drop(dropped: string, why: string | null): void {
    setNotice(why);
    change((current) => current.filter((photo) => photo !== dropped));
  }

  /** One at a time, so that on a weak signal each photo that arrives is one fewer to retry. */
  async function send(picks: string[]): Promise<void> {
    setSending((current) => [...current, ...picks]);
    for (const pick of picks) {
      try {
        const url = latest.current.includes(pick) ? await uploadPhoto(pick) : null;
        if (url) change((current) => current.map((photo) => (photo === pick ? url : photo)));
      } catch (error) {
        const refusal = refusalOf(error);
        if (refusal) setNotice(refusal.message);
        // The pick could not be read, as in a browser's draft after a reload, so no retry would send it.
        if (!(error instanceof ApiError)) drop(pick, t('lost'));
      }
      setSending((current) => current.filter((photo) => photo !== pick));
    }
  }

  const { mutateAsync: shrinkAll, isPending: preparing } = useMutation({
    ...PREPARING_INPUT,
    async mutationFn(uris: string[]) {
      const picks: string[] = [];
      for (const uri of uris) {
        await shrinkPhoto(uri).then(
          (pick) => picks.push(pick),
          () => setNotice(t('unreadable')),
        );
      }
      return picks;
    },
  });

  async function add(): Promise<void> {
    const replacing = max === 1;
    const room = replacing ? 1 : max - photos.length;
    const picked = await pickPhotos(room);
    setNotice(picked.length > room ? t('tooMany', { max }) : null);
    const picks = await shrinkAll(picked.slice(0, room));
    if (picks.length > 0) change((current) => (replacing ? picks : [...current, ...picks]));
    await send(picks);
  }

  const failed = photos.filter((photo) => !photoIdOf(photo) && !sending.includes(photo));
  return {
    preparing,
    sending,
    failed,
    notice,
    add: () => void add().catch(() => setNotice(t('unreadable'))),
    remove: (photo) => drop(photo, null),
    retry() {
      setNotice(null);
      void send(failed);
    },
  };
}
