import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionEditor } from '@/components/seeker/form/SectionEditor';
import { ForSeekers } from '@/components/seeker/own/ForSeekers';
import { isSectionName } from '@/components/seeker/own/sections';

export default function EditSeekerScreen(): ReactNode {
  const { section } = useLocalSearchParams<{ section: string }>();
  if (!isSectionName(section)) return <Redirect href="/seeker" />;
  return <ForSeekers>{(seeker) => <SectionEditor seeker={seeker} section={section} />}</ForSeekers>;
}
