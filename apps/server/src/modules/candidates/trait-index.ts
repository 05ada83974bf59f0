/** An open job or a visible seeker. `facts` is JSON: what it is scored by, besides its traits. */
export interface IndexRow {
  id: string;
  createdAt: string;
  traits: string[];
  facts: string;
}

export interface Entry<Facts> {
  id: string;
  /** In milliseconds. */
  createdAt: number;
  facts: Facts;
}

/** Says which rows have a trait. A row is known by its slot, and takes a new one when it changes. */
export class TraitIndex<Facts> {
  /** By slot; null where a row has gone. */
  readonly entries: (Entry<Facts> | null)[] = [];
  readonly #slots = new Map<string, number>();
  readonly #holders = new Map<string, number[]>();
  /** Most rows have the same facts as many others, and share one copy. */
  readonly #facts = new Map<string, Facts>();

  put({ id, createdAt, traits, facts }: IndexRow): void {
    this.remove(id);
    if (!this.#facts.has(facts)) this.#facts.set(facts, JSON.parse(facts) as Facts);
    const slot = this.entries.length;
    this.entries.push({ id, createdAt: Date.parse(createdAt), facts: this.#facts.get(facts) as Facts });
    this.#slots.set(id, slot);
    for (const trait of traits) {
      const holders = this.#holders.get(trait);
      if (holders) holders.push(slot);
      else this.#holders.set(trait, [slot]);
    }
  }

  remove(id: string): void {
    const slot = this.#slots.get(id);
    if (slot !== undefined) this.entries[slot] = null;
    this.#slots.delete(id);
  }

  /** For each slot, how many of these traits its row has. */
  count(traits: Iterable<string>): Uint8Array {
    const counts = new Uint8Array(this.entries.length);
    for (const trait of traits)
      for (const slot of this.#holders.get(trait) ?? []) counts[slot] = (counts[slot] ?? 0) + 1;
    return counts;
  }

  /** For each slot, 1 if its row has every trait of one of these sets. */
  hasAnySet(sets: string[][]): Uint8Array {
    const marks = this.count(sets.filter(({ length }) => length === 1).flat());
    for (const traits of sets.filter(({ length }) => length > 1)) {
      const counts = this.count(traits);
      for (const slot of this.#holders.get(traits[0] ?? '') ?? [])
        if (counts[slot] === traits.length) marks[slot] = 1;
    }
    return marks;
  }

  /** Adds counts that were made elsewhere, and so come by id. */
  addTo(counts: Uint8Array, more: [id: string, count: number][]): void {
    for (const [id, count] of more) {
      const slot = this.#slots.get(id);
      if (slot !== undefined) counts[slot] = (counts[slot] ?? 0) + count;
    }
  }
}
