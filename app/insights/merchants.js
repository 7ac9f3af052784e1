export { MerchantsScreen as default } from "../../components/insights";
