// An immutable map by id, in buckets, so that changing one record copies a few dozen and not all.
const BUCKETS = 256;

type Bucket<Row> = Readonly<Record<string, Row | undefined>>;
export type Table<Row> = readonly Bucket<Row>[];

// With no prototype, an id such as "constructor" is only an id.
const copyOf = <Row>(bucket?: Bucket<Row>): Record<string, Row | undefined> =>
  Object.assign(Object.create(null), bucket);

export const EMPTY_TABLE: Table<never> = new Array(BUCKETS).fill(copyOf());

/** Ids end in random characters. */
function bucketOf(id: string): number {
  const last = id.length - 1;
  return (
    (id.charCodeAt(last) * 961 +
      id.charCodeAt(last - 1) * 31 +
      id.charCodeAt(last - 2)) %
      BUCKETS || 0
  );
}

export const rowOf = <Row>(table: Table<Row>, id: string): Row | undefined =>
  table[bucketOf(id)][id];

export const rowsOf = <Row>(table: Table<Row>): Row[] =>
  table.flatMap(bucket => Object.values(bucket) as Row[]);

export function withRows<Row extends { id: string }>(
  table: Table<Row>,
  rows: readonly Row[] = [],
  removedIds: readonly string[] = [],
): Table<Row> {
  if (rows.length + removedIds.length === 0) return table;
  const next = [...table];
  const writable = (id: string): Record<string, Row | undefined> => {
    const index = bucketOf(id);
    if (next[index] === table[index]) next[index] = copyOf(table[index]);
    return next[index];
  };
  rows.forEach(row => (writable(row.id)[row.id] = row));
  removedIds.forEach(id => delete writable(id)[id]);
  return next;
}
