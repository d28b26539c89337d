import { startApiServer } from "./apiServer";

export default async function setUpTestRun() {
  globalThis.apiServer = await startApiServer();
  process.env.TEST_API_URL = globalThis.apiServer.url;
}
