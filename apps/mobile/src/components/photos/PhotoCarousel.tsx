import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Pager, type PagerHandle } from '@/platform/Pager';
import { Photo, PHOTO_ASPECT } from './Photo';

/** Photos one at a time, by swipe or button. Only the next is fetched ahead, to spare a weak signal. */
export function PhotoCarousel({ urls }: { urls: readonly string[] }): ReactNode {
  const { t } = useTranslation('photos');
  const pager = useRef<PagerHandle>(null);
  const [shown, setShown] = useState(0);
  const position = (index: number): string => t('position', { number: index + 1, total: urls.length });
  const show = (index: number): void => pager.current?.show(index);

  return (
    <Column gap="xs">
      <Pager
        ref={pager}
        style={styles.pager}
        onShown={setShown}
        pages={urls.map((url, index) => (
          <Photo key={url} whole url={index <= shown + 1 ? url : null} label={position(index)} />
        ))}
      />
      {urls.length > 1 && (
        <Row spread>
          <IconButton
            plain
            icon="chevron-back"
            label={t('previous')}
            disabled={shown === 0}
            onPress={() => show(shown - 1)}
          />
          <Text aria-live="polite" variant="meta" color="muted">
            {position(shown)}
          </Text>
          <IconButton
            plain
            icon="chevron-forward"
            label={t('next')}
            disabled={shown === urls.length - 1}
            onPress={() => show(shown + 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pager: { aspectRatio: PHOTO_ASPECT } });
