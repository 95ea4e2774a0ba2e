export const structures = {};
