import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";

import { Banner } from "../ui";

const APPEARANCES = {
  pending: { icon: Hourglass },
  success: { icon: CircleCheck, tone: "growth" },
  error: { icon: CircleAlert, tone: "danger" },
};

/** `result` comes from `useKeyTest`. */
export function KeyTestBanner({ result }) {
  return result && <Banner {...APPEARANCES[result.status]} message={result.message} />;
}
