#!/bin/bash
# An Xcode build phase. Xcode and .xcode.env set the variables.
set -euo pipefail

settings_script="$SRCROOT/../scripts/phone-settings.js"

if [[ "$CONFIGURATION" != *Debug* ]]; then
  "$NODE_BINARY" "$settings_script" check-release ios
fi

# The output file is a resource of the app, which AppDelegate reads at launch.
mkdir -p "$(dirname "$SCRIPT_OUTPUT_FILE_0")"
"$NODE_BINARY" "$settings_script" print VANROUND_IOS_MAPS_KEY > "$SCRIPT_OUTPUT_FILE_0"
