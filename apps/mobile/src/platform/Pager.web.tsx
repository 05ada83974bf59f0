import { type ReactNode, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagerProps } from './Pager';

/** react-native-pager-view has no web build. */
export function Pager({ ref, pages, onShown, style }: PagerProps): ReactNode {
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const pageSize = useMemo(() => ({ width }), [width]);
  useImperativeHandle(ref, () => ({
    show: (index) => strip.current?.scrollTo({ x: index * width, animated: false }),
  }));
  return (
    <View
      style={style}
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          onShown(Math.round(Math.abs(nativeEvent.contentOffset.x) / (width || 1)))
        }
      >
        {pages.map((page, index) => (
          <View key={index} style={pageSize}>
            {page}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
