import { expect, test } from 'vitest';
import { secretHider } from '../../logs/hide-secrets.ts';
import { dumpName } from './dump-names.ts';

test.each(['daily', 'hourly'] as const)(
  "the log does not take a %s dump's name for a token",
  (kind) => {
    const name = dumpName('5f3a9c1e', '2027-01-08T02:00:00.000Z', kind);

    expect(secretHider({})(name)).toBe(name);
  },
);
