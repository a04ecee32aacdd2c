export const diagramMessages = {};
