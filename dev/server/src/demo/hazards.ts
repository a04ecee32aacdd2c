import type { DemoContext } from './demo-context.ts';

export async function seedHazards(_context: DemoContext): Promise<void> {}
