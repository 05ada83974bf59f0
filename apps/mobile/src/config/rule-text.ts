import type { Translate } from '@community/domain/messages';
import { i18n } from './i18n';

/** Words a rule message of the domain package in the member's language. */
export const ruleText: Translate = (key, params) =>
  i18n.t(key, { ns: 'rules', replace: params, defaultValue: key });
