export const API_PORT = process.env.PORT || '3000';
export const EXPO_PORT = process.env.EXPO_PORT || '8081';
