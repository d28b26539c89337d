import { AiProviderError } from "../../domain/aiProviders";
import { COACH_INSTRUCTIONS } from "../../domain/coach";

function writeAdvice({ inactiveProjectTitles: [projectTitle] }) {
  if (!projectTitle)
    return "There's a lot waiting. Pick the three things that matter most, and let the rest wait a week.";
  return `“${projectTitle}” has been quiet for a while. Give it one 25-minute session this week, or let it rest.`;
}

/** An `AiProvider` that makes no request. It accepts only a key that starts with "test-". */
export function createFakeAiProvider() {
  const requests = [];
  return {
    requests,
    async generateText(request) {
      requests.push(request);
      if (!request.apiKey.startsWith("test-")) throw new AiProviderError("invalidKey");
      return request.instructions === COACH_INSTRUCTIONS
        ? writeAdvice(JSON.parse(request.prompt))
        : "OK";
    },
  };
}
