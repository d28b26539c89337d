import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

/** Starts a loopback server that records requests. It never answers until `setResponse` is called. */
export async function startAiProviderServer() {
  const requests = [];
  let nextResponse = null;
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    if (!nextResponse) return;
    response.writeHead(nextResponse.status, { "Content-Type": "application/json" });
    response.end(JSON.stringify(nextResponse.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setResponse(status, body = {}) {
      nextResponse = { status, body };
    },
    dropConnections: () => server.on("connection", (socket) => socket.destroy()),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
