export { ChangesScreen as default } from "../../components/insights";
