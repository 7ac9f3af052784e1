export { TrendsScreen as default } from "../../components/insights";
