const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()";
const EXCLUDE = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      var folder = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
      try? folder?.setResourceValues(values)
    }

`;

/** Keeps the journal and its voice notes out of iCloud and computer backups, as `allowBackup` does on Android. */
module.exports = function withNoIosBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR))
      throw new Error("withNoIosBackup doesn't know this AppDelegate.");
    if (!contents.includes(EXCLUDE))
      mod.modResults.contents = contents.replace(ANCHOR, EXCLUDE + ANCHOR);
    return mod;
  });
};
