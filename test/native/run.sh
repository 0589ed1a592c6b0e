#!/usr/bin/env bash
# Compiles and tests the native logic that imports no platform SDK, and syntax-checks the other Swift sources.
# Usage: run.sh [swift] [kotlin]. Without arguments it runs both; swiftc and kotlinc come from PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# Usage: run_swift_suite <suite name> <directory of the sources under test>
run_swift_suite() {
  swiftc -o "$output_directory/$1" "$2"/*.swift test/native/swift/Assertions.swift "test/native/swift/$1"/*.swift
  "$output_directory/$1"
}

run_swift_tests() {
  find modules targets -name '*.swift' -not -path '*/Generated/*' -print0 | xargs -0 -n 1 swiftc -frontend -parse
  run_swift_suite screen-time modules/screen-time/ios/Shared/Logic
  run_swift_suite watch targets/watch/Logic
}

run_kotlin_tests() {
  npx tsx test/native/print-kotlin-vectors.ts > "$output_directory/ShieldVectors.kt"
  kotlinc -Werror -include-runtime -d "$output_directory/tests.jar" \
    modules/screen-time/android/src/main/java/app/daykeel/screentime/logic test/native/kotlin "$output_directory/ShieldVectors.kt"
  java -jar "$output_directory/tests.jar"
}

[[ $# -gt 0 ]] || set -- swift kotlin
for language in "$@"; do
  "run_${language}_tests"
done
