import type { ComponentProps, ReactNode } from 'react';
import { hasErrorStatus } from '@/services/apiErrors';
import { Screen } from './Screen';
import { QueryView } from './States';

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> & {
  title: string;
};

/** For a child that is a whole screen: its loading and error states still get a header with Back. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorStatus(query.error, 403))
    return children(query.data);
  return (
    <Screen title={title} width="narrow">
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
