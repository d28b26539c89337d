export { MediaImage } from "./MediaImage";
