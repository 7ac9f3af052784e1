// Imported one by one: the package's root would add 160 KB to the web bundle.
import { createConfig, createStyle } from "@gluestack-style/react";
import { MOTION, RADIUS, SIZE } from "../../src/design";

export { StyledProvider } from "@gluestack-style/react";
export { Button } from "@gluestack-ui/themed/build/components/Button";
export { Card } from "@gluestack-ui/themed/build/components/Card";
export { Input, InputField } from "@gluestack-ui/themed/build/components/Input";
export { Spinner } from "@gluestack-ui/themed/build/components/Spinner";

/** Shapes and states. Colours come from the theme, so that a change of scheme has one source. */
export const GLUESTACK_CONFIG = createConfig({
  aliases: {},
  tokens: {},
  components: {
    Button: createStyle({ ":active": { opacity: MOTION.pressedOpacity } }),
    Card: createStyle({ borderRadius: RADIUS.card }),
    Input: createStyle({ flexDirection: "row", alignItems: "center", minHeight: SIZE.control }),
  },
});
