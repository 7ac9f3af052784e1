import { existsSync } from "node:fs";
import path from "node:path";
import compress from "@fastify/compress";
import fastifyStatic from "@fastify/static";
import { Refusal } from "../errors.js";

// Expo puts a hash of the content in these files' names.
const NEVER_CHANGES = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function isPage({ method, url }) {
  const [route] = url.split("?");
  return ["GET", "HEAD"].includes(method) && !/^\/api(\/|$)/.test(route) && !path.extname(route);
}

/** Serves the app's files, and its one page at every address that the app's own router handles. */
export async function serveWebBuild(app, { root }) {
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders(response, file) {
      const lasting = NEVER_CHANGES.test(file);
      response.setHeader(
        "cache-control",
        lasting ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!isPage(request)) throw new Refusal(404, "There is nothing at this address.");
    if (!existsSync(path.join(root, "index.html"))) {
      throw new Refusal(404, "The web app has not been built. Run npm start.");
    }
    return reply.sendFile("index.html");
  });
}
