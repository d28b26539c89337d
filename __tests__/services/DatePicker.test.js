import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "../../services/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

let dialog, onChange, onClose;

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  onChange = jest.fn();
  onClose = jest.fn();
  render(<DatePicker mode="time" onChange={onChange} onClose={onClose} value="08:30" />);
  [dialog] = DateTimePickerAndroid.open.mock.lastCall;
});

test("Android's dialog reports a wall-clock time", () => {
  dialog.onValueChange({}, new Date("2000-01-01T21:45:00.000Z"));

  expect(onChange).toHaveBeenCalledWith("21:45");
});

test("the picker closes if Android's dialog fails to open", () => {
  dialog.onError(new Error("No activity is attached"));

  expect(onClose).toHaveBeenCalledTimes(1);
});
