import { useEffect, useState } from "react";
import { recordsOf } from "../../utils/records/book.js";
import { useBook, useServer } from "../store";
import { useBankRequest } from "./useBankRequest";

export function useSampleBank() {
  const { http } = useServer();
  const { send, busy, error } = useBankRequest();
  const [offered, setOffered] = useState(false);

  useEffect(() => {
    // Without a connection it could not be linked, so it is not offered.
    http.get("/sample-bank").then(
      ({ data }) => setOffered(data.offered),
      () => setOffered(false),
    );
  }, [http]);

  const accounts = recordsOf(useBook(), "linked-accounts");
  // Invented rows would count in the budget of a member who has brought their own.
  const hasOwnHistory = accounts.some(
    ({ sample, status, covered }) => !sample && status !== "removed" && covered.length > 0,
  );
  return {
    offered: offered && !hasOwnHistory,
    linked: accounts.some((account) => account.sample),
    busy,
    error,
    link: () => send("post", "/sample-bank"),
    unlink: () => send("delete", "/sample-bank"),
  };
}
