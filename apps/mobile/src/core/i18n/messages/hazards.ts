export const hazardsMessages = {};
