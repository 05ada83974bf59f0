import { MAX_COUNTED } from '@community/domain/finder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { WideButton } from '@/components/ui/WideButton';
import { digitsText } from '@/config/format';
import type { DonorSearch } from '@/hooks/finder/useDonorSearch';

/** What to do when the list is not enough: counted ways to widen it, and a request. */
export function NextSteps({ wider, widenBy, postRequest }: DonorSearch): ReactNode {
  const { t } = useTranslation('finder');
  return (
    <Column gap="fields">
      {wider.length > 0 && (
        <Section title={t('wider.title')}>
          <RowGroup>
            {wider.map(({ way, count }) => (
              <LinkRow
                key={way}
                icon={way === 'notReady' ? 'time-outline' : 'expand-outline'}
                tone={way === 'notReady' ? 'warning' : 'info'}
                label={t(`wider.${way}`, {
                  found: digitsText(count > MAX_COUNTED ? `${MAX_COUNTED}+` : count),
                })}
                onPress={() => widenBy(way)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <WideButton icon="megaphone-outline" label={t('post')} detail={t('postDetail')} onPress={postRequest} />
    </Column>
  );
}
