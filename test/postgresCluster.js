import { execFile } from "node:child_process";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const runCommand = promisify(execFile);
// Debian installs `initdb` and `pg_ctl` here, outside PATH.
const DEBIAN_DIRECTORY = "/usr/lib/postgresql";

function buildSearchPath() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = versions.map((version) => path.join(DEBIAN_DIRECTORY, version, "bin"));
  return [process.env.PATH, ...directories].join(path.delimiter);
}

/** PostgreSQL refuses to run as root. */
async function findUnprivilegedUid() {
  if (process.getuid() !== 0) return process.getuid();
  return Number((await runCommand("id", ["-u", "nobody"])).stdout);
}

/** A PostgreSQL cluster that a test can crash. It listens only on a socket in its own directory. */
export async function startPostgresCluster() {
  const directory = mkdtempSync(path.join(tmpdir(), "heartwood-pg-"));
  const uid = await findUnprivilegedUid();
  chownSync(directory, uid, process.getgid());
  const options = {
    uid,
    cwd: directory,
    env: { PATH: buildSearchPath(), PGDATA: "data", LC_ALL: "C" },
  };
  const serverOptions = `-k ${directory} -c listen_addresses=`;
  const startServer = () =>
    runCommand("pg_ctl", ["start", "-l", "log", "-o", serverOptions], options);
  const crashServer = () => runCommand("pg_ctl", ["stop", "--mode", "immediate"], options);

  await runCommand(
    "initdb",
    ["--no-sync", "--auth", "trust", "--username", "heartwood", "--encoding", "UTF8"],
    options,
  );
  await startServer();
  return {
    url: `postgresql://heartwood@/postgres?host=${directory}`,
    startServer,
    crashServer,
    async dispose() {
      await crashServer();
      rmSync(directory, { recursive: true });
    },
  };
}
