// expo-camera and expo-audio run in a browser, so the real adapters need only these replacements.
import { audio as deviceAudio } from "../../services/audio";
import { camera as deviceCamera } from "../../services/camera";

function openSettings() {
  alert("Use the browser's site settings to change this permission.");
}

export const audio = { ...deviceAudio, recordingExtension: "webm", openSettings };
export const camera = { ...deviceCamera, openSettings };
