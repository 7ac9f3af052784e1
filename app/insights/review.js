export { ReviewScreen as default } from "../../components/insights";
