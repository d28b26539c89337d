import { create as createAxios } from "axios";

import { REQUEST_TIMEOUT_MS, SIGN_IN_TIMEOUT_MS } from "../constants/timing";

/** @typedef {import("./schema").components["schemas"]} Schemas */

// On iOS, axios's `timeout` is an idle timeout; an abort signal limits the whole request.
async function sendRequest(httpClient, config, timeoutMs) {
  const response = await httpClient.request({ ...config, signal: AbortSignal.timeout(timeoutMs) });
  return response.data;
}

/** @returns {Promise<Schemas["SignInResponse"]>} */
export function createSession(apiUrl, idToken) {
  const config = { method: "POST", url: "/auth/google", data: { idToken } };
  return sendRequest(createAxios({ baseURL: apiUrl }), config, SIGN_IN_TIMEOUT_MS);
}

/** Returns the calls of a signed-in user. `onUnauthorized` receives the `code` of a 401 response. */
export function createApiClient({ apiUrl, sessionToken, onUnauthorized }) {
  const httpClient = createAxios({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${sessionToken}` },
  });

  async function callApi(config) {
    try {
      return await sendRequest(httpClient, config, REQUEST_TIMEOUT_MS);
    } catch (error) {
      if (error.response?.status === 401) onUnauthorized(error.response.data?.code);
      throw error;
    }
  }

  return {
    /** @type {(body: Schemas["PushRequest"]) => Promise<Schemas["PushResponse"]>} */
    pushChanges: (body) => callApi({ method: "POST", url: "/sync/push", data: body }),

    /** @type {(since: string | null) => Promise<Schemas["PullResponse"]>} */
    pullChanges: (since) => callApi({ url: "/sync/pull", params: { since } }),
  };
}
