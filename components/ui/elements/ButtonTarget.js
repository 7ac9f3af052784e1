export { Button as ButtonTarget } from "../gluestack";
