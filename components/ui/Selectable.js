import { useServices } from "../../context/services";
import { Touchable } from "./Touchable";

/** A `Touchable` for a tab, a choice or a switch, which plays the selection haptic. */
export function Selectable({ onPress, ...touchableProps }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    return onPress();
  }

  return <Touchable {...touchableProps} onPress={handlePress} />;
}
