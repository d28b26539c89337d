import { AxiosError, AxiosHeaders, create as createAxios } from "axios";
import { isPlainObject } from "es-toolkit/predicate/isPlainObject";
import { attempt } from "es-toolkit/util/attempt";

import { REQUEST_TIMEOUT_MS, SIGN_IN_TIMEOUT_MS } from "../constants/timing";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const SIGN_OUT_TIMEOUT_MS = 5000;

/** A proxy can answer 200 with a page of its own, which must not count as a stored push or a deletion. */
function checkApiResponse({ method, url }, { status, data }) {
  const isExpected = method === "DELETE" ? status === 204 : isPlainObject(data);
  if (!isExpected) throw new Error(`The ${status} response to ${url} is not an API response`);
}

// On iOS, axios's `timeout` is an idle timeout; an abort signal limits the whole request.
async function sendRequest(httpClient, config, timeoutMs) {
  const response = await httpClient.request({ ...config, signal: AbortSignal.timeout(timeoutMs) });
  checkApiResponse(config, response);
  return response.data;
}

/** A native upload bypasses axios, so its refusal is thrown in the shape of an axios error. */
function checkUploadResponse({ status, headers, body }) {
  const [, data] = attempt(() => JSON.parse(body));
  if (status === 200 && data?.mediaRemoteUrl) return;
  const response = { status, data, headers: new AxiosHeaders(headers) };
  throw new AxiosError(`Upload failed with status code ${status}`, null, null, null, response);
}

/** Returns the wait that the server asked for with `Retry-After`, or 0. */
export function getRetryAfterMs(error) {
  return Number(error.response?.headers.get("Retry-After")) * 1000 || 0;
}

/** @returns {Promise<Schemas["SignInResponse"]>} */
export function createSession(apiUrl, idToken) {
  const config = { method: "POST", url: "/auth/google", data: { idToken } };
  return sendRequest(createAxios({ baseURL: apiUrl }), config, SIGN_IN_TIMEOUT_MS);
}

/** Returns the calls of a signed-in user. `onUnauthorized` receives the `code` of a 401 response. */
export function createApiClient({ apiUrl, sessionToken, mediaFiles, onUnauthorized }) {
  const httpClient = createAxios({ baseURL: apiUrl });
  const transferController = new AbortController();
  let currentToken = sessionToken;

  function getHeaders() {
    return { Authorization: `Bearer ${currentToken}` };
  }

  function handleError(error) {
    if (error.response?.status === 401) onUnauthorized(error.response.data?.code);
    throw error;
  }

  function callApi(config) {
    return sendRequest(httpClient, { ...config, headers: getHeaders() }, REQUEST_TIMEOUT_MS).catch(
      handleError,
    );
  }

  function buildTransfer(path) {
    const signal = AbortSignal.any([
      transferController.signal,
      AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
    ]);
    return { url: `${apiUrl}${path}`, headers: getHeaders(), signal };
  }

  return {
    /** @type {(body: Schemas["PushRequest"]) => Promise<Schemas["PushResponse"]>} */
    pushChanges: (body) => callApi({ method: "POST", url: "/sync/push", data: body }),

    /** @type {(since: string | null) => Promise<Schemas["PullResponse"]>} */
    pullChanges: (since) => callApi({ url: "/sync/pull", params: { since } }),

    /** Resolves to the new token, which later calls use. */
    async refreshSession() {
      /** @type {Schemas["RefreshResponse"]} */
      const response = await callApi({ method: "POST", url: "/auth/refresh" });
      currentToken = response.sessionToken;
      return currentToken;
    },

    /** A 401 does not reach `onUnauthorized`: the caller is ending the session already. */
    deleteSession() {
      const config = { method: "DELETE", url: "/auth/session", headers: getHeaders() };
      return sendRequest(httpClient, config, SIGN_OUT_TIMEOUT_MS);
    },

    deleteAccount: () => callApi({ method: "DELETE", url: "/account" }),

    uploadMedia({ id, filePath, mimeType }) {
      const options = { ...buildTransfer("/media"), mimeType, parameters: { id } };
      return mediaFiles.uploadFile(filePath, options).then(checkUploadResponse).catch(handleError);
    },

    downloadMedia: ({ id, filePath }) =>
      mediaFiles.downloadFile(filePath, buildTransfer(`/media/${id}`)),

    /** A download must not write its file after the user's directory is deleted. */
    abortTransfers: () => transferController.abort(),

    /** The token is the first message, which keeps it out of the URL and of access logs. */
    openLiveSocket() {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/sync/live`);
      socket.onopen = () => socket.send(JSON.stringify({ sessionToken: currentToken }));
      return socket;
    },
  };
}
