/** The server that this build talks to. Only https will do, since every call carries the session. */
export function configuredApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!url.startsWith('https://')) {
    throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's https address.");
  }
  return url.replace(/\/+$/, '');
}
