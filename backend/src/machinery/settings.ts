export const machinerySettings = {};
