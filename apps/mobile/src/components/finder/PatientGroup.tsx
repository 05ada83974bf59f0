import { bloodGroupLabel, donorGroupsFor, type BloodGroup } from '@community/domain/blood';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BloodGroupGrid } from '@/components/donor/BloodGroupGrid';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { TwoToneTitle } from '@/components/ui/TwoToneTitle';
import type { DonorSearch } from '@/hooks/finder/useDonorSearch';
import { makeStyles } from '@/theme/makeStyles';

/** Asks for the patient's group, then shrinks to make room for the donors. */
export function PatientGroup({ filters, change }: DonorSearch): ReactNode {
  const { t } = useTranslation('finder');
  const styles = useStyles();
  const [changing, setChanging] = useState(false);
  const patient = filters.forPatient;
  const choose = (forPatient: BloodGroup): void => {
    setChanging(false);
    change({ forPatient, bloodGroup: null });
  };
  if (!patient || changing) {
    return (
      <Column gap="md">
        <Column gap="xs">
          <TwoToneTitle>{t('patient.question')}</TwoToneTitle>
          <Text color="muted">{t('patient.intro')}</Text>
        </Column>
        <BloodGroupGrid label={t('patient.label')} value={patient} onChange={choose} />
      </Column>
    );
  }
  const group = bloodGroupLabel(patient);
  const givers = donorGroupsFor(patient);
  return (
    <RowGroup>
      <Row gap="md" style={styles.summary}>
        <View style={styles.tile}>
          <Text variant="subheading" color="onRed">
            {group}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="cardTitle">{t('patient.takes')}</Text>
          <Text variant="meta" color="muted">
            {patient === 'AB+' ? t('patient.everyGroup') : givers.map(bloodGroupLabel).join(', ')}
          </Text>
        </View>
        <Button
          small
          variant="secondary"
          label={t('patient.change')}
          accessibilityLabel={t('patient.changeGroup')}
          onPress={() => setChanging(true)}
        />
      </Row>
      {givers.length > 1 && (
        <SwitchRow
          label={t('patient.only', { group: bloodGroupLabel(filters.bloodGroup ?? patient) })}
          value={Boolean(filters.bloodGroup)}
          onChange={(only) => change({ bloodGroup: only ? patient : null })}
        />
      )}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  summary: { paddingHorizontal: space.card, paddingVertical: space.md },
  tile: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.red,
  },
  words: { flex: 1, gap: 1 },
}));
