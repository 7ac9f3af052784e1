export { ImpulseScreen as default } from "../components/habits";
