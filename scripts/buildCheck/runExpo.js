import { execFileSync } from "node:child_process";

/** Runs the Expo CLI on the production project and returns its output. */
export function runExpo(...cliArguments) {
  return execFileSync("npx", ["expo", ...cliArguments], {
    encoding: "utf8",
    env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
}
