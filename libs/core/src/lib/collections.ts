export const getOrAdd = <Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value => {
    let value = map.get(key);
    if (value === undefined) {
        value = create();
        map.set(key, value);
    }
    return value;
};

export const sumOf = <Item>(items: Iterable<Item>, valueOf: (item: Item) => number): number => {
    let sum = 0;
    for (const item of items) {
        sum += valueOf(item);
    }
    return sum;
};

/** By code unit, so that every phone agrees whatever its locale. */
export const compareText = (first: string, second: string): number => (first < second ? -1 : first > second ? 1 : 0);
