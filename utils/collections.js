export function sumOf(items, valueOf = (item) => item) {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function addTo(totals, key, amount) {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

export function meanOf(numbers) {
  return numbers.length > 0 ? sumOf(numbers) / numbers.length : 0;
}

export function varianceOf(numbers) {
  const mean = meanOf(numbers);
  return sumOf(numbers, (number) => (number - mean) ** 2) / Math.max(1, numbers.length - 1);
}

export function medianOf(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** Orders strings by code unit, so that every device and the server agree. */
export function ascending(a, b) {
  return a < b ? -1 : Number(a > b);
}
