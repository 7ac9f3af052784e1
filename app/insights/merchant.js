export { MerchantScreen as default } from "../../components/insights";
