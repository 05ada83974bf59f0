import { bloodGroupLabel, patientGroupsFor, type BloodGroup } from '@community/domain/blood';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { BloodGroupField } from '../BloodGroupField';

/** The grid, then whom the chosen group can give to, or help for a member who does not know hers. */
export function GroupFields(): ReactNode {
  const { t } = useTranslation('donor');
  const group = useWatch<{ bloodGroup: BloodGroup | '' }, 'bloodGroup'>({ name: 'bloodGroup' });
  return (
    <>
      <BloodGroupField name="bloodGroup" label={t('field.group')} />
      {!!group && <GivesTo group={group} />}
      <UnknownGroupHelp />
    </>
  );
}

function GivesTo({ group }: { group: BloodGroup }): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <Card>
      <Text variant="cardTitle">{t('group.givesTo', { group: bloodGroupLabel(group) })}</Text>
      <Row wrap gap="xs">
        {patientGroupsFor(group).map((patient) => (
          <Tag key={patient} tone="red" label={bloodGroupLabel(patient)} />
        ))}
      </Row>
    </Card>
  );
}

function UnknownGroupHelp(): ReactNode {
  const { t } = useTranslation('donor');
  const [asked, setAsked] = useState(false);
  if (!asked) {
    return (
      <Button
        small
        variant="ghost"
        icon="help-circle-outline"
        label={t('group.unknown')}
        onPress={() => setAsked(true)}
      />
    );
  }
  return (
    <Note alert title={t('group.helpTitle')}>
      {t('group.help')}
    </Note>
  );
}
