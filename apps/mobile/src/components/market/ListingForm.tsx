import {
  CONDITIONS,
  LISTING_KINDS,
  type ListingDetail,
  MAX_LISTING_PHOTOS,
} from '@community/domain/listings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormFrame } from '@/components/form/FormFrame';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { AmountField } from '@/components/money/AmountField';
import { CurrencyField } from '@/components/money/CurrencyField';
import { PhotoField } from '@/components/photos/PhotoField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { useListingForm } from '@/hooks/market/useListingForm';
import { categoryOptions } from './wording';

export function ListingForm({ listing }: { listing?: ListingDetail }): ReactNode {
  const { t } = useTranslation('market');
  const { t: common } = useTranslation();
  const form = useListingForm(listing);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const kinds = LISTING_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
  const conditions = CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }));

  return (
    <FormFrame
      form={form}
      back={listing ? `/listings/${listing.id}` : '/market'}
      title={t(listing ? 'form.edit' : 'form.new')}
      submitLabel={listing ? common('save') : t('form.post')}
    >
      <TextField control={control} name="title" label={t('form.title')} icon="pricetag-outline" />
      <SelectField
        control={control}
        name="category"
        label={t('form.category')}
        icon="grid-outline"
        options={categoryOptions(t)}
      />
      <ChoiceField control={control} name="kind" label={t('form.kind')} options={kinds} />
      {kind === 'product' && (
        <ChoiceField control={control} name="condition" label={t('form.condition')} options={conditions} />
      )}
      <AmountField control={control} name="price" label={t('form.price')} hint={t('form.priceHint')} />
      <CurrencyField control={control} name="currency" label={common('currency')} />
      <PhotoField
        optional
        control={control}
        name="photoUrls"
        max={MAX_LISTING_PHOTOS}
        label={t('form.photos')}
        hint={t('form.photosHint', { max: MAX_LISTING_PHOTOS })}
      />
      <CountryField />
      <CityField />
      <TextField multiline control={control} name="description" label={t('form.description')} />
      <TextField
        control={control}
        name="contact"
        label={t('form.contact')}
        hint={t('form.contactHint')}
        icon="call-outline"
        autoCapitalize="none"
      />
    </FormFrame>
  );
}
