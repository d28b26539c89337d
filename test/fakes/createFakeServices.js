import { TextInput } from "react-native";
import { createStore } from "zustand/vanilla";

import { createFakeAiProvider } from "../../dev/fakes/aiProvider";
import { createMemoryCalendar } from "../../dev/fakes/memoryCalendar";
import { createRecordingNotifier } from "../../dev/fakes/recordingNotifier";
import { createNodeSqlite } from "../nodeSqlite";
import { createFakeAudio } from "./audio";
import { createFakeCamera } from "./camera";
import { createFakeExportFiles } from "./exportFiles";
import { createFakeImages } from "./images";
import { createFakeIncomingShares } from "./incomingShares";
import { createFakeMediaFiles } from "./mediaFiles";
import { createFakeSecretStore } from "./secretStore";

/** Starts offline, so a screen test makes no request. */
function createFakeConnectivity() {
  const store = createStore(() => false);
  return { isOnline: store.getState, subscribe: store.subscribe, setIsOnline: store.setState };
}

/** Fakes in the shape of `createDeviceServices`. */
export function createFakeServices() {
  return {
    aiProvider: createFakeAiProvider(),
    apiUrl: process.env.TEST_API_URL,
    audio: createFakeAudio(),
    backgroundTask: { registerTask: jest.fn() },
    camera: createFakeCamera(),
    connectivity: createFakeConnectivity(),
    DatePicker: ({ label, onChange }) => (
      <TextInput aria-label={`${label} picker`} onChangeText={onChange} />
    ),
    deviceCalendar: createMemoryCalendar(),
    exportFiles: createFakeExportFiles(),
    googleSignIn: { requestIdToken: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    images: createFakeImages(),
    importFiles: { pickFile: jest.fn(async () => null) },
    incomingShares: createFakeIncomingShares(),
    locale: { getSettings: () => ({ timeZone: "UTC", uses24HourClock: true, firstWeekday: 1 }) },
    mediaFiles: createFakeMediaFiles(),
    notifier: createRecordingNotifier(),
    secretStore: createFakeSecretStore(),
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    SheetTextInput: TextInput,
    sqlite: createNodeSqlite(),
    systemAppearance: { applyAppearance: jest.fn() },
  };
}
