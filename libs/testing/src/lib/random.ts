export interface Random {
    /** From `least` to `most`, both included. */
    int(least: number, most: number): number;
    chance(probability: number): boolean;
    pick<Item>(items: readonly Item[]): Item;
    shuffled<Item>(items: readonly Item[]): Item[];
    id(): string;
}

/** The same seed always gives the same series. */
export const seededRandom = (seed: number): Random => {
    let state = Math.imul(seed + 1, 0x2c1b3c6d);
    const next = (): number => {
        state = (state + 0x9e3779b9) | 0;
        let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
        mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
        return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
    };
    const int = (least: number, most: number): number => least + Math.floor(next() * (most - least + 1));
    const hex = (digits: number): string =>
        int(0, 16 ** digits - 1)
            .toString(16)
            .padStart(digits, "0");
    return {
        int,
        chance: (probability) => next() < probability,
        pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)] as Item,
        shuffled: (items) =>
            items
                .map((item) => ({ item, rank: next() }))
                .sort((first, second) => first.rank - second.rank)
                .map(({ item }) => item),
        id: () => [hex(8), hex(4), `4${hex(3)}`, `8${hex(3)}`, hex(8) + hex(4)].join("-"),
    };
};
