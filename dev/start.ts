import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { startFixtureServer } from './fixture-server';

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function startDevServers(): Promise<void> {
  const fixtureServer = await startFixtureServer({ port: 0, host: '0.0.0.0' });
  const { port } = new URL(fixtureServer.origin);
  console.log(`Try "From web page" with http://${findLanAddress() ?? 'localhost'}:${port}/lemon-rice\n`);

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
  // With expo-dev-client installed, Expo would otherwise target a development build.
  if (!expoArguments.includes('--dev-client')) expoArguments.push('--go');
  spawn(process.execPath, expoArguments, { stdio: 'inherit' }).on('exit', (code) => process.exit(code));
}

void startDevServers();
