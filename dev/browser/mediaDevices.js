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

export const audio = { ...deviceAudio, recordingExtension: "webm", hasPermission, openSettings };
export const camera = { ...deviceCamera, openSettings };
