import { act, render } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { RootProviders } from "../../components/shell";
import { Icon } from "../../components/ui";
import { ServicesContext } from "../../context/services";
import { createFakeServices } from "../../test/fakes/createFakeServices";

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));
}

test("a mounted icon follows a change of the system's text size", () => {
  const LucideIcon = jest.fn(() => null);
  setFontScale(1);
  render(
    <ServicesContext value={createFakeServices()}>
      <RootProviders>
        <Icon icon={LucideIcon} size={20} />
      </RootProviders>
    </ServicesContext>,
  );

  setFontScale(1.2);

  expect(LucideIcon.mock.lastCall[0].size).toBe(24);
});
