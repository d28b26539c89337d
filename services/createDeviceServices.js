import { BottomSheetTextInput } from "@gorhom/bottom-sheet";

import { createConnectivity } from "./connectivity";
import { DatePicker } from "./DatePicker";
import { googleSignIn } from "./googleSignIn";
import { haptics } from "./haptics";
import { images } from "./images";
import { locale } from "./locale";
import { secretStore } from "./secretStore";
import { sqlite } from "./sqlite";

/** Builds the app's interface to the phone. `dev/` and `test/` build objects of the same shape. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    connectivity: createConnectivity(apiUrl),
    DatePicker,
    googleSignIn,
    haptics,
    images,
    locale,
    secretStore,
    SheetTextInput: BottomSheetTextInput,
    sqlite,
  };
}
