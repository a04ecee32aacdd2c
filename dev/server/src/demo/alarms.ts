import type { DemoContext } from './demo-context.ts';

export async function seedAlarms(_context: DemoContext): Promise<void> {}
