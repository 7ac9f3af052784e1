export { Box as GestureRoot } from "./Box";
