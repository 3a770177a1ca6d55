export const API_PORT = 4000;
export const CONSOLE_PORT = 4001;
export const EXPO_PORT = 8081;
