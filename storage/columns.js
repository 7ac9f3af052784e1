// Most fields are the same in all of a month's records. Storing the first record, and a column for
// each field that varies, leaves a third of the text to compress and parse.

function isSame(a, b) {
  return a === b || (a?.length === 0 && Array.isArray(a) && b?.length === 0 && Array.isArray(b));
}

export function toColumns(records) {
  const [first] = records;
  const varying = new Set();
  for (const record of records) {
    for (const field in record) if (!isSame(record[field], first[field])) varying.add(field);
  }
  const columns = [...varying].map((field) => [field, records.map((record) => record[field])]);
  return { count: records.length, first, columns };
}

export function fromColumns({ count, first, columns }) {
  const records = Array.from({ length: count }, () => ({ ...first }));
  for (const [field, values] of columns) {
    for (let index = 0; index < count; index++) records[index][field] = values[index];
  }
  return records;
}
