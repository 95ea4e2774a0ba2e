export const exportScreen = {};
