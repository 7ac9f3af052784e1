export { TimesScreen as default } from "../../components/insights";
