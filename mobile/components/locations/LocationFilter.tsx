import type { ReactNode } from 'react';
import { FilterPill } from '@/components/common';
import { useLocationPicker } from '@/hooks/usePickers';

interface LocationFilterProps {
  locationId: string | undefined;
  onChange: (locationId: string | undefined) => void;
}

/** Renders nothing when there is only one location to choose. */
export function LocationFilter({
  locationId,
  onChange,
}: LocationFilterProps): ReactNode {
  const { options } = useLocationPicker();
  if (options.length < 2) return null;
  return (
    <FilterPill
      label="Location"
      allLabel="All locations"
      options={options}
      value={locationId}
      onChange={onChange}
    />
  );
}
