import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, Platform, View } from 'react-native';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';
import { makeStyles } from '@/theme/makeStyles';
import { Card } from './Card';
import { Column, Divider, Row } from './Layout';

/** A grey block in the shape of something that is loading. */
export function Skeleton({ height, width = '100%' }: { height: number; width?: DimensionValue }): ReactNode {
  const shape = { height, width, borderRadius: Math.min(12, height / 2) };
  return <View style={[useStyles().bone, shape]} />;
}

function Pulse({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const reduced = useReducedMotion();
  const [pulse] = useState(() => ({ opacity: new Animated.Value(1) }));
  useEffect(() => {
    if (reduced) return;
    const to = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(pulse.opacity, { toValue, duration: 750, useNativeDriver: Platform.OS !== 'web' });
    const loop = Animated.loop(Animated.sequence([to(0.5), to(1)]));
    loop.start();
    return () => loop.stop();
  }, [pulse, reduced]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulse}>
      <Column>{children}</Column>
    </Animated.View>
  );
}

function TileAndLines(): ReactNode {
  return (
    <Row gap="md">
      <Skeleton height={42} width={42} />
      <Column grow gap="sm">
        <Skeleton height={12} width="70%" />
        <Skeleton height={10} width="40%" />
      </Column>
    </Row>
  );
}

export function CardSkeletons({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Pulse>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <TileAndLines />
          <Divider />
          <Skeleton height={22} width="30%" />
        </Card>
      ))}
    </Pulse>
  );
}

export function DetailSkeleton(): ReactNode {
  return (
    <Pulse>
      <Card>
        <Skeleton height={64} width="35%" />
        <Skeleton height={16} width="75%" />
        <Skeleton height={12} width="50%" />
      </Card>
      <Card>
        <TileAndLines />
        <TileAndLines />
        <TileAndLines />
      </Card>
    </Pulse>
  );
}

const useStyles = makeStyles(({ colors }) => ({ bone: { backgroundColor: colors.raised } }));
