import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const PYTHON_PATH = path.join(__dirname, "../scripts/python");
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function waitUntilHealthy(url, serverProcess) {
  while (serverProcess.exitCode === null) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.status === 204) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The API server exited with code ${serverProcess.exitCode}`);
}

/** Runs the real server with test logins, on a free port and a new database. */
export async function startApiServer({ environment = {}, isSilent = false } = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `heartwood_test_${randomBytes(8).toString("hex")}`;
  const mediaDirectory = path.join(tmpdir(), databaseName);
  let serverProcess = null;

  function spawnDevEntry(...options) {
    return spawn(PYTHON_PATH, ["-m", "dev", "--database", databaseName, ...options], {
      env: {
        ...process.env,
        API_HOST: "127.0.0.1",
        MEDIA_DIRECTORY: mediaDirectory,
        ...environment,
      },
      stdio: isSilent ? "ignore" : ["ignore", "inherit", "inherit"],
    });
  }

  async function startProcess() {
    serverProcess = spawnDevEntry("--port", String(port), "--log-level", "warning");
    await waitUntilHealthy(url, serverProcess);
  }

  async function killProcess() {
    if (serverProcess.kill("SIGKILL")) await once(serverProcess, "exit");
  }

  await startProcess();
  return {
    url,
    databaseName,
    getProcessId: () => serverProcess.pid,
    killProcess,
    startProcess,
    waitUntilHealthy: () => waitUntilHealthy(url, serverProcess),
    async dispose() {
      await killProcess();
      await once(spawnDevEntry("--drop"), "exit");
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
