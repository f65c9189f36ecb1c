export const chainTag = (chainId: string) => `chain:${chainId}`;

export const actualsTag = (fieldId: string) => `actuals:${fieldId}`;
