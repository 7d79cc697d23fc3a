#!/bin/sh
# The last Xcode build phase. It adds what differs between builds to the app bundle.
set -eu

service_file="$SRCROOT/Laylak/GoogleService-Info.plist"
if [ -f "$service_file" ]; then
  cp "$service_file" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the Firebase emulators use plain HTTP. A release allows none.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

if [ ! -f "$service_file" ]; then
  echo "warning: $service_file is missing, so this build receives no pushes."
fi
if [ -z "${FIREBASE_LINK_DOMAIN:-}" ]; then
  echo "warning: FIREBASE_LINK_DOMAIN is not set, so invitation links do not open this build."
fi
