import { loadSettings } from './config/settings';
import { serve } from './serve';
import { createServices } from './services';

function explain(error: unknown): string[] {
  if (error instanceof AggregateError) return error.errors.flatMap(explain);
  return error instanceof Error ? [error.message, ...explain(error.cause)] : [];
}

try {
  const settings = loadSettings(process.env);
  await serve(settings, createServices(settings));
} catch (error) {
  console.error(['Forelook cannot start.', ...explain(error)].join('\n'));
  process.exit(1);
}
