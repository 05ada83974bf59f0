import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerHandle {
  show(index: number): void;
}

export interface PagerProps {
  ref: Ref<PagerHandle>;
  pages: ReactNode[];
  onShown: (index: number) => void;
  /** Must give it a height. */
  style: StyleProp<ViewStyle>;
}

/** Pages that are swiped through, one at a time. */
export function Pager({ ref, pages, onShown, style }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  useImperativeHandle(ref, () => ({ show: (index) => pager.current?.setPage(index) }));
  return (
    <PagerView ref={pager} style={style} onPageSelected={({ nativeEvent }) => onShown(nativeEvent.position)}>
      {pages.map((page, index) => (
        <View key={index} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
