export { WhenScreen as default } from "../../components/insights";
