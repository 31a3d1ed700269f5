/** React Native's FormData accepts a file reference, which TypeScript's `dom` library omits. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
