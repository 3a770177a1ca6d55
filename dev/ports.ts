function portFrom(name: string, usual: number): number {
  const port = Number(process.env[name] || usual);
  if (Number.isInteger(port) && port > 0 && port <= 65_535) return port;
  console.error(`${name} must be a port number, such as ${usual}.`);
  process.exit(1);
}

export const API_PORT = portFrom('API_PORT', 4000);
export const CONSOLE_PORT = portFrom('CONSOLE_PORT', 4001);
export const EXPO_PORT = portFrom('EXPO_PORT', 8081);
