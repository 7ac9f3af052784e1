/** Goes around the app, and around the inside of each modal, for swipes and drags to be seen. */
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
