// In a browser, gluestack's button is drawn again for each of hover, press, release and focus.
export { Target as ButtonTarget } from "./Target";
