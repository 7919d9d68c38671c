import {stat} from 'node:fs/promises';
import {argon2PasswordHasher} from '../../server/password-hasher';

test('a file operation does not queue behind a burst of password hashes', async () => {
  let completedCount = 0;
  const hashes = Array.from({length: 24}, () =>
    argon2PasswordHasher.hashPassword('password').then(() => completedCount++),
  );

  await stat(__filename);

  // If all were on the pool of four threads, at least 21 would precede it.
  expect(completedCount).toBeLessThan(20);
  await Promise.all(hashes);
});
