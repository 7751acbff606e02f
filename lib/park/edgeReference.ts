/** Packs an edge index and a direction into one integer: a reversed edge is negative. */
export function createEdgeReference(edgeIndex: number, isReversed: boolean): number {
  return isReversed ? -1 - edgeIndex : edgeIndex;
}

export function isReversedReference(reference: number): boolean {
  return reference < 0;
}

export function getEdgeIndex(reference: number): number {
  return isReversedReference(reference) ? -1 - reference : reference;
}
