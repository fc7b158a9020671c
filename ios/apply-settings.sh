#!/bin/sh
# A build phase: stops a build whose settings disagree, and bundles the Firebase project file.
set -eu

fail() {
  echo "error: $1" >&2
  exit 1
}

backend=$(plutil -extract backendUrl raw -o - "$SRCROOT/../app.json")
host=${backend#*://}
host=${host%%[:/]*}

if [ "$host" != "${BACKEND_HOST:-}" ]; then
  fail "backendUrl in app.json has changed. Run pod install."
fi
if [ "$CONFIGURATION" = Release ] && [ "${backend%%:*}" != https ]; then
  fail "A release needs an https backendUrl in app.json, not $backend."
fi

firebase="$SRCROOT/Stezhka/GoogleService-Info.plist"
bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$firebase" ] && [ "$LINKS_FIREBASE" = YES ]; then
  cp "$firebase" "$bundled"
elif [ -f "$firebase" ] || [ "$LINKS_FIREBASE" = YES ]; then
  fail "GoogleService-Info.plist has been added or removed. Run pod install."
else
  rm -f "$bundled"
fi
