import { z } from 'zod';

export type Env = Record<string, string | undefined>;

export const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

/** Throws an error that names each missing or wrong setting, and quotes no value. */
export function readEnv<Parsed>(schema: z.ZodType<Parsed>, env: Env): Parsed {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is missing'}.`;
  });
  throw new Error([...new Set(problems)].join('\n'));
}
