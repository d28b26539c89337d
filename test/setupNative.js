import "react-native-gesture-handler/jestSetup";

import { notifyManager } from "@tanstack/react-query";
import { act } from "expo-router/testing-library";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// Jest has no layout, so the components that wait for one are replaced. Playwright runs the real ones.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("react-native-reorderable-list", () => ({
  __esModule: true,
  default: require("react-native").FlatList,
  useReorderableDrag: jest.fn(),
}));
jest.mock("../components/ui/SheetPositionGuard", () => ({ SheetPositionGuard: () => null }));
jest.mock("@gorhom/bottom-sheet", () => {
  const { ScrollView, TextInput, View } = require("react-native");
  function BottomSheet({ handleComponent: Handle, footerComponent: Footer, children }) {
    return (
      <View>
        <Handle />
        {children}
        {Footer && <Footer />}
      </View>
    );
  }
  return {
    __esModule: true,
    default: BottomSheet,
    BottomSheetFooter: View,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
  };
});

// expo-router/testing-library registers an incomplete Reanimated mock when it is imported.
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();

notifyManager.setNotifyFunction((notify) => act(notify));
