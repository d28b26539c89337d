import { act, screen } from "expo-router/testing-library";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { advanceTime, createTestApp } from "../../test/renderApp";

async function dragCapture(lastEvent) {
  const { database, renderAt } = await createTestApp();
  await database.saveRecord("captures", { kind: "text", text: "Buy seeds" });
  await renderAt("/inbox");
  await screen.findByText("Buy seeds");
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;

  await act(async () =>
    fireGestureHandler(gesture, [{ state: State.BEGAN }, { state: State.ACTIVE }, lastEvent]),
  );
  await advanceTime(100);
}

test.each([
  ["a swipe to the right", { translationX: 60, velocityX: 0 }],
  ["a swipe to the left", { translationX: -60, velocityX: 0 }],
  ["a short flick", { translationX: 20, velocityX: 900 }],
])("%s opens the Sort Wizard", async (_name, movement) => {
  await dragCapture({ ...movement, state: State.END });

  expect(screen.getByText("Turn this into…")).toBeOnTheScreen();
});

test.each([
  ["a short drag", { translationX: 20, velocityX: 0, state: State.END }],
  ["a cancelled swipe", { translationX: 60, velocityX: 0, state: State.CANCELLED }],
])("%s does not open the Sort Wizard", async (_name, lastEvent) => {
  await dragCapture(lastEvent);

  expect(screen.queryByText("Turn this into…")).not.toBeOnTheScreen();
});
