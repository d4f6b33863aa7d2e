import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const PORT = 8097;
const STARTUP_TIMEOUT_MS = 120_000;

interface DevServer {
  url: string;
  stop(): void;
}

async function waitUntilReachable(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline) throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    await delay(500);
  }
}

/** Runs `npm run dev` offline, unless `PEELPRESS_PREVIEW_URL` names a dev server that is already running. */
export async function startDevServer(): Promise<DevServer> {
  const runningUrl = process.env.PEELPRESS_PREVIEW_URL;
  if (runningUrl) return { url: runningUrl, stop: () => undefined };

  const { pid } = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', String(PORT)], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  if (pid === undefined) throw new Error('Could not spawn `npm run dev`');
  const server = { url: `http://localhost:${PORT}`, stop: () => void process.kill(-pid) };
  try {
    await waitUntilReachable(server.url);
    return server;
  } catch (error) {
    server.stop();
    throw error;
  }
}
