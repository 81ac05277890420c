#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the classes that have no Android import.
# Needs ktlint, kotlinc and java on PATH. JUNIT_CLASSPATH overrides the location of JUnit 4.
set -euo pipefail
cd "$(dirname "$0")/.."

junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
source_directory=modules/sms-alarm/android/src
core_package=app.rousebell.smsalarm.core
core_path=java/${core_package//.//}
test_jar=build/kotlin/tests.jar

ktlint "$source_directory/**/*.kt"

# React Native builds with Kotlin 2.1, so newer language features must not compile here.
kotlinc "$source_directory/main/$core_path" "$source_directory/test/$core_path" \
  -language-version 2.1 -api-version 2.1 -classpath "$junit_classpath" -include-runtime -d "$test_jar"

test_classes=()
for test_file in "$source_directory/test/$core_path"/*Test.kt; do
  test_classes+=("$core_package.$(basename "$test_file" .kt)")
done
java -classpath "$test_jar:$junit_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
