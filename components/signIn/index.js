export { CodeForm } from "./CodeForm";
export { EmailForm } from "./EmailForm";
export { ReturnNotice } from "./ReturnNotice";
export { Welcome } from "./Welcome";
