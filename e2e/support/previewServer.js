import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import createStaticHandler from "sirv";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/dist");

/** Serves the output of `npm run build:preview` on a free port. */
export async function startPreviewServer() {
  const server = createServer(createStaticHandler(PREVIEW_DIRECTORY, { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, dispose: () => server.close() };
}
