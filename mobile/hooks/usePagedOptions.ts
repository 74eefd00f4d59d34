import { useState } from 'react';
import type { Option, PagedOptions } from '@/components/modals/OptionPicker';
import type { ApiInput } from '@/services/apiClient';
import { useDebouncedValue } from './useDebouncedValue';
import {
  usePagedQuery,
  type PagedEndpoint,
  type PageItem,
} from './usePagedQuery';

/** Options for a picker that searches a paged endpoint on the server. */
export function usePagedOptions<E extends PagedEndpoint>(
  endpoint: E,
  getInput: (search: string) => ApiInput<E> | null,
  toOption: (item: PageItem<E>) => Option,
): PagedOptions {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(endpoint, getInput(useDebouncedValue(search)), {
    keepPrevious: true,
  });
  return {
    query: { ...query, items: query.items.map(toOption) },
    search,
    setSearch,
  };
}
