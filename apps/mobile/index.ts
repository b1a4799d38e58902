import { registerRootComponent } from "expo";
import { config } from "zod";
import { App } from "./src/App";
import { registerBackgroundWork } from "./src/background";

// Zod would otherwise try to compile code at run time, which the web build's security policy forbids.
config({ jitless: true });

// Outside React, because the system also starts the app with no screen: to sync, or to draw the widget.
registerBackgroundWork();
registerRootComponent(App);
