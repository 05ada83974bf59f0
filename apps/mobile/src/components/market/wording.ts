import { type ListingSummary, PRODUCT_CATEGORIES, type ProductCategory } from '@community/domain/listings';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import { moneyText } from '@/config/money-format';

type Words = TFunction<'market'>;

export const CATEGORY_ICONS: Record<ProductCategory, IconName> = {
  electronics: 'phone-portrait-outline',
  books: 'book-outline',
  furniture: 'bed-outline',
  clothing: 'shirt-outline',
  household: 'home-outline',
  vehicles: 'bicycle-outline',
  services: 'construct-outline',
  other: 'cube-outline',
};

export function categoryOptions(t: Words): { value: ProductCategory; label: string; icon: IconName }[] {
  return PRODUCT_CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}

export function priceText(t: Words, { priceMinor, currency }: ListingSummary): string {
  return priceMinor === 0 ? t('free') : moneyText(priceMinor, currency);
}

/** "New", "Used" or "Service". */
export function offerText(t: Words, { condition }: ListingSummary): string {
  return condition ? t(`conditions.${condition}`) : t('kinds.service');
}
