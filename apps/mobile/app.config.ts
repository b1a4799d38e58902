import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";

const APP_ID = process.env.COUPLE_EXPENSES_APP_ID ?? "org.coupleexpenses.app";
const ACCENT = "#0b5a75";

const config: ExpoConfig = {
    name: "Couple Expenses",
    slug: "couple-expenses",
    scheme: "couple-expenses",
    version,
    icon: "./assets/icon.png",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    updates: { enabled: false },
    extra: { serverAddress: process.env.COUPLE_EXPENSES_SERVER ?? "" },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: ACCENT },
        // The system's backup would copy the ledger to the cloud.
        allowBackup: false,
        blockedPermissions: [
            "android.permission.ACCESS_WIFI_STATE",
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.VIBRATE",
            "android.permission.WRITE_EXTERNAL_STORAGE",
            "com.google.android.c2dm.permission.RECEIVE",
        ],
    },
    ios: {
        bundleIdentifier: APP_ID,
        infoPlist: {
            RCTAsyncStorageExcludeFromBackup: true,
            NSLocalNetworkUsageDescription: "To sync with your own server, if it is on your home network.",
        },
    },
    web: { output: "single", favicon: "./assets/icon.png" },
    plugins: [
        "./plugins/withLedgerSettings",
        "expo-background-task",
        ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
        ["expo-notifications", { icon: "./assets/notification.png", color: ACCENT }],
        [
            "expo-location",
            {
                locationWhenInUsePermission: "To recognise the merchant that you are at while you add an expense.",
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            "react-native-android-widget",
            {
                widgets: [
                    {
                        name: "Balance",
                        label: "Balance",
                        description: "Who owes whom",
                        minWidth: "180dp",
                        minHeight: "60dp",
                        targetCellWidth: 4,
                        targetCellHeight: 1,
                        resizeMode: "horizontal|vertical",
                    },
                ],
            },
        ],
    ],
};

export default config;
