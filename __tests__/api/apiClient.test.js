import { once } from "node:events";
import { createServer } from "node:http";

import { createApiClient } from "../../api/apiClient";

const MAINTENANCE_PAGE = "<h1>Back soon</h1>";
let proxyServer;
let apiClient;

beforeAll(async () => {
  proxyServer = createServer((_request, response) => response.end(MAINTENANCE_PAGE));
  await once(proxyServer.listen(0, "127.0.0.1"), "listening");
  apiClient = createApiClient({
    apiUrl: `http://127.0.0.1:${proxyServer.address().port}`,
    sessionToken: "test-token",
    mediaFiles: { uploadFile: async () => ({ status: 200, headers: {}, body: MAINTENANCE_PAGE }) },
  });
});

afterAll(() => {
  proxyServer.close();
});

test.each([
  ["pushChanges", { deviceId: "device" }],
  ["pullChanges", null],
  ["uploadMedia", { filePath: "photo.jpg" }],
  ["refreshSession", undefined],
  ["deleteAccount", undefined],
])("%s rejects a proxy's page with status 200", async (methodName, argument) => {
  await expect(apiClient[methodName](argument)).rejects.toThrow("200");
});
