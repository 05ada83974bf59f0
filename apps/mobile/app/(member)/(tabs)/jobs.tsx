import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';

export default function JobsTab(): ReactNode {
  const { t } = useTranslation('session');
  return <Screen tab header={<TabHeader title={t('tabs.jobs')} />} />;
}
