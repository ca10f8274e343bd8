/**
 * Applies to the Firestore emulators that this process starts afterwards. In a run of a few minutes,
 * the JVM's optimizing compiler takes a third of its CPU time and does not earn that back.
 */
export function setShortRunJvmOptions() {
  const inheritedOptions = process.env.JAVA_TOOL_OPTIONS ?? '';
  process.env.JAVA_TOOL_OPTIONS = `-XX:TieredStopAtLevel=1 -XX:+UseSerialGC ${inheritedOptions}`;
}
