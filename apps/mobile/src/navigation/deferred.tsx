import * as allScreens from "../screens";

// A phone has every screen in its one bundle. See the web twin.

type Screens = typeof allScreens;

const screens: Screens = allScreens;

export const loadScreens = async (): Promise<Screens> => screens;

export const deferred = <Name extends keyof Screens>(name: Name): Screens[Name] => screens[name];
