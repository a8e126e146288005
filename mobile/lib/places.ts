import { isTimeZone } from '@tallyshift/core';
import zones from '@vvo/tzdb/raw-time-zones.json';
import currencies from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const currencyOf: Record<string, string> = currencies;

/** What a new company is offered. A browser names no currency, so there it follows the zone. */
export function deviceSettings() {
  const [{ timeZone }] = getCalendars();
  const [{ currencyCode }] = getLocales();
  const zone = timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
  const country = zones.find(({ group }) => group.includes(zone))?.countryCode ?? '';
  return {
    timeZone: zone,
    currency: currencyCode ?? currencyOf[country] ?? 'USD',
  };
}

const zoneLabel = (name: string) => name.replaceAll('_', ' ');

/** The world's zones, to be found by city or country, with `current` at the top. */
export const zoneChoices = (current: string) =>
  [...new Set([current, ...zones.map(({ name }) => name).sort(), 'UTC'])].map((value) => {
    const zone = zones.find(({ name }) => name === value);
    return {
      value,
      label: zoneLabel(value),
      detail: zone && `${zone.countryName}: ${zone.mainCities.join(', ')}`,
    };
  });
