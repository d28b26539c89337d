// Each provider's base URL, request and reply. The key goes in a header only.
const MAX_OUTPUT_TOKENS = 1024;

const openai = {
  baseUrl: "https://api.openai.com/v1",
  buildRequest: ({ apiKey, model, instructions, prompt }) => ({
    path: "/responses",
    headers: { Authorization: `Bearer ${apiKey}` },
    body: {
      model,
      instructions,
      input: prompt,
      max_output_tokens: MAX_OUTPUT_TOKENS,
      store: false,
    },
  }),
  listTextParts: (reply) =>
    (reply.output ?? [])
      .filter((item) => item.type === "message")
      .flatMap((message) => message.content)
      .filter((part) => part.type === "output_text"),
};

const gemini = {
  baseUrl: "https://generativelanguage.googleapis.com/v1beta",
  buildRequest: ({ apiKey, model, instructions, prompt }) => ({
    path: `/models/${encodeURIComponent(model)}:generateContent`,
    headers: { "x-goog-api-key": apiKey },
    body: {
      systemInstruction: { parts: [{ text: instructions }] },
      contents: [{ role: "user", parts: [{ text: prompt }] }],
      generationConfig: { maxOutputTokens: MAX_OUTPUT_TOKENS },
    },
  }),
  listTextParts: (reply) =>
    (reply.candidates?.[0]?.content?.parts ?? []).filter((part) => !part.thought),
};

const anthropic = {
  baseUrl: "https://api.anthropic.com/v1",
  buildRequest: ({ apiKey, model, instructions, prompt }) => ({
    path: "/messages",
    headers: { "x-api-key": apiKey, "anthropic-version": "2026-10-21" },
    body: {
      model,
      system: instructions,
      messages: [{ role: "user", content: prompt }],
      max_tokens: MAX_OUTPUT_TOKENS,
    },
  }),
  listTextParts: (reply) => (reply.content ?? []).filter((part) => part.type === "text"),
};

export const AI_PROTOCOLS = { openai, gemini, anthropic };
