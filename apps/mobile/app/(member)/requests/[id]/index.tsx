import type { ReactNode } from 'react';
import { NeedScreen } from '@/components/requests/NeedScreen';
import { WithNeed } from '@/components/requests/WithNeed';

export default function NeedDetailScreen(): ReactNode {
  return <WithNeed>{(need) => <NeedScreen key={need.id} need={need} />}</WithNeed>;
}
