import type { DemoContext } from './demo-context.ts';

export async function seedConstructionPlans(
  _context: DemoContext
): Promise<void> {}
