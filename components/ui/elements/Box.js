/** A View that is only laid out: it cannot be measured. To hold something placed absolutely, it needs `position: "relative"`. */
export { View as Box } from "react-native";
