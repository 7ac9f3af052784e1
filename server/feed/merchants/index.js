import { CATEGORY } from "../../../constants/categories.js";
import { LIMITS } from "../../../constants/limits.js";

/** Turns a bank's text into a merchant's name, a built-in category and a hint at the row's type. */
export function describeMerchant({ descriptor, memo, fileCategory }) {
  const words = (descriptor || memo || "").split(/\s+/).filter((word) => !/\d{3}/.test(word));
  return {
    merchant: words.join(" ").slice(0, LIMITS.nameLength).trim() || "Unknown",
    categoryId: Object.hasOwn(CATEGORY, fileCategory) ? CATEGORY[fileCategory] : CATEGORY.Other,
    hint: null,
  };
}
