#!/usr/bin/env node
// The installed package's command: it starts the server, or runs the operator's command that is named.
const [first] = process.argv.slice(2);
await import([undefined, "--local-network"].includes(first) ? "./main.js" : "./operate.js");
