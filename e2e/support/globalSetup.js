import { startApiServer } from "../../test/apiServer";
import { startPreviewServer } from "./previewServer";

export default async function startServers() {
  const [apiServer, previewServer] = await Promise.all([startApiServer(), startPreviewServer()]);
  process.env.TEST_API_URL = apiServer.url;
  process.env.TEST_APP_URL = previewServer.url;
  return () => Promise.all([apiServer.dispose(), previewServer.dispose()]);
}
