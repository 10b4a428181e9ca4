// Usage: npm run dev [-- --port PORT]
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { copyVendorFiles } from './preview/vendorFiles.js';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

copyVendorFiles();
console.log(`Dogear preview: http://localhost:${port}`);
console.log(`With a sample home: http://localhost:${port}/?scenario=sample\n`);

// Without a terminal on standard input, the Expo CLI asks no questions.
const server = spawn(
  process.execPath,
  ['node_modules/expo/bin/cli', 'start', 'dev', '--localhost', '--port', port],
  {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
server.stdout.pipe(process.stdout);
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
