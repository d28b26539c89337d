// Generates the native projects and the production Hermes bundles, and checks both.
import { checkBundles } from "./checkBundles";
import { checkNativeConfig } from "./checkNativeConfig";

async function checkBuild() {
  await checkNativeConfig();
  console.log("The native configuration passed.");
  checkBundles();
  console.log("The bundles passed.");
}

checkBuild();
