/** How a typed name is stored: composed, trimmed, with single spaces. */
export const tidyName = (name: string): string => name.normalize("NFC").trim().replace(/\s+/g, " ");

/** Names that agree in this form are one merchant. */
export const normalizeName = (name: string): string => tidyName(name).toLowerCase();

// Letters whose mark is part of the letter, so that Unicode does not decompose them.
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
    ß: "ss",
    ø: "o",
    ł: "l",
    đ: "d",
    æ: "ae",
    œ: "oe",
    ı: "i",
    "’": "'",
};

/** For matching what people type: no case, no accents. */
export const foldText = (text: string): string =>
    normalizeName(text)
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/[ßøłđæœı’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
