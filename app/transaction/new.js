export { EntryScreen as default } from "../../components/transactions";
