export { CategoryLists } from "./CategoryLists";
export { CategorySheet } from "./CategorySheet";
