export { SubscriptionsScreen as default } from "../../components/insights";
