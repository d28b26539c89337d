import { AiProviderError } from "../../domain/aiProviders";
import { COACH_INSTRUCTIONS, MAX_ADVICE_LENGTH } from "../../domain/coach";
import { truncateText } from "../../domain/text";
import { loadAiSettings } from "../../storage/aiSettings";
import { replaceAdvice, startCoachAttempt } from "../../storage/coachAdvice";

/** Requests and stores advice if a key is saved and an attempt is due. It never rejects. */
export async function runCoach({ aiProvider, database, secretStore, clock }) {
  try {
    const settings = await loadAiSettings({ database, secretStore });
    if (!settings.apiKey) return;
    const input = await database.write((transaction) => startCoachAttempt(transaction, clock));
    if (!input) return;

    const reply = await aiProvider.generateText({
      ...settings,
      instructions: COACH_INSTRUCTIONS,
      prompt: JSON.stringify(input),
    });
    if (!reply) return;
    const advice = { text: truncateText(reply, MAX_ADVICE_LENGTH), basis: input.counts };
    await database.write((transaction) => replaceAdvice(transaction, advice));
  } catch (error) {
    if (!(error instanceof AiProviderError)) console.error("The coach failed:", error.message);
  }
}
