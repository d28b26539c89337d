import { create as createAxios, isCancel } from "axios";

import { AI_PROVIDERS, AiProviderError } from "../domain/aiProviders";
import { AI_PROTOCOLS } from "./aiProtocols";

/**
 * @typedef {object} AiProvider
 * @property {(request: {provider: string, apiKey: string, model?: string, instructions: string,
 *   prompt: string}) => Promise<string>} generateText Resolves to the reply, which can be empty, or
 *   rejects with an `AiProviderError`. It never retries.
 */

const TIMEOUT_MS = 20_000;
const FAILURE_CODES_BY_STATUS = {
  401: "invalidKey",
  402: "quota",
  403: "forbidden",
  404: "unknownModel",
  429: "quota",
};

function getFailureCode(error) {
  if (isCancel(error)) return "timeout";
  if (!error.response) return "network";

  const { status, data } = error.response;
  const details = data?.error?.details;
  if (Array.isArray(details) && details.some(({ reason }) => reason === "API_KEY_INVALID"))
    return "invalidKey";
  if (data?.error?.code === "model_not_found") return "unknownModel";
  return FAILURE_CODES_BY_STATUS[status] ?? (status >= 500 ? "unavailable" : "refused");
}

/**
 * Its HTTP client is separate from the API's, so a provider never gets the session token and its 401
 * never ends the session. `baseUrl` replaces the provider's own.
 *
 * @returns {AiProvider}
 */
export function createAiProvider({ baseUrl, timeoutMs = TIMEOUT_MS } = {}) {
  const httpClient = createAxios();

  async function generateText({ provider, model, ...request }) {
    const protocol = AI_PROTOCOLS[provider];
    const { defaultModel, defaultModelOptions } = AI_PROVIDERS[provider];
    const { path, headers, body } = protocol.buildRequest({
      ...request,
      model: model || defaultModel,
    });
    const response = await httpClient
      .post(path, model ? body : { ...body, ...defaultModelOptions }, {
        baseURL: baseUrl ?? protocol.baseUrl,
        headers,
        signal: AbortSignal.timeout(timeoutMs),
      })
      .catch((error) => {
        throw new AiProviderError(getFailureCode(error));
      });
    return protocol
      .listTextParts(response.data)
      .map((part) => part.text)
      .join("")
      .trim();
  }

  return { generateText };
}
