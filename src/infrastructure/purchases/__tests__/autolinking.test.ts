import { execFileSync } from 'node:child_process';

const AUTOLINKING_SCRIPT = require.resolve('expo/bin/autolinking');

function resolveModules(platform: string, ...options: string[]) {
  const commandArguments = [AUTOLINKING_SCRIPT, 'resolve', '--json', '--platform', platform, ...options];
  return execFileSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

describe.each(['apple', 'android'])('autolinking for %s', (platform) => {
  it('finds the billing module', () => {
    expect(resolveModules(platform)).toContain('StoreBillingModule');
  });

  it('omits the billing module when store-billing is excluded', () => {
    expect(resolveModules(platform, '--exclude', 'store-billing')).not.toContain('StoreBillingModule');
  });
});
