import { findLanguages } from '@community/domain/donors';
import { LANGUAGE_LEVELS, SEEKER_LIMITS } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SuggestField } from '@/components/form/SuggestField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { CityInput } from '@/components/places/CityInput';
import { CountryField } from '@/components/places/CountryField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useField } from '@/hooks/form/useField';
import { useMe } from '@/hooks/session/useMe';

interface Props {
  name: 'cities' | 'languages' | 'projects' | 'certificates' | 'links';
  blank: object;
  /** The fields of the item at this path. */
  children: (path: string) => ReactNode;
}

/** A list in a form, with a card of fields for each item. */
function Repeated({ name, blank, children }: Props): ReactNode {
  const { t } = useTranslation(['seeker', 'common']);
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      <Text color="muted">{t(`list.${name}.intro`)}</Text>
      {fields.map(({ id }, at) => {
        const title = t(`list.${name}.item`, { place: at + 1 });
        return (
          <Card key={id}>
            <Row spread>
              <Text variant="cardTitle">{title}</Text>
              <IconButton
                plain
                icon="trash-outline"
                label={t('common:removeItem', { name: title })}
                onPress={() => remove(at)}
              />
            </Row>
            {children(`${name}.${at}`)}
          </Card>
        );
      })}
      {fields.length < SEEKER_LIMITS[name] && (
        <Button variant="secondary" icon="add" label={t(`list.${name}.add`)} onPress={() => append(blank)} />
      )}
    </>
  );
}

function WantedCity({ path }: { path: string }): ReactNode {
  const { t } = useTranslation('seeker');
  const country = String(useWatch({ name: `${path}.country` }));
  const { value, onChange, error } = useField({ name: `${path}.city` });
  return (
    <>
      <CountryField name={`${path}.country`} />
      <CityInput
        label={t('field.city')}
        country={country}
        value={String(value ?? '')}
        onChange={onChange}
        error={error}
      />
    </>
  );
}

export function PlaceFields(): ReactNode {
  const { t } = useTranslation('seeker');
  const { country } = useMe();
  return (
    <>
      <SwitchField name="remote" icon="globe-outline" label={t('field.remote')} />
      <Repeated name="cities" blank={{ country, city: '' }}>
        {(path) => <WantedCity path={path} />}
      </Repeated>
    </>
  );
}

export function LanguageFields(): ReactNode {
  const { t } = useTranslation('seeker');
  const levels = LANGUAGE_LEVELS.map((value) => ({ value, label: t(`level.${value}`) }));
  return (
    <Repeated name="languages" blank={{ name: '', level: null }}>
      {(path) => (
        <>
          <SuggestField
            name={`${path}.name`}
            label={t('field.language')}
            suggest={{ key: 'languages', find: findLanguages }}
          />
          <ChoiceField name={`${path}.level`} label={t('field.level')} options={levels} optional />
        </>
      )}
    </Repeated>
  );
}

export function ProjectFields(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <Repeated name="projects" blank={{ name: '', description: '', url: '' }}>
      {(path) => (
        <>
          <TextField name={`${path}.name`} label={t('field.name')} />
          <TextField name={`${path}.description`} label={t('field.description')} multiline optional />
          <TextField name={`${path}.url`} label={t('field.url')} keypad="url" optional />
        </>
      )}
    </Repeated>
  );
}

export function CertificateFields(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <Repeated name="certificates" blank={{ name: '', issuer: '', year: '', url: '' }}>
      {(path) => (
        <>
          <TextField name={`${path}.name`} label={t('field.name')} />
          <TextField name={`${path}.issuer`} label={t('field.issuer')} optional />
          <TextField name={`${path}.year`} label={t('field.year')} keypad="number" optional />
          <TextField name={`${path}.url`} label={t('field.url')} keypad="url" optional />
        </>
      )}
    </Repeated>
  );
}

export function LinkFields(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <Repeated name="links" blank={{ label: '', url: '' }}>
      {(path) => (
        <>
          <TextField name={`${path}.url`} label={t('field.url')} keypad="url" />
          <TextField name={`${path}.label`} label={t('field.name')} optional />
        </>
      )}
    </Repeated>
  );
}
