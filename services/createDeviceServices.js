import { BottomSheetTextInput } from "@gorhom/bottom-sheet";

import { createAiProvider } from "../api/aiProvider";
import { audio } from "./audio";
import { backgroundTask } from "./backgroundTask";
import { camera } from "./camera";
import { createConnectivity } from "./connectivity";
import { DatePicker } from "./DatePicker";
import { deviceCalendar } from "./deviceCalendar";
import { exportFiles } from "./exportFiles";
import { googleSignIn } from "./googleSignIn";
import { haptics } from "./haptics";
import { images } from "./images";
import { importFiles } from "./importFiles";
import { incomingShares } from "./incomingShares";
import { locale } from "./locale";
import { mediaFiles } from "./mediaFiles";
import { createNotifier } from "./notifier";
import { secretStore } from "./secretStore";
import { sharing } from "./sharing";
import { sqlite } from "./sqlite";
import { systemAppearance } from "./systemAppearance";

/** Builds the app's interface to the phone. `dev/` and `test/` build objects of the same shape. */
export function createDeviceServices(apiUrl) {
  return {
    aiProvider: createAiProvider(),
    apiUrl,
    audio,
    backgroundTask,
    camera,
    connectivity: createConnectivity(apiUrl),
    DatePicker,
    deviceCalendar,
    exportFiles,
    googleSignIn,
    haptics,
    images,
    importFiles,
    incomingShares,
    locale,
    notifier: createNotifier(),
    mediaFiles,
    secretStore,
    sharing,
    SheetTextInput: BottomSheetTextInput,
    sqlite,
    systemAppearance,
  };
}
