import type { Option } from '../../ui/options';

// Listed here because Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf.
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  TWD: 'New Taiwan dollar',
  NZD: 'New Zealand dollar',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  RUB: 'Russian ruble',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  UAH: 'Ukrainian hryvnia',
};

export function formatCurrencyName(currencyCode: string): string {
  const name = CURRENCY_NAMES[currencyCode];
  return name ? `${name} (${currencyCode})` : currencyCode;
}

/** Lists `leadingCodes` first, whether or not they have a known name. */
export function listCurrencyOptions(leadingCodes: string[]): Option<string>[] {
  return [...new Set([...leadingCodes, ...Object.keys(CURRENCY_NAMES)])].map((code) => ({
    value: code,
    label: formatCurrencyName(code),
  }));
}
