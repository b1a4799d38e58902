/** Caches by the identity of an immutable argument, for as long as that argument lives. */
export const memoByRef = <Key extends object, Value>(compute: (key: Key) => Value): ((key: Key) => Value) => {
    const cache = new WeakMap<Key, Value>();
    return (key) => {
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(key);
            cache.set(key, value);
        }
        return value;
    };
};

/** The same for two arguments. Only the latest second argument is remembered for each first. */
export const memoByRefs = <Key extends object, Other, Value>(
    compute: (key: Key, other: Other) => Value
): ((key: Key, other: Other) => Value) => {
    const cache = new WeakMap<Key, { other: Other; value: Value }>();
    return (key, other) => {
        let hit = cache.get(key);
        if (hit === undefined || hit.other !== other) {
            hit = { other, value: compute(key, other) };
            cache.set(key, hit);
        }
        return hit.value;
    };
};
