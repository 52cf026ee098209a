#!/bin/sh
# Xcode build phase: fails unless `npm run build:assets` has written every required asset.
set -eu

project_directory="$(dirname "$0")/.."

while read -r asset_path; do
  if [ ! -e "$project_directory/build/assets/bundled/$asset_path" ]; then
    echo "error: build/assets/bundled lacks $asset_path. Run 'npm run build:assets'." >&2
    exit 1
  fi
done < "$project_directory/scripts/native/required-assets.txt"
