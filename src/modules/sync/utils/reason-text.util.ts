import type { TFunction } from 'i18next';

/** Translates a problem code or an item's `lastError`. A newer server can send a code that has no text. */
export function describeReason(t: TFunction, code: string): string {
  return t(`reasons.${code}`, { defaultValue: t('reasons.unknown') });
}
