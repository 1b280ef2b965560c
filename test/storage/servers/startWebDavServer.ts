import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { v2 as webdav } from 'webdav-server';
import { createTemporaryDirectory, registerCleanup } from '../../helpers/testData';
import { listenOnLoopback } from './startHttpServer';

// webdav-server refuses a Basic token with + or /, so this login's Base64 has neither.
export const WEBDAV_LOGIN = { username: 'josé', password: 'mot de passé' };

async function startRclone(rootDirectory) {
  const { username, password } = WEBDAV_LOGIN;
  const child = spawn('rclone', [
    ...['serve', 'webdav', rootDirectory, '--addr', '127.0.0.1:0', '--read-only'],
    ...['--user', username, '--pass', password, '--dir-cache-time', '0', '--config', ''],
  ]);
  await once(child, 'spawn');
  registerCleanup(() => child.kill());
  for await (const line of createInterface({ input: child.stderr })) {
    const [url] = /http:\/\/127\.0\.0\.1:\d+\//.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error(`rclone exited before it served rootDirectory ${rootDirectory}`);
}

export async function startNodeWebDavServer(
  rootDirectory,
  Authentication = webdav.HTTPBasicAuthentication,
) {
  const userManager = new webdav.SimpleUserManager();
  userManager.addUser(WEBDAV_LOGIN.username, WEBDAV_LOGIN.password, true);
  const server = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new Authentication(userManager, 'test'),
    rootFileSystem: new webdav.PhysicalFileSystem(rootDirectory),
  });
  return `${await listenOnLoopback((request, response) => server.executeRequest(request, response))}/`;
}

/** Serves `tree` with webdav-server, or with rclone if WEBDAV_TEST_SERVER is `rclone`. */
export async function startWebDavServer(tree) {
  const rootDirectory = createTemporaryDirectory();
  for (const [nodePath, content] of Object.entries(tree)) {
    const target = path.join(rootDirectory, nodePath);
    mkdirSync(content ? path.dirname(target) : target, { recursive: true });
    if (content) writeFileSync(target, content);
  }
  const startServer =
    process.env.WEBDAV_TEST_SERVER === 'rclone' ? startRclone : startNodeWebDavServer;
  return { url: await startServer(rootDirectory), rootDirectory };
}
