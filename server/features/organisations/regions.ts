import { InvalidInputError } from '../../platform/errors';

// Node lists some zones under the names that they had before the IANA renamed them.
const RENAMED_TIME_ZONES: Record<string, string> = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });

export const REGION_OPTIONS = {
  timeZones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])]
    .map((name) => RENAMED_TIME_ZONES[name] ?? name)
    .sort(),
  currencies: Intl.supportedValuesOf('currency').map((code) => ({
    code,
    name: currencyNames.of(code) ?? code,
  })),
};

export function assertKnownCurrency(code: string): void {
  if (!REGION_OPTIONS.currencies.some((currency) => currency.code === code))
    throw new InvalidInputError({
      currency: 'Choose a currency from the list',
    });
}
