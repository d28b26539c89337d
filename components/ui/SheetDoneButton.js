import { use } from "react";

import { Button } from "./Button";
import { SheetPartsContext } from "./SheetParts";

/** The footer button of a sheet that autosaves: it dismisses the sheet as the close button does. */
export function SheetDoneButton() {
  return <Button label="Done" onPress={use(SheetPartsContext).dismissSheet} />;
}
