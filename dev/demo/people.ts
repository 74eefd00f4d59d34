import type { DemoAgency, DemoContext } from './context';

export async function seedPeople(_context: DemoContext): Promise<DemoAgency> {
  throw new Error('seedPeople is not implemented');
}
