import {spawnSync} from 'node:child_process';
import {Server} from 'node:http';
import {createServer} from 'node:net';

const SERVE = require.resolve('../../scripts/serve');

test('the server listens on loopback only, on its one port', () => {
  const listen = jest.spyOn(Server.prototype, 'listen').mockReturnThis();
  jest.requireActual(SERVE);
  const calls = listen.mock.calls.map((call) => call.slice(0, 2));
  listen.mockRestore();
  expect(calls).toEqual([[4817, '127.0.0.1']]);
});

test('a taken port is named, and no other is used', async () => {
  const other = createServer();
  // If this fails, something else has already taken the port.
  await new Promise((resolve) => {
    other.on('error', resolve).listen(4817, '127.0.0.1', resolve);
  });
  const run = spawnSync(process.execPath, [SERVE], {timeout: 20000});
  other.close();
  expect(run.stderr.toString()).toContain('Port 4817 is taken');
  expect(run.status).toBe(1);
});
