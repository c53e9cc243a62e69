# A build phase: checks the settings, and writes what depends on them into the built Info.plist.
set -e
. "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  . "$SRCROOT/.xcode.env.local"
fi

set_in_plist() {
  /usr/libexec/PlistBuddy -c "Set $1 $2" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

build=release
if [ "$CONFIGURATION" = Debug ]; then
  build=debug
  # Metro and the demo server speak plain HTTP.
  set_in_plist :NSAppTransportSecurity:NSAllowsLocalNetworking true
fi

google_scheme=$("$NODE_BINARY" "$SRCROOT/../../scripts/phoneSettings.js" ios $build)
if [ -n "$google_scheme" ]; then
  set_in_plist :CFBundleURLTypes:1:CFBundleURLSchemes:0 "$google_scheme"
fi
