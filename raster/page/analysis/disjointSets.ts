/** Returns the representative of the set of `index`, where `parents[root] === root`. */
export function findRoot(parents: number[], index: number): number {
  let root = index;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
}

/** Merges two sets. The smallest index of a set is always its representative. */
export function mergeSets(parents: number[], firstIndex: number, secondIndex: number): void {
  const firstRoot = findRoot(parents, firstIndex);
  const secondRoot = findRoot(parents, secondIndex);
  if (firstRoot < secondRoot) parents[secondRoot] = firstRoot;
  else parents[firstRoot] = secondRoot;
}
