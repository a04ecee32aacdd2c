export const plansMessages = {};
