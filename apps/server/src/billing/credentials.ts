import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

/** A PEM key, with real line breaks or the `\n` that one-line settings need. */
export function privateKeySchema(type: 'ec' | 'rsa') {
  return z.string().transform((pem, context) => {
    try {
      const key = createPrivateKey(pem.replaceAll('\\n', '\n').trim());
      if (key.asymmetricKeyType === type) return key;
      context.addIssue(`must be an ${type.toUpperCase()} key`);
    } catch {
      context.addIssue('must be the whole text of the key file, from BEGIN to END');
    }
    return z.NEVER;
  });
}

type Complete<Group> = { [Name in keyof Group]-?: NonNullable<Group[Name]> };

/** Whether all of a service's settings are given. Giving only some is a mistake, and throws. */
export function isSetUp<Settings extends object, Name extends keyof Settings & string>(
  settings: Settings,
  names: Name[],
): settings is Settings & Complete<Pick<Settings, Name>> {
  const given = names.find((name) => settings[name] !== undefined);
  const missing = names.filter((name) => settings[name] === undefined);
  if (given && missing.length > 0) {
    throw new Error(`${given} is set, so ${missing.join(', ')} must be set too.`);
  }
  return missing.length === 0;
}
