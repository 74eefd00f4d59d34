import { createContext } from 'react';
import type { Registry } from '@/app/navigation/registry';
import { useRequiredContext } from './useRequiredContext';

/** The registry imports every screen, so screens read it from context to avoid an import cycle. */
export const RegistryContext = createContext<Registry | null>(null);

export function useRegistry(): Registry {
  return useRequiredContext(RegistryContext, 'RegistryContext');
}
