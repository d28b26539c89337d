export { GoogleMark } from "./GoogleMark";
export { SignInHero } from "./SignInHero";
