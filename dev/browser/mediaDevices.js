// expo-camera and expo-audio run in a browser, so the real adapters need only these replacements.
import { audio as deviceAudio } from "../../services/audio";
import { camera as deviceCamera } from "../../services/camera";

function openSettings() {
  alert("Use the browser's site settings to change this permission.");
}

// In a browser, expo-audio's own check shows the prompt.
async function hasPermission() {
  return (await navigator.permissions.query({ name: "microphone" })).state === "granted";
}

/** A browser records WebM into memory, so a reload loses a running recording. */
async function convertFile(uri) {
  const bytes = await (await fetch(uri)).arrayBuffer();
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: 8000 });
  const samples = await decoder.decodeAudioData(bytes).catch(() => null);
  return samples && { uri, extension: "webm", durationSec: samples.duration };
}

export const recordingFiles = { convertFile, deleteFiles: async (uri) => URL.revokeObjectURL(uri) };
export const audio = { ...deviceAudio, hasPermission, openSettings };
export const camera = { ...deviceCamera, openSettings };
