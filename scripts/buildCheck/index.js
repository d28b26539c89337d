// Exports the production Hermes bundles, and checks them and the generated native configuration.
import { checkBundles } from "./checkBundles";
import { checkNativeConfig } from "./checkNativeConfig";

checkNativeConfig();
checkBundles();
console.log("The bundles and the native configuration passed.");
