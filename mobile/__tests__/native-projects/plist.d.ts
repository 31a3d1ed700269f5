declare module 'plist' {
  export function parse(xml: string): Record<string, unknown>;
}
