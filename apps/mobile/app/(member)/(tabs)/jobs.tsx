import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MyJobList, OpenJobList } from '@/components/jobs/JobLists';
import { CandidateList } from '@/components/seeker/CandidateList';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { makeStyles } from '@/theme/makeStyles';

const VIEWS = ['all', 'candidates', 'mine'] as const;

export default function JobsTab(): ReactNode {
  const { t } = useTranslation('jobs');
  const styles = useStyles();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const options = VIEWS.map((value) => ({ value, label: t(`tab.${value}`) }));
  return (
    <Screen tab scroll={false} header={<TabHeader title={t('tab.title')} />}>
      <View style={styles.views}>
        <Segments label={t('tab.views')} options={options} value={view} onChange={setView} />
      </View>
      {view === 'all' && <OpenJobList />}
      {view === 'candidates' && <CandidateList />}
      {view === 'mine' && <MyJobList />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  views: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
}));
