// A closed page runs nothing.

export const defineBackgroundTask = (_work: () => Promise<boolean>): void => {};

export const scheduleBackgroundTask = async (_on: boolean): Promise<void> => {};
