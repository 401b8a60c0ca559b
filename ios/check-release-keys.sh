#!/bin/sh
# Xcode build phase: fails a Release build in which a setting of Keys.example.xcconfig is empty.

[ "$CONFIGURATION" = Release ] || exit 0

exit_status=0
for key_name in $(grep -o '^SWATHMAP_[A-Z_]*' "$(dirname "$0")/Keys.example.xcconfig"); do
  if [ -z "$(printenv "$key_name")" ]; then
    echo "error: A release build requires $key_name. Set it in ios/Keys.xcconfig or the environment." >&2
    exit_status=1
  fi
done
exit $exit_status
