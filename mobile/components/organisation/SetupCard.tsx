import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { ReactNode } from 'react';
import { useApiQuery, useHasAccess } from '@/hooks';
import { isSetupComplete, SetupSteps } from './SetupSteps';

/** Renders nothing unless an Admin has steps left. */
export function SetupCard(): ReactNode {
  const isAdmin = useHasAccess('admin');
  const { data } = useApiQuery(organisationEndpoints.get, isAdmin ? {} : null);
  if (!data || isSetupComplete(data.setup)) return null;
  return <SetupSteps setup={data.setup} />;
}
