#!/usr/bin/env bash
# Tests the Foundation-only core, then parses and lints every Swift file.
# Uses the swift on PATH, or else the chroot that .ci/run creates (which needs root).
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v swift >/dev/null; then
  swift_root="${SWIFT_CHROOT:-/opt/unlatch-swift}"
  if [[ ! -x "$swift_root/usr/bin/swiftc" ]]; then
    echo "swift is not on PATH, and $swift_root has no Swift chroot. See docs/ios.md." >&2
    exit 1
  fi
  # The mounts exist only in the new namespace.
  exec unshare --mount bash -euc '
    mount -t proc proc "$1/proc"
    mount --rbind /dev "$1/dev"
    mount --bind "$PWD" "$1/mnt"
    exec chroot "$1" env -i HOME=/root PATH=/usr/bin:/bin bash /mnt/scripts/testSwift.sh
  ' bash "$swift_root"
fi

build_directory="$(mktemp -d)"
trap 'rm -rf "$build_directory"' EXIT
swift test --package-path modules/system-services --scratch-path "$build_directory"

source_files=()
while IFS= read -r source_file; do
  source_files+=("$source_file")
done < <(find modules targets -name '*.swift' -not -path '*/.build/*')

# Parsing checks syntax only. The files that import Apple frameworks are not type-checked.
swiftc -parse "${source_files[@]}"
swift format lint --strict "${source_files[@]}"
echo "Parsed and linted ${#source_files[@]} Swift files."
