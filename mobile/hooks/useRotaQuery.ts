import type { Location } from '@rotaloom/core/contract/locations';
import { rotaEndpoints, type RotaDetail } from '@rotaloom/core/contract/rotas';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { useApiQuery } from './useApiQuery';

/** One location's week. It has no rota until something is added to it. */
export interface RotaWeek {
  location: Location;
  weekStart: PlainDate;
  rota: RotaDetail | null;
}

interface RotaQuery {
  /** Undefined until loaded, and null if the week has no rota. */
  data: RotaDetail | null | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useRotaQuery(
  locationId: string,
  weekStart: PlainDate,
): RotaQuery {
  const list = useApiQuery(rotaEndpoints.list, {
    query: { locationId, weekStart },
  });
  const rotaId = list.data?.items[0]?.id;
  const detail = useApiQuery(
    rotaEndpoints.get,
    rotaId ? { params: { id: rotaId } } : null,
  );
  return rotaId
    ? detail
    : { data: list.data && null, error: list.error, refetch: list.refetch };
}
