export const sum = (values: readonly number[]): number => values.reduce((all, one) => all + one, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;
