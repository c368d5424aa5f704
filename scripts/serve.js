#!/usr/bin/env node
// Serves the web build to this computer only.
const {existsSync} = require('node:fs');
const {createServer} = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

// Browsers keep drawings by address, so another port would open an empty app.
const HOST = '127.0.0.1';
const PORT = 4817;
const ADDRESS = `http://${HOST}:${PORT}`;
const BUILD = path.join(__dirname, '..', 'out');

function fail(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync(path.join(BUILD, 'index.html'))) {
  fail('There is no web build in out/. Run `npm run build` first.');
}

// `dev` looks files up on each request, so a rebuild needs no restart.
createServer(sirv(BUILD, {dev: true, etag: true}))
  .on('error', (error) =>
    fail(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is taken. If Screen Annotation is already running, open ${ADDRESS}. If not, stop the program that uses the port.`
        : `Cannot serve on ${ADDRESS}: ${error.message}`,
    ),
  )
  .listen(PORT, HOST, () => console.log(`Screen Annotation: ${ADDRESS}`));
