// Append only. A member's table leads with `user_id` and calls `scopeRows`; deletion and backups
// then find it by themselves.
import * as members from "./001-members.js";
import * as records from "./002-records.js";
import * as sessionChange from "./003-session-change.js";
import * as storedBytes from "./004-stored-bytes.js";

export const MIGRATIONS = {
  "001-members": members,
  "002-records": records,
  "003-session-change": sessionChange,
  "004-stored-bytes": storedBytes,
};
