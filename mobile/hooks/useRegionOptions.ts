import { removeDuplicates } from '@rotaloom/core/collections';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { useMemo } from 'react';
import type { QueryState } from '@/components/common';
import type { Option } from '@/components/modals';
import { getDeviceTimeZone } from '@/utils/format';
import { useApiQuery } from './useApiQuery';

/** "America/Los_Angeles" is labelled "Los Angeles", with the description "America". */
export function toTimeZoneOption(timeZone: string): Option {
  const segments = timeZone.replaceAll('_', ' ').split('/');
  return {
    value: timeZone,
    label: segments.at(-1) ?? timeZone,
    description: segments.slice(0, -1).join(' · '),
  };
}

/**
 * The time zones, with the device's first, and the currencies, for a `<SelectField>`.
 * Until they load, the options are the form's initial `timeZone` and `currency`.
 */
export function useRegionOptions({
  timeZone,
  currency,
}: {
  timeZone: string;
  currency: string;
}): {
  timeZones: Option[];
  currencies: Option[];
  regionQuery: QueryState;
} {
  const regionQuery = useApiQuery(organisationEndpoints.getRegionOptions, {});
  const { data } = regionQuery;
  const options = useMemo(
    () => ({
      timeZones: removeDuplicates([
        getDeviceTimeZone(),
        ...(data?.timeZones ?? [timeZone]),
      ]).map(toTimeZoneOption),
      currencies: [
        ...(data?.currencies ?? [{ code: currency, name: currency }]),
      ]
        .sort((first, second) => first.name.localeCompare(second.name))
        .map(({ code, name }) => ({
          value: code,
          label: name,
          description: code,
        })),
    }),
    [data, timeZone, currency],
  );
  return { ...options, regionQuery };
}
