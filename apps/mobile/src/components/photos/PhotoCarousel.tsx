import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Photo } from './Photo';

/** Photos one at a time, by swipe or button. Only the next is fetched ahead, to spare a weak signal. */
export function PhotoCarousel({ urls }: { urls: readonly string[] }): ReactNode {
  const { t } = useTranslation('photos');
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const page = useMemo(() => ({ width }), [width]);
  const position = (index: number): string => t('position', { number: index + 1, total: urls.length });
  const show = (index: number): void => strip.current?.scrollTo({ x: index * width, animated: false });

  return (
    <Column gap="xs" onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(Math.abs(nativeEvent.contentOffset.x) / (width || 1)))}
      >
        {urls.map((url, index) => (
          <View key={url} style={page}>
            <Photo whole url={index <= shown + 1 ? url : null} label={position(index)} />
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Row spread>
          <IconButton plain icon="chevron-back" label={t('previous')} disabled={shown === 0} onPress={() => show(shown - 1)} />
          <Text aria-live="polite" variant="meta" color="muted">
            {position(shown)}
          </Text>
          <IconButton plain icon="chevron-forward" label={t('next')} disabled={shown === urls.length - 1} onPress={() => show(shown + 1)} />
        </Row>
      )}
    </Column>
  );
}
