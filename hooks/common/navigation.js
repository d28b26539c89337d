import { router } from "expo-router";
import { Linking } from "react-native";

import { showToast } from "../../context/toast";
import { isOpenableUrl } from "../../domain/urls";

/** A screen that a deep link opened may have no history, so it returns to the tabs. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

function showLinkError() {
  showToast({ message: "That link can't be opened." });
}

export function openExternalUrl(url) {
  if (isOpenableUrl(url)) Linking.openURL(url).catch(showLinkError);
  else showLinkError();
}
