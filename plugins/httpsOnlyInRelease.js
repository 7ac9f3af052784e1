// A debug build needs plain HTTP on the local network, to reach Metro and `npm run dev:phone`. Every
// iOS configuration shares one Info.plist, so a build step takes that exemption out of the others.
const { withXcodeProject } = require("expo/config-plugins");

const STEP = "Allow only HTTPS in a release";
const KEY = "NSAppTransportSecurity.NSAllowsLocalNetworking";
const OPTIONS = {
  shellPath: "/bin/sh",
  shellScript: `[ "$CONFIGURATION" = Debug ] || plutil -replace ${KEY} -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"`,
  // As an input, the file is made before the step runs.
  inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
  alwaysOutOfDate: true,
};

module.exports = function withHttpsOnlyInRelease(config) {
  return withXcodeProject(config, (ios) => {
    const { uuid, firstTarget } = ios.modResults.getFirstTarget();
    if (!firstTarget.buildPhases.some(({ comment }) => comment === STEP)) {
      ios.modResults.addBuildPhase([], "PBXShellScriptBuildPhase", STEP, uuid, OPTIONS);
    }
    return ios;
  });
};
