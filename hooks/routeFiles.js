/** Every screen's module, by its path. Metro fills this in as it bundles. */
export const routeFiles = require.context("../app", true, /\.js$/);
