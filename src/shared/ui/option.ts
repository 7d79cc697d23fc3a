export type Option<Value> = {value: Value; label: string};

export const buildOptions = <Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] => values.map(value => ({value, label: getLabel(value)}));
