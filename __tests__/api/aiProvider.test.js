import { createAiProvider } from "../../api/aiProvider";
import { startAiProviderServer } from "../../test/aiProviderServer";

const API_KEY = "example-key-4f2a";
const PROVIDER_CASES = [
  {
    provider: "openai",
    expectedRequest: {
      url: "/responses",
      headers: { authorization: `Bearer ${API_KEY}` },
      body: {
        model: "gpt-6-luna",
        instructions: "Be brief.",
        input: "Counts",
        reasoning: { effort: "none" },
        store: false,
      },
    },
    reply: {
      output: [
        { type: "reasoning" },
        { type: "message", content: [{ type: "output_text", text: "Rest." }] },
      ],
    },
    emptyReply: {
      output: [{ type: "reasoning" }],
      incomplete_details: { reason: "max_output_tokens" },
    },
    invalidKeyResponse: [401, { error: { code: "invalid_api_key" } }],
  },
  {
    provider: "gemini",
    expectedRequest: {
      url: "/models/gemini-3.5-flash-lite:generateContent",
      headers: { "x-goog-api-key": API_KEY },
      body: {
        systemInstruction: { parts: [{ text: "Be brief." }] },
        contents: [{ role: "user", parts: [{ text: "Counts" }] }],
      },
    },
    reply: {
      candidates: [{ content: { parts: [{ thought: true, text: "Hm." }, { text: "Rest." }] } }],
    },
    emptyReply: { candidates: [{ content: {}, finishReason: "MAX_TOKENS" }] },
    invalidKeyResponse: [400, { error: { details: [{ reason: "API_KEY_INVALID" }] } }],
  },
  {
    provider: "anthropic",
    expectedRequest: {
      url: "/messages",
      headers: { "x-api-key": API_KEY, "anthropic-version": "2026-10-21" },
      body: {
        model: "claude-haiku-5-5",
        system: "Be brief.",
        messages: [{ role: "user", content: "Counts" }],
        max_tokens: 1024,
      },
    },
    reply: {
      content: [
        { type: "thinking", thinking: "Hm." },
        { type: "text", text: "Rest." },
      ],
    },
    emptyReply: { content: [], stop_reason: "refusal" },
    invalidKeyResponse: [401, { type: "error", error: { type: "authentication_error" } }],
  },
];
let server;

beforeEach(async () => {
  server = await startAiProviderServer();
});
afterEach(() => server.stop());

function generateText({ timeoutMs, ...request }) {
  const aiProvider = createAiProvider({ baseUrl: server.url, timeoutMs });
  return aiProvider.generateText({
    apiKey: API_KEY,
    instructions: "Be brief.",
    prompt: "Counts",
    ...request,
  });
}

describe.each(PROVIDER_CASES)("$provider", ({ provider, ...providerCase }) => {
  test("sends its documented request, with the key in a header", async () => {
    server.setResponse(200, providerCase.reply);

    await generateText({ provider });

    expect(server.requests).toMatchObject([providerCase.expectedRequest]);
    expect(JSON.stringify(server.requests[0].body)).not.toContain(API_KEY);
  });

  test("returns the reply without its reasoning", async () => {
    server.setResponse(200, providerCase.reply);

    expect(await generateText({ provider })).toBe("Rest.");
  });

  test("returns an empty text for a reply without one", async () => {
    server.setResponse(200, providerCase.emptyReply);

    expect(await generateText({ provider })).toBe("");
  });

  test("reports an invalid key as rejected", async () => {
    server.setResponse(...providerCase.invalidKeyResponse);

    await expect(generateText({ provider })).rejects.toMatchObject({ userMessage: "Key rejected" });
  });

  test("reports a 429 as a quota error, without a retry", async () => {
    server.setResponse(429);

    await expect(generateText({ provider })).rejects.toMatchObject({ code: "quota" });
    expect(server.requests).toHaveLength(1);
  });

  test("times out when there is no response", async () => {
    await expect(generateText({ provider, timeoutMs: 200 })).rejects.toMatchObject({
      code: "timeout",
    });
  });
});

test.each([
  [400, "refused"],
  [401, "invalidKey"],
  [402, "quota"],
  [403, "forbidden"],
  [404, "unknownModel"],
  [503, "unavailable"],
])("status %i has the code %s", async (status, code) => {
  server.setResponse(status);

  await expect(generateText({ provider: "gemini" })).rejects.toMatchObject({ code });
});

test("a dropped connection has the code network", async () => {
  server.dropConnections();

  await expect(generateText({ provider: "openai" })).rejects.toMatchObject({ code: "network" });
});

test("a chosen model is sent without the default model's reasoning option", async () => {
  server.setResponse(200);

  await generateText({ provider: "openai", model: "other-model" });

  expect(server.requests[0].body.model).toBe("other-model");
  expect(server.requests[0].body).not.toHaveProperty("reasoning");
});
