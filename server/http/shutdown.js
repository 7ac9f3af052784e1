import { setTimeout as sleep } from "node:timers/promises";

const GRACE_MS = 20_000;

/** On a signal, takes no more requests, answers those under way, then calls `cleanUp` and exits. */
export function stopOnSignal(app, cleanUp) {
  let underWay = 0;
  let stopping;
  app.server.on("request", (request, response) => {
    underWay++;
    response.once("close", () => underWay--);
  });

  async function stop() {
    const closed = app.close();
    const deadline = Date.now() + GRACE_MS;
    while (underWay > 0 && Date.now() < deadline) await sleep(20);
    // Browsers keep spare connections open, and closing would wait for those too.
    app.server.closeAllConnections();
    await closed;
    await cleanUp();
    process.exit(0);
  }

  // Under npm, one Ctrl-C arrives twice.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop()));
}
