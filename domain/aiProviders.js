import { z } from "zod/v3";

const MAX_KEY_LENGTH = 512;
const MAX_MODEL_LENGTH = 100;

/** `defaultModelOptions` turn reasoning off. Another model may refuse them, so it gets none. */
export const AI_PROVIDERS = {
  openai: {
    label: "OpenAI",
    defaultModel: "gpt-6-luna",
    defaultModelOptions: { reasoning: { effort: "none" } },
  },
  gemini: { label: "Gemini", defaultModel: "gemini-3.5-flash-lite", defaultModelOptions: {} },
  anthropic: {
    label: "Anthropic",
    defaultModel: "claude-haiku-5-5",
    defaultModelOptions: { thinking: { type: "disabled" } },
  },
};

const FAILURE_MESSAGES = {
  invalidKey: "Key rejected",
  forbidden: "This key isn't allowed to do that. Check its permissions and your region.",
  quota: "This key is out of quota or credit. Check your plan with the provider.",
  unknownModel: "The provider doesn't know that model. Check the model name.",
  network: "No connection. Try again when you're online.",
  timeout: "The provider didn't answer within 20 seconds.",
  refused: "The provider refused the request. Check the model name and your billing.",
  unavailable: "The provider is having trouble. Try again later.",
};

/** It has no `cause`: an HTTP error holds the request's headers, and with them the key. */
export class AiProviderError extends Error {
  constructor(code) {
    super(`The AI provider request failed with code ${code}`);
    this.name = "AiProviderError";
    this.code = code;
    this.userMessage = FAILURE_MESSAGES[code];
  }
}

export const aiCredentialsSchema = z.object({
  apiKey: z
    .string()
    .trim()
    .max(MAX_KEY_LENGTH, "That's too long for a key.")
    .regex(/^[!-~]*$/, "A key has no spaces or accents. Paste it again."),
  model: z
    .string()
    .trim()
    .max(MAX_MODEL_LENGTH, "That's too long for a model name.")
    .regex(/^[\w.:-]*$/, "Use the model's API name, without spaces or slashes."),
});
